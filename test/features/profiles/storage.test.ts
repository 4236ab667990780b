import { expect, it } from "vitest";
import {
  deleteProfile,
  duplicateProfile,
  getProfileWithSecrets,
  saveProfile,
} from "../../../src/features/profiles/storage";
import { buildProfile } from "../../support/builders";
import { createTestDevice } from "../../support/testDevice";

async function createVenue(overrides = {}) {
  const device = await createTestDevice();
  const profileId = await saveProfile(
    device.database,
    buildProfile({ password: "obs-secret", lockPin: "2468", ...overrides }),
  );
  return { ...device, profileId };
}

it("stores no secret in the database file", async () => {
  const { connection, secrets } = await createVenue();

  expect(Buffer.from(connection.sqlite.export()).includes("obs-secret")).toBe(false);
  expect([...secrets.values()]).toEqual(["obs-secret", "2468"]);
});

it("stores a name that contains SQL as text", async () => {
  const { database, profileId } = await createVenue({ name: "'); DROP TABLE profiles; --" });
  expect((await getProfileWithSecrets(database, profileId)).name).toBe("'); DROP TABLE profiles; --");
});

it("removes a replaced secret from the secret store", async () => {
  const { database, profileId, secrets } = await createVenue();
  await saveProfile(database, buildProfile({ password: "new-secret" }), profileId);
  expect([...secrets.values()]).toEqual(["new-secret"]);
});

it("gives a duplicate its own secrets, which outlive the original", async () => {
  const { database, profileId } = await createVenue();

  const copyId = await duplicateProfile(database, profileId);
  await deleteProfile(database, profileId);

  expect(await getProfileWithSecrets(database, copyId)).toMatchObject({
    name: "Main Hall 2",
    password: "obs-secret",
    lockPin: "2468",
  });
});

it("keeps the name of a duplicate within 40 characters", async () => {
  const { database, profileId } = await createVenue({ name: "x".repeat(40) });
  const copyId = await duplicateProfile(database, profileId);
  expect((await getProfileWithSecrets(database, copyId)).name).toBe(`${"x".repeat(38)} 2`);
});

it("deletes a secret at the next write when the secret store refused at first", async () => {
  const { database, profileId, platform, secrets } = await createVenue();
  const deleteSecret = platform.secrets.delete;
  platform.secrets.delete = () => Promise.reject(new Error("Keychain unavailable"));
  await deleteProfile(database, profileId);

  platform.secrets.delete = deleteSecret;
  await saveProfile(database, buildProfile());

  expect(secrets.size).toBe(0);
});
