import { existsSync, readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { listHiddenInputNames } from "../../src/features/audio/storage";
import { listCameras } from "../../src/features/cameras/storage";
import { listCues } from "../../src/features/cues/storage";
import { verifyCredential } from "../../src/features/lock/storage";
import { deleteProfile, getProfileWithSecrets } from "../../src/features/profiles/storage";
import { listProjectorsWithPasswords } from "../../src/features/projectors/storage";
import { listHiddenSceneNames } from "../../src/features/scenes/storage";
import { loadSettings } from "../../src/features/settings/storage";
import { MIGRATIONS } from "../../src/shared/database/migrations";
import { createTestDevice } from "../support/testDevice";

const PROFILE_ID = "3532160b-f664-47e4-9cb3-a2a3e79639a3";
const CAMERA_ID = "b1228d54-dab5-434a-80f2-7c70835bb5e4";
const PROJECTOR_ID = "7f70c605-89cc-4664-a3dd-7f2af04a6f38";

/** A fixture stands for what users have stored. Never regenerate one: see docs/limits.md. */
async function openFixture(schemaVersion: number) {
  const pathPrefix = `test/fixtures/schema-${schemaVersion}`;
  const device = await createTestDevice({ databaseFile: readFileSync(`${pathPrefix}.db`) });
  const secrets = JSON.parse(readFileSync(`${pathPrefix}.secrets.json`, "utf8"));
  for (const [key, value] of Object.entries<string>(secrets)) device.secrets.set(key, value);
  return device;
}

it("the current schema has a fixture", () => {
  expect(existsSync(`test/fixtures/schema-${MIGRATIONS.length}.db`)).toBe(true);
});

describe("a database of schema 6", () => {
  it("migrates to the schema of a new installation", async () => {
    const schemaQuery = "SELECT name, sql FROM sqlite_master ORDER BY name";
    const [upgraded, fresh] = [await openFixture(6), await createTestDevice()];

    expect(await upgraded.database.query(schemaQuery)).toEqual(await fresh.database.query(schemaQuery));
  });

  it("keeps the venue and its secrets", async () => {
    const { database } = await openFixture(6);

    expect(await getProfileWithSecrets(database, PROFILE_ID)).toMatchObject({
      name: "Capilla Peñón",
      host: "127.0.0.1",
      port: 4455,
      password: "obs-secret",
      slideHost: "127.0.0.3",
      slidePort: 4316,
      slideUsername: "openlp",
      slidePassword: "slide-secret",
      isLocked: true,
      lockPin: "2468",
      createdAt: "2027-01-11T03:15:01.907Z",
      lastConnectedAt: "2027-01-11T03:15:01.925Z",
    });
  });

  it("keeps the camera with its preset and position", async () => {
    const { database } = await openFixture(6);
    const timestamp = "2027-01-10T09:30:00.000Z";

    expect(await listCameras(database, PROFILE_ID)).toMatchObject([
      {
        id: CAMERA_ID,
        name: "Pulpit",
        host: "127.0.0.4",
        port: 1259,
        address: 1,
        transport: "rawUdp",
        firstPresetNumber: 1,
        isPanInverted: false,
        isTiltInverted: true,
        sourceName: "Camera 1",
        panSpeed: 12,
        presets: [{ slot: 3, label: "Lectern", storedAt: timestamp }],
        positions: [
          { slot: 1, label: "Font", pan: -1200, tilt: 80, zoom: 4096, encoding: "4+4", savedAt: timestamp },
        ],
      },
    ]);
  });

  it("keeps the projectors in order, with their passwords", async () => {
    const { database } = await openFixture(6);

    expect(await listProjectorsWithPasswords(database, PROFILE_ID)).toMatchObject([
      { name: "Left", host: "127.0.0.5", port: 4352, password: null },
      { id: PROJECTOR_ID, name: "Right", host: "127.0.0.6", port: 4352, password: "projector-secret" },
    ]);
  });

  it("keeps the cue with a step of every type", async () => {
    const { database } = await openFixture(6);

    expect(await listCues(database, PROFILE_ID)).toMatchObject([
      {
        name: "Sermon",
        icon: "book",
        steps: [
          { type: "camera", cameraId: CAMERA_ID, shotKind: "preset", slot: 3 },
          { type: "wait", durationMs: 2000 },
          { type: "mute", inputName: "Band Mix", isMuted: true },
          { type: "volume", inputName: "Pulpit Mic", volumeDb: -6 },
          { type: "scene", sceneName: "Sermon" },
          { type: "slides", action: "blank" },
          { type: "projector", projectorId: PROJECTOR_ID, action: "mute" },
        ],
      },
    ]);
  });

  it("keeps the hidden inputs and scenes", async () => {
    const { database } = await openFixture(6);

    expect(await listHiddenInputNames(database, PROFILE_ID)).toEqual(["Desktop Audio"]);
    expect(await listHiddenSceneNames(database, PROFILE_ID)).toEqual(["Lower Third"]);
  });

  it("keeps the settings", async () => {
    const { database } = await openFixture(6);

    expect(await loadSettings(database)).toMatchObject({
      appearance: "dark",
      language: "es",
      isKeepAwakeEnabled: false,
      pictureIntervalMs: 2000,
    });
  });

  it("keeps one failed PIN attempt, so that four more start a lockout", async () => {
    const { database } = await openFixture(6);

    for (const pin of ["0001", "0002", "0003", "0004"])
      await verifyCredential(database, PROFILE_ID, "lockPin", pin);

    expect(await verifyCredential(database, PROFILE_ID, "lockPin", "2468")).toBe("lockedOut");
  });

  it("deletes the venue's secrets with the venue", async () => {
    const { database, secrets } = await openFixture(6);

    await deleteProfile(database, PROFILE_ID);

    expect(secrets.size).toBe(0);
  });
});
