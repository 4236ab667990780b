import { expect, it } from "vitest";
import { deleteProfile, duplicateProfile } from "../../src/features/profiles/storage";
import { deleteAllData } from "../../src/features/settings/storage";
import { readTables, saveCompleteVenue } from "../support/storedVenue";
import { createTestDevice } from "../support/testDevice";

async function createFilledDevice() {
  const device = await createTestDevice();
  return { device, profileId: await saveCompleteVenue(device.database) };
}

/** The venue's rows by table name, without their `profile_id`. A new table counts as a venue table. */
async function readVenueRows(device, profileId: string) {
  const { profiles, settings, ...venueTables } = await readTables(device);
  const selectRows = (rows) =>
    rows.flatMap(({ profile_id, ...row }) => (profile_id === profileId ? [row] : []));
  return Object.fromEntries(
    Object.entries(venueTables).map(([name, rows]) => [name, new Set(selectRows(rows))]),
  );
}

it("the complete venue has a row in every table", async () => {
  const { device, profileId } = await createFilledDevice();

  const tables = Object.entries(await readVenueRows(device, profileId));

  expect(tables.filter(([, rows]) => rows.size === 0)).toEqual([]);
});

it("duplicating copies the rows of every table and every secret", async () => {
  const { device, profileId } = await createFilledDevice();
  const expectedRows = await readVenueRows(device, profileId);

  const copyId = await duplicateProfile(device.database, profileId);
  await deleteProfile(device.database, profileId);

  expect(await readVenueRows(device, copyId)).toEqual(expectedRows);
});

it("duplicating copies every column of the profile but its id, name and dates", async () => {
  const { device, profileId } = await createFilledDevice();

  await duplicateProfile(device.database, profileId);

  const [{ id, name, created_at, last_connected_at, ...copiedColumns }, copy] = (await readTables(device))
    .profiles;
  expect(copy).toMatchObject({ ...copiedColumns, name: `${name} 2`, last_connected_at: null });
});

it("deleting a venue removes all of its rows and secrets, and none of another venue", async () => {
  const { device } = await createFilledDevice();
  const [expectedTables, expectedSecrets] = [await readTables(device), new Map(device.secrets)];
  const annexId = await saveCompleteVenue(device.database, "Annex");

  await deleteProfile(device.database, annexId);

  expect(await readTables(device)).toEqual(expectedTables);
  expect(device.secrets).toEqual(expectedSecrets);
});

it("deleting all data empties every table and the secret store", async () => {
  const { device } = await createFilledDevice();
  await saveCompleteVenue(device.database, "Annex");

  await deleteAllData(device.database);

  expect(Object.values(await readTables(device)).flat()).toEqual([]);
  expect(await device.database.query("SELECT * FROM obsolete_secret_keys")).toEqual([]);
  expect(device.secrets.size).toBe(0);
});
