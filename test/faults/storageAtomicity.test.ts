import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { deleteCamera, listCameras, writeCamera } from "../../src/features/cameras/storage";
import { listCues, writeCue, writeCueOrder } from "../../src/features/cues/storage";
import { saveLockPin } from "../../src/features/lock/storage";
import { deleteProfile, duplicateProfile, saveProfile } from "../../src/features/profiles/storage";
import { deleteProjector, listProjectors, saveProjector } from "../../src/features/projectors/storage";
import { deleteAllData } from "../../src/features/settings/storage";
import { importVenue } from "../../src/features/sharing/storage";
import { openDatabase } from "../../src/shared/database/database";
import { buildProfile } from "../support/builders";
import { buildSharedVenue } from "../support/sharedVenue";
import { openFaultyDatabase, type StorageCall } from "../support/storageFaults";
import { listOrphanedKeys, readTables, saveCompleteVenue, VENUE_SECRETS } from "../support/storedVenue";
import { buildCamera } from "../support/testCamera";
import { createTestDevice } from "../support/testDevice";
import { buildProjector } from "../support/testProjector";

const EDITED_PROFILE = buildProfile({ password: "new-obs", slidePassword: "new-slides", lockPin: "1357" });

const WRITES = {
  "creating a venue": (database) => saveProfile(database, EDITED_PROFILE),
  "editing a venue": (database, { profileId }) => saveProfile(database, EDITED_PROFILE, profileId),
  "duplicating a venue": (database, { profileId }) => duplicateProfile(database, profileId),
  "importing a venue": (database) =>
    importVenue(database, buildSharedVenue(), { ...VENUE_SECRETS, name: "Annex" }),
  "deleting a venue": (database, { profileId }) => deleteProfile(database, profileId),
  "deleting all data": (database) => deleteAllData(database),
  "changing the PIN": (database, { profileId }) => saveLockPin(database, profileId, "1357"),
  "editing a projector": (database, { profileId, projectorId }) =>
    saveProjector(database, profileId, buildProjector({ password: "new-projector" }), projectorId),
  "deleting a projector": (database, { profileId, projectorId }) =>
    deleteProjector(database, profileId, projectorId),
  "editing a camera": (database, { profileId, cameraId }) =>
    database.transact((transaction) => writeCamera(transaction, profileId, buildCamera(), cameraId)),
  "deleting a camera": (database, key) => database.transact((transaction) => deleteCamera(transaction, key)),
  "adding and reordering cues": (database, { profileId, cue }) =>
    database.transact(async (transaction) => {
      const cueId = await writeCue(transaction, profileId, { ...cue, name: "Closing" });
      await writeCueOrder(transaction, profileId, [cueId, cue.id]);
    }),
};

// Rows hold timestamps, which must be equal between two runs of a write.
beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"] }));
afterEach(() => void vi.useRealTimers());

/** A new device with the committed rows and the secrets of `device`, as after a restart of the app. */
async function cloneDevice(device) {
  // SQLite rolls an unfinished transaction back at the next launch. ROLLBACK rejects when there is none.
  await device.connection.execute("ROLLBACK").catch(() => {});
  const clone = await createTestDevice({ databaseFile: device.connection.sqlite.export() });
  device.secrets.forEach((value, key) => clone.secrets.set(key, value));
  return clone;
}

/** Runs `write` once for each of its storage calls, with `isFailing` placed at that call's index. */
async function* runWithFailures(write, isFailing: (call: StorageCall, failureIndex: number) => boolean) {
  const original = await createTestDevice();
  await saveCompleteVenue(original.database, "Other venue");
  const profileId = await saveCompleteVenue(original.database);
  const venue = {
    profileId,
    cameraId: (await listCameras(original.database, profileId))[0].id,
    projectorId: (await listProjectors(original.database, profileId))[1].id,
    cue: (await listCues(original.database, profileId))[0],
  };
  const reference = await cloneDevice(original);
  const { database, calls } = await openFaultyDatabase(reference, () => false);
  await write(database, venue);
  const [tablesBefore, tablesAfter] = [await readTables(original), await readTables(reference)];
  expect(tablesAfter).not.toEqual(tablesBefore);
  const commitIndex = calls.findIndex(({ operation }) => operation === "COMMIT");

  for (const { index, operation } of calls) {
    const device = await cloneDevice(original);
    const faulty = await openFaultyDatabase(device, (call) => isFailing(call, index));
    const [{ status }] = await Promise.allSettled([write(faulty.database, venue)]);
    const description = `failure at call ${index}: ${operation}`;
    if (index > commitIndex) expect(status, description).toBe("fulfilled");
    yield { device, description, expectedTables: status === "fulfilled" ? tablesAfter : tablesBefore };
  }
}

describe.each(Object.entries(WRITES))("%s", (_name, write) => {
  it.each([
    ["any one call fails", (call, failureIndex) => call.index === failureIndex],
    [
      "any call fails and the secret store stays unavailable",
      (call, failureIndex) =>
        call.index === failureIndex || (call.index > failureIndex && call.target === "secrets"),
    ],
  ])(
    "leaves all or nothing, and no orphaned secret after the next launch, when %s",
    async (_fault, isFailing) => {
      for await (const { device, description, expectedTables } of runWithFailures(write, isFailing)) {
        expect(await readTables(device), description).toEqual(expectedTables);
        await openDatabase(device.platform);
        expect(await listOrphanedKeys(device), description).toEqual([]);
      }
    },
  );

  it.each([
    ["the app is terminated at any call", (call, failureIndex) => call.index >= failureIndex],
    [
      "any call and its rollback fail",
      (call, failureIndex) => call.index === failureIndex || call.operation === "ROLLBACK",
    ],
  ])("leaves all or nothing at the next launch when %s", async (_fault, isFailing) => {
    for await (const { device, description, expectedTables } of runWithFailures(write, isFailing)) {
      expect(await readTables(await cloneDevice(device)), description).toEqual(expectedTables);
    }
  });
});

it("imports nothing on a full disk, and imports once there is space", async () => {
  const device = await createTestDevice();
  await saveCompleteVenue(device.database);
  const tablesBefore = await readTables(device);
  const hiddenSceneNames = Array.from({ length: 500 }, (_, index) => `Scene ${index}`);
  const importLargeVenue = () =>
    importVenue(device.database, buildSharedVenue({ hiddenSceneNames }), { ...VENUE_SECRETS, name: "Annex" });
  // SQLite raises a smaller limit to the current size of the file.
  await device.connection.execute("PRAGMA max_page_count = 1");

  await expect(importLargeVenue()).rejects.toThrow("disk is full");
  expect(await readTables(device)).toEqual(tablesBefore);
  expect(await listOrphanedKeys(device)).toEqual([]);
  await device.connection.execute("PRAGMA max_page_count = 1000");

  await expect(importLargeVenue()).resolves.toEqual(expect.any(String));
});
