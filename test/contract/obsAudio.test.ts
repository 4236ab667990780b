import { describe, expect, it } from "vitest";
import { selectVolumeDb } from "../../src/features/audio/state";
import { delay } from "../../src/shared/async";
import {
  createAudioInput,
  createFilter,
  createVideoInput,
  getFilterStates,
  getVolumeDb,
} from "../support/audio";
import { connectAudioController } from "../support/audioController";
import { startContractObs } from "../support/contractPeer";
import { connectOperator } from "../support/obsOperator";
import { waitUntil } from "../support/waitUntil";

const inputName = "Pulpit Mic";
const METERS_SUBSCRIPTION = 1 << 16;

async function startObsWithInput() {
  const obs = await startContractObs();
  await createAudioInput(obs, inputName);
  return obs;
}

function waitForEvent(obs, expectedEvent) {
  return waitUntil(() => expect(obs.events).toContainEqual(expect.objectContaining(expectedEvent)));
}

/** Waits for a meter event that lists only the input, with these levels in both channels. */
async function waitForLevels(obs, expectedLevels) {
  const { events } = await connectOperator(obs.port, { eventSubscriptions: METERS_SUBSCRIPTION });
  const channel = expectedLevels.map((level) => expect.closeTo(level, 2));
  const expectedEntry = { inputName, inputLevelsMul: [channel, channel] };
  await waitUntil(() => {
    const { inputs } = events.at(-1);
    expect(inputs).not.toEqual([]);
    // Real OBS sometimes lists a newly created input twice.
    for (const entry of inputs) expect(entry).toMatchObject(expectedEntry);
  });
}

describe("OBS inputs", () => {
  it("lists a video-only input and refuses its mute and volume with 604", async () => {
    const obs = await startContractObs();
    await createVideoInput(obs, "Backdrop");

    expect((await obs.execute("GetInputList")).inputs).toMatchObject([{ inputName: "Backdrop" }]);
    await expect(obs.execute("GetInputMute", { inputName: "Backdrop" })).rejects.toMatchObject({ code: 604 });
    await expect(getVolumeDb(obs, "Backdrop")).rejects.toMatchObject({ code: 604 });
  });

  it("accepts volumes from -100 to 26 dB and refuses others with 402", async () => {
    const { client } = await startObsWithInput();
    const results = await client.callBatch(
      [-100.1, -100, 26, 26.1].map((inputVolumeDb) => ({
        requestType: "SetInputVolume",
        requestData: { inputName, inputVolumeDb },
      })),
    );
    expect(results.map((result) => result.requestStatus.code)).toEqual([402, 100, 100, 402]);
  });

  it("reports mute, volume and name changes", async () => {
    const obs = await startObsWithInput();

    await obs.execute("SetInputMute", { inputName, inputMuted: true });
    await obs.execute("SetInputVolume", { inputName, inputVolumeDb: -6.1 });
    await obs.execute("SetInputName", { inputName, newInputName: "Lectern" });

    await waitForEvent(obs, { eventType: "InputMuteStateChanged", inputName, inputMuted: true });
    await waitForEvent(obs, {
      eventType: "InputVolumeChanged",
      inputName,
      inputVolumeDb: expect.closeTo(-6.1, 4),
    });
    await waitForEvent(obs, { eventType: "InputNameChanged", oldInputName: inputName, inputName: "Lectern" });
  });
});

describe("OBS meters", () => {
  it("sends linear RMS and peak after the fader, then the peak before it, for program inputs only", async () => {
    const obs = await startObsWithInput();
    await createAudioInput(obs, "Off program", "Wide");
    await obs.execute("SetInputVolume", { inputName, inputVolumeDb: -6.02 });
    await waitForLevels(obs, [0.044, 0.0625, 0.125]);
  });

  it("keeps the peak before the fader for a muted input", async () => {
    const obs = await startObsWithInput();
    await obs.execute("SetInputMute", { inputName, inputMuted: true });
    await waitForLevels(obs, [0, 0, 0.125]);
  });
});

describe("OBS filters", () => {
  it("reports a filter's creation, toggle, rename and removal", async () => {
    const obs = await startObsWithInput();
    const filter = { sourceName: inputName, filterName: "Gain" };

    await createFilter(obs, inputName, "Gain");
    await obs.execute("SetSourceFilterEnabled", { ...filter, filterEnabled: false });
    await obs.execute("SetSourceFilterName", { ...filter, newFilterName: "Trim" });
    await obs.execute("RemoveSourceFilter", { ...filter, filterName: "Trim" });

    await waitForEvent(obs, { eventType: "SourceFilterCreated", ...filter });
    await waitForEvent(obs, { eventType: "SourceFilterEnableStateChanged", ...filter, filterEnabled: false });
    await waitForEvent(obs, {
      eventType: "SourceFilterNameChanged",
      oldFilterName: "Gain",
      filterName: "Trim",
    });
    await waitForEvent(obs, { eventType: "SourceFilterRemoved", sourceName: inputName, filterName: "Trim" });
  });

  it("lists filters in processing order and reports a reorder", async () => {
    const obs = await startObsWithInput();
    for (const filterName of ["A", "B", "C"]) await createFilter(obs, inputName, filterName);

    await obs.execute("SetSourceFilterIndex", { sourceName: inputName, filterName: "C", filterIndex: 0 });

    expect(await getFilterStates(obs, inputName)).toEqual([
      ["C", true],
      ["A", true],
      ["B", true],
    ]);
    await waitForEvent(obs, { eventType: "SourceFilterListReindexed", sourceName: inputName });
  });
});

describe("the audio controller", () => {
  it("ends each of 200 fast drags on the released value, in OBS and in the app", async () => {
    const obs = await startObsWithInput();
    const { audio } = await connectAudioController(obs);

    for (let dragIndex = 0; dragIndex < 200; dragIndex += 1) {
      const releasedDb = 20 - dragIndex / 2;
      const writes = [];
      for (let moveCount = 9; moveCount >= 0; moveCount -= 1) {
        writes.push(audio.setVolume(inputName, releasedDb - moveCount));
        // Every other drag yields between moves, so that responses and events interleave with them.
        if (dragIndex % 2 === 1) await delay(0);
      }
      await Promise.all(writes);

      expect(await getVolumeDb(obs, inputName)).toBeCloseTo(releasedDb, 3);
      await waitUntil(() => expect(selectVolumeDb(audio.store.getState(), inputName)).toBe(releasedDb));
    }
  }, 120_000);
});
