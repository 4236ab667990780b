import { expect, it } from "vitest";
import { selectInputNames, selectVisibleInputNames } from "../../../src/features/audio/state";
import { listHiddenInputNames } from "../../../src/features/audio/storage";
import { deleteProfile } from "../../../src/features/profiles/storage";
import { addAudioInputs } from "../../support/audio";
import { connectAudioController } from "../../support/audioController";
import { startTestObs } from "../../support/testObs";
import { waitUntil } from "../../support/waitUntil";

async function hideDesktopAudio() {
  const obs = await addAudioInputs(await startTestObs());
  const { audio, database, profileId } = await connectAudioController(obs);
  await audio.setVisible("Desktop Audio", false);
  return {
    obs,
    audio,
    database,
    profileId,
    listSavedNames: () => listHiddenInputNames(database, profileId),
    getVisibleNames: () => selectVisibleInputNames(audio.store.getState()),
    waitForInputs: (expectedNames) =>
      waitUntil(() => expect(selectInputNames(audio.store.getState())).toEqual(expectedNames)),
  };
}

it("keeps a renamed input hidden", async () => {
  const { obs, listSavedNames, getVisibleNames, waitForInputs } = await hideDesktopAudio();

  await obs.execute("SetInputName", { inputName: "Desktop Audio", newInputName: "Computer" });
  await waitForInputs(["Computer", "Pulpit Mic"]);

  expect(getVisibleNames()).toEqual(["Pulpit Mic"]);
  expect(await listSavedNames()).toEqual(["Computer"]);
});

it("keeps an input visible when it takes the name of a removed, hidden one", async () => {
  const { obs, listSavedNames, getVisibleNames, waitForInputs } = await hideDesktopAudio();

  await obs.execute("RemoveInput", { inputName: "Desktop Audio" });
  await obs.execute("SetInputName", { inputName: "Pulpit Mic", newInputName: "Desktop Audio" });
  await waitForInputs(["Desktop Audio"]);

  expect(getVisibleNames()).toEqual(["Desktop Audio"]);
  expect(await listSavedNames()).toEqual([]);
});

it("keeps the entry when OBS quits", async () => {
  const { obs, listSavedNames, waitForInputs } = await hideDesktopAudio();

  await obs.exit();
  await waitForInputs([]);

  expect(await listSavedNames()).toEqual(["Desktop Audio"]);
});

it("keeps an input hidden across a scene collection that lacks it", async () => {
  const { obs, getVisibleNames, waitForInputs } = await hideDesktopAudio();

  for (const inputNames of [["Organ"], ["Choir", "Desktop Audio"]]) {
    const inputs = inputNames.map((inputName) => ({ inputName, inputKind: "ffmpeg_source" }));
    obs.beginCollectionSwitch({ sceneNames: ["Main"], inputs })();
    await waitForInputs(inputNames);
  }

  expect(getVisibleNames()).toEqual(["Choir"]);
});

it("rejects and reverts a choice that cannot be saved", async () => {
  const { audio, database, getVisibleNames } = await hideDesktopAudio();
  await database.query("PRAGMA query_only = ON");

  await expect(audio.setVisible("Pulpit Mic", false)).rejects.toThrow("readonly");

  await waitUntil(() => expect(getVisibleNames()).toEqual(["Pulpit Mic"]));
});

it("deletes the entries with their venue", async () => {
  const { database, profileId, listSavedNames } = await hideDesktopAudio();

  await deleteProfile(database, profileId);

  expect(await listSavedNames()).toEqual([]);
});
