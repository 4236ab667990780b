import { inflateRawSync } from "node:zlib";
import fc from "fast-check";
import { expect, it } from "vitest";
import { listHiddenInputNames, saveInputVisibility } from "../../../src/features/audio/storage";
import { listCameras, writeCamera, writePosition, writePreset } from "../../../src/features/cameras/storage";
import { listCues, writeCue } from "../../../src/features/cues/storage";
import { getProfileWithSecrets, listProfiles, writeProfile } from "../../../src/features/profiles/storage";
import { listProjectorsWithPasswords, writeProjector } from "../../../src/features/projectors/storage";
import { listHiddenSceneNames, saveSceneVisibility } from "../../../src/features/scenes/storage";
import { parseLink } from "../../../src/features/sharing/links";
import { importVenue, readSharedVenue } from "../../../src/features/sharing/storage";
import { encodeVenueLink } from "../../../src/features/sharing/venueLink";
import { buildProfile } from "../../support/builders";
import { buildSharedVenue } from "../../support/sharedVenue";
import { createTestDevice, nodeCryptography } from "../../support/testDevice";
import { venueArbitrary } from "../../support/venueArbitrary";

const PROPERTY_OPTIONS = { seed: 4455, numRuns: 100 };
const IMPORT_INPUT = {
  name: "Chapel",
  password: "obs",
  slidePassword: null,
  lockPin: null,
  projectorPasswords: [],
};

async function writeVenue(transaction, venue) {
  const profileId = await writeProfile(transaction, buildProfile({ ...venue.profile, ...venue.slideServer }));
  for (const [index, camera] of venue.cameras.entries()) {
    const key = { profileId, cameraId: await writeCamera(transaction, profileId, camera, `device-${index}`) };
    for (const preset of camera.presets) await writePreset(transaction, key, { ...preset, storedAt: null });
    for (const position of camera.positions)
      await writePosition(transaction, key, { ...position, savedAt: null });
  }
  for (const [index, projector] of venue.projectors.entries()) {
    await writeProjector(transaction, profileId, projector, `device-${index}`);
  }
  for (const cue of venue.cues) await writeCue(transaction, profileId, cue);
  for (const name of venue.hiddenInputNames) await saveInputVisibility(transaction, profileId, name, false);
  for (const name of venue.hiddenSceneNames) await saveSceneVisibility(transaction, profileId, name, false);
  return profileId;
}

async function shareVenue(venue) {
  const { database } = await createTestDevice();
  const profileId = await database.transact((transaction) => writeVenue(transaction, venue));
  const link = await encodeVenueLink(nodeCryptography, await readSharedVenue(database, profileId));
  return { database, profileId, link };
}

/** Everything that the app's features read of a venue, with each device id replaced by the device's name. */
async function describeVenue(database, profileId) {
  const { id, createdAt, ...profile } = await getProfileWithSecrets(database, profileId);
  const cameras = await listCameras(database, profileId);
  const projectors = await listProjectorsWithPasswords(database, profileId);
  const findName = (devices, deviceId) => devices.find((device) => device.id === deviceId)?.name;
  const describeStep = (step) => ({
    ...step,
    cameraId: findName(cameras, step.cameraId),
    projectorId: findName(projectors, step.projectorId),
  });
  return {
    profile,
    devices: [...cameras, ...projectors].map(({ id, ...device }) => device),
    cues: (await listCues(database, profileId)).map(({ name, icon, steps }) => [
      name,
      icon,
      steps.map(describeStep),
    ]),
    hiddenInputNames: await listHiddenInputNames(database, profileId),
    hiddenSceneNames: await listHiddenSceneNames(database, profileId),
  };
}

it("round-trips any venue to a second phone, once its passwords are typed", async () => {
  const property = fc.asyncProperty(venueArbitrary, async (venue) => {
    const sender = await shareVenue(venue);
    const { database } = await createTestDevice();

    const parsedLink = await parseLink(nodeCryptography, sender.link);
    const profileId = await importVenue(database, parsedLink.venue, {
      name: parsedLink.venue.name,
      password: parsedLink.venue.hasPassword ? venue.profile.password : null,
      slidePassword: parsedLink.venue.hasSlidePassword ? venue.slideServer.slidePassword : null,
      lockPin: parsedLink.venue.hasLockPin ? venue.profile.lockPin : null,
      projectorPasswords: parsedLink.venue.projectors.map(({ hasPassword }, index) =>
        hasPassword ? venue.projectors[index].password : null,
      ),
    });

    expect(await describeVenue(database, profileId)).toEqual(
      await describeVenue(sender.database, sender.profileId),
    );
  });
  await fc.assert(property, PROPERTY_OPTIONS);
}, 60_000);

it("puts no password or PIN in the link of any venue", async () => {
  const property = fc.asyncProperty(venueArbitrary, async (venue) => {
    const { link } = await shareVenue(venue);

    const json = inflateRawSync(Buffer.from(link.split("/").at(-2), "base64url")).toString();

    expect(json).not.toMatch(/secret-|"2468"/);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
}, 60_000);

it("adds a numbered venue when the name is taken", async () => {
  const { database } = await createTestDevice();
  await importVenue(database, buildSharedVenue(), IMPORT_INPUT);

  await importVenue(database, buildSharedVenue(), IMPORT_INPUT);

  expect((await listProfiles(database)).map(({ name }) => name)).toEqual(["Chapel", "Chapel 2"]);
});

it("leaves no row or secret when the last write of an import fails", async () => {
  const { database, connection, secrets } = await createTestDevice();
  await connection.execute("DROP TABLE scene_visibility");

  await expect(importVenue(database, buildSharedVenue(), IMPORT_INPUT)).rejects.toThrow("scene_visibility");

  expect(await listProfiles(database)).toEqual([]);
  expect(secrets.size).toBe(0);
});
