import { expect, it } from "vitest";
import { deleteProfile, duplicateProfile, saveProfile } from "../../../src/features/profiles/storage";
import {
  deleteProjector,
  listProjectors,
  listProjectorsWithPasswords,
  saveProjector,
  writeProjector,
} from "../../../src/features/projectors/storage";
import { buildProfile } from "../../support/builders";
import { createTestDevice } from "../../support/testDevice";
import { buildProjector } from "../../support/testProjector";

async function createVenueWithProjector() {
  const device = await createTestDevice();
  const profileId = await saveProfile(device.database, buildProfile());
  await saveProjector(device.database, profileId, buildProjector({ password: "pjlink-secret" }), "front");
  return { ...device, profileId };
}

it("lists projectors in the order added, also after an edit, with whether each has a password", async () => {
  const { database, profileId } = await createVenueWithProjector();
  await saveProjector(database, profileId, buildProjector({ name: "Balcony", port: 4353 }), "balcony");
  await saveProjector(database, profileId, buildProjector({ name: "Stage", password: "changed" }), "front");

  expect(await listProjectors(database, profileId)).toEqual([
    { id: "front", name: "Stage", host: "127.0.0.1", port: 4352, hasPassword: true },
    { id: "balcony", name: "Balcony", host: "127.0.0.1", port: 4353, hasPassword: false },
  ]);
});

it("keeps the password out of the database file", async () => {
  const { connection } = await createVenueWithProjector();
  expect(Buffer.from(connection.sqlite.export()).includes("pjlink-secret")).toBe(false);
});

it("deletes the password with its projector", async () => {
  const { database, profileId, secrets } = await createVenueWithProjector();
  await deleteProjector(database, profileId, "front");
  expect(secrets.size).toBe(0);
});

it("deletes projectors and their passwords with the venue", async () => {
  const { database, profileId, secrets } = await createVenueWithProjector();
  await deleteProfile(database, profileId);

  expect(await listProjectors(database, profileId)).toEqual([]);
  expect(secrets.size).toBe(0);
});

it("gives a duplicated venue its own copy of each projector and password", async () => {
  const { database, profileId } = await createVenueWithProjector();
  const copyId = await duplicateProfile(database, profileId);
  await deleteProjector(database, profileId, "front");

  expect(await listProjectorsWithPasswords(database, copyId)).toMatchObject([
    { name: "Front", password: "pjlink-secret" },
  ]);
});

it("rolls a projector and its password back with the enclosing transaction", async () => {
  const { database, profileId, secrets } = await createVenueWithProjector();
  const writing = database.transact(async (transaction) => {
    await writeProjector(transaction, profileId, buildProjector({ name: "Rear", password: "other" }));
    throw new Error("Import failed");
  });

  await expect(writing).rejects.toThrow("Import failed");
  expect(await listProjectors(database, profileId)).toHaveLength(1);
  expect([...secrets.values()]).toEqual(["pjlink-secret"]);
});
