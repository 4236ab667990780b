import { expect, it } from "vitest";
import { createServices } from "../../../src/app/services";
import { CameraTargetMissingError } from "../../../src/features/cameras/errors";
import { listCameras } from "../../../src/features/cameras/storage";
import { duplicateProfile, saveProfile } from "../../../src/features/profiles/storage";
import { createI18n } from "../../../src/i18n";
import { ViscaRefusedError } from "../../../src/protocols/visca/errors";
import { buildProfile } from "../../support/builders";
import { registerCleanup } from "../../support/cleanup";
import { buildCamera, startTestCamera } from "../../support/testCamera";
import { createTestDevice } from "../../support/testDevice";
import { OBS_PASSWORD, startTestObs } from "../../support/testObs";

/** A venue session with one camera and no screen. */
async function openSession(cameraOverrides = {}) {
  const device = await createTestDevice();
  const obs = await startTestObs();
  const camera = await startTestCamera({ getReplyPort: () => device.log.udpBindings[0].localPort });
  const profileId = await saveProfile(
    device.database,
    buildProfile({ port: obs.port, password: OBS_PASSWORD }),
  );
  const services = await createServices(device.platform, createI18n("en"));
  registerCleanup(services.dispose);
  await services.sessions.open(profileId);
  const { cameras } = services.sessions.store.getState().session;
  const cameraId = await cameras.saveCamera(buildCamera({ port: camera.port, ...cameraOverrides }));
  const readCameras = () => listCameras(services.database, profileId);
  return { device, camera, cameras, cameraId, profileId, readCameras, database: services.database };
}

it.each([
  [0, "81 01 04 3F 02 02 FF"],
  [1, "81 01 04 3F 02 03 FF"],
])("recalls slot 3 of a camera that counts from %i", async (firstPresetNumber, expectedMessage) => {
  const { camera, cameras, cameraId } = await openSession({ firstPresetNumber });

  await cameras.recallPreset(cameraId, 3);

  expect(camera.messages).toEqual([expectedMessage]);
});

it.each([
  ["preset", 0],
  ["preset", 13],
  ["preset", 1.5],
  ["position", 0],
  ["position", 6],
] as const)("rejects %s slot %f and sends nothing", async (kind, slot) => {
  const { device, cameras, cameraId } = await openSession();
  const recall = kind === "preset" ? cameras.recallPreset : cameras.recallPosition;

  await expect(recall(cameraId, slot)).rejects.toThrow(RangeError);
  await expect(cameras.storeShot(cameraId, kind, slot, null)).rejects.toThrow(RangeError);
  expect(device.log.udpBindings).toEqual([]);
});

it("saves no label when the camera refuses to store the preset", async () => {
  const { camera, cameras, cameraId, readCameras } = await openSession();
  camera.quirks.bufferFullCount = 1;

  await expect(cameras.storeShot(cameraId, "preset", 3, "Pulpit")).rejects.toThrow(ViscaRefusedError);

  expect(await readCameras()).toMatchObject([{ presets: [] }]);
});

it("keeps storedAt when a preset is renamed", async () => {
  const { cameras, cameraId, readCameras } = await openSession();
  await cameras.storeShot(cameraId, "preset", 3, "Pulpit");

  await cameras.renameShot(cameraId, "preset", 3, "Lectern");

  expect(await readCameras()).toMatchObject([
    { presets: [{ slot: 3, label: "Lectern", storedAt: expect.any(String) }] },
  ]);
});

it("rejects the recall of an empty position or an unknown camera", async () => {
  const { cameras, cameraId } = await openSession();

  await expect(cameras.recallPosition(cameraId, 2)).rejects.toThrow(CameraTargetMissingError);
  await expect(cameras.recallPreset("unknown", 2)).rejects.toThrow(CameraTargetMissingError);
});

it("serves two cameras from one socket that asks for port 52381", async () => {
  const { device, cameras, cameraId } = await openSession();
  const rawCamera = await startTestCamera({ transport: "rawUdp" });
  const rawCameraId = await cameras.saveCamera(
    buildCamera({ name: "Side", transport: "rawUdp", port: rawCamera.port }),
  );

  await Promise.all([cameras.testCamera(cameraId), cameras.testCamera(rawCameraId)]);

  expect(device.log.udpBindings).toMatchObject([{ requestedPort: 52381 }]);
});

it("deletes a camera's shots with it, and leaves those of a duplicated venue", async () => {
  const { cameras, cameraId, database, profileId } = await openSession();
  await cameras.storeShot(cameraId, "preset", 1, "Wide");
  await cameras.storeShot(cameraId, "position", 1, "Guest");
  const copyId = await duplicateProfile(database, profileId);

  await cameras.deleteCamera(cameraId);

  expect(
    await database.query(
      "SELECT profile_id FROM camera_presets UNION ALL SELECT profile_id FROM camera_positions",
    ),
  ).toEqual([{ profile_id: copyId }, { profile_id: copyId }]);
});
