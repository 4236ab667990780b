import { expect, test } from "vitest";
import { listCues, renameStepTargets } from "../../../src/features/cues/storage";
import { deleteProfile, duplicateProfile, saveProfile } from "../../../src/features/profiles/storage";
import { buildProfile } from "../../support/builders";
import { buildSceneStep, createCueSeed, LONG_WAIT } from "../../support/cues";
import { createTestDevice } from "../../support/testDevice";

async function createVenue() {
  const { database } = await createTestDevice();
  const profileId = await saveProfile(database, buildProfile());
  await createCueSeed({ Sermon: [buildSceneStep("Sermon")], Open: [LONG_WAIT] })(database, profileId);
  return { database, profileId };
}

test("a duplicated venue has the same cues in the same order", async () => {
  const { database, profileId } = await createVenue();

  const copyId = await duplicateProfile(database, profileId);

  const copies = await listCues(database, copyId);
  expect(copies.map(({ name }) => name)).toEqual(["Sermon", "Open"]);
  expect(copies).toEqual(await listCues(database, profileId));
});

test("deleting a venue deletes its cues", async () => {
  const { database, profileId } = await createVenue();

  await deleteProfile(database, profileId);

  expect(await database.query("SELECT * FROM cues")).toEqual([]);
});

test("a rename changes only the venue in which it happened", async () => {
  const { database, profileId } = await createVenue();
  const copyId = await duplicateProfile(database, profileId);

  await database.transact((transaction) =>
    renameStepTargets(transaction, profileId, { kind: "scene", oldName: "Sermon", newName: "Talk" }),
  );

  expect((await listCues(database, profileId))[0].steps).toEqual([buildSceneStep("Talk")]);
  expect((await listCues(database, copyId))[0].steps).toEqual([buildSceneStep("Sermon")]);
});
