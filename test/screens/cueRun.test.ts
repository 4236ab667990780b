import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { startFakeOpenLp } from "../../dev/fakes/openlp/fakeOpenLp";
import { writeCamera, writePosition } from "../../src/features/cameras/storage";
import { longPress, openVenue, press } from "../support/app";
import { registerCleanup } from "../support/cleanup";
import { buildSceneStep, createCueSeed, LONG_WAIT } from "../support/cues";
import { backgroundAndResume, PIN } from "../support/lock";
import { buildCamera, startTestCamera } from "../support/testCamera";
import { getRequests, startTestObs } from "../support/testObs";
import { createProjectorSeed, getSetCommands, startTestProjector } from "../support/testProjector";
import { waitUntil } from "../support/waitUntil";

const SERMON = buildSceneStep("Sermon");
const PRESET = { type: "camera", cameraId: "centre", shotKind: "preset", slot: 3 };
const POSE = { pan: -300, tilt: 120, zoom: 4000 };

async function openControl(stepsByName, { seedDevices = undefined, ...options } = {}) {
  async function seed(database, profileId) {
    await seedDevices?.(database, profileId);
    await createCueSeed(stepsByName)(database, profileId);
  }
  const venue = await openVenue({ ...options, seed });
  await screen.findByRole("button", { name: /^Scene Wide/, disabled: false });
  return venue;
}

function createCameraSeed({ port }) {
  return (database, profileId) =>
    database.transact(async (transaction) => {
      const cameraId = await writeCamera(transaction, profileId, buildCamera({ port }), "centre");
      const position = { ...POSE, slot: 1, label: null, encoding: "4+4", savedAt: null };
      await writePosition(transaction, { profileId, cameraId }, position);
    });
}

describe("device steps", () => {
  test("a preset step recalls the preset", async () => {
    const camera = await startTestCamera();
    await openControl({ Talk: [PRESET] }, { seedDevices: createCameraSeed(camera) });

    await press("Run Talk");

    await waitUntil(() => expect(camera.messages).toContain("81 01 04 3F 02 02 FF"));
  });

  test("a position step moves the camera there", async () => {
    const camera = await startTestCamera();
    await openControl(
      { Talk: [{ ...PRESET, shotKind: "position", slot: 1 }] },
      { seedDevices: createCameraSeed(camera) },
    );

    await press("Run Talk");

    await waitUntil(() => expect(camera.getPose()).toEqual(POSE));
  });

  test.each([
    [["next", "blank"], { slideIndex: 1, displayMode: "blank" }],
    [["blank", "show"], { slideIndex: 0, displayMode: "show" }],
  ])("the slide steps %j reach the slide server", async (actions, expectedState) => {
    const openLp = await startFakeOpenLp({
      items: [{ title: "Song", plugin: "songs", slides: [{ text: "One" }, { text: "Two" }] }],
    });
    registerCleanup(openLp.stop);
    const profile = { slideHost: "127.0.0.1", slidePort: openLp.port };
    await openControl({ Talk: actions.map((action) => ({ type: "slides", action })) }, { profile });

    await press("Run Talk");

    await screen.findByText("Talk · Done");
    await waitUntil(() => expect(openLp.state).toMatchObject(expectedState));
  });

  test("projector steps are sent in order", async () => {
    const projector = await startTestProjector();
    const steps = ["mute", "unmute", "powerOff"].map((action) => ({
      type: "projector",
      projectorId: "Front",
      action,
    }));
    await openControl({ Close: steps }, { seedDevices: createProjectorSeed({ Front: projector }) });

    await press("Run Close");

    await screen.findByText("Close · Done");
    expect(getSetCommands(projector)).toEqual(["AVMT 31", "AVMT 30", "POWR 0"]);
  });

  test("a failed step is named, and the others still run", async () => {
    const camera = await startTestCamera({ replyStyle: "silent" });
    await openControl({ Talk: [PRESET, SERMON] }, { seedDevices: createCameraSeed(camera) });

    await press("Run Talk");

    await screen.findByText("Talk: “Centre: Preset 3” failed");
    await press("Talk · 1 step failed, Centre: Preset 3");
    expect(await screen.findByLabelText("Centre: Preset 3, failed, Camera not responding")).toBeOnTheScreen();
    expect(screen.getByLabelText("Switch to Sermon, done")).toBeOnTheScreen();
  });
});

describe("a running cue", () => {
  async function startWaitingCue() {
    const venue = await openControl({
      Talk: [buildSceneStep("Wide"), LONG_WAIT, SERMON],
      Open: [buildSceneStep("Welcome")],
    });
    await press("Run Talk");
    await screen.findByText("Talk · Step 2 of 3");
    await waitUntil(() => expect(getRequests(venue.obs, "SetCurrentProgramScene")).toHaveLength(1));
    return venue;
  }

  function getSentScenes(obs) {
    return getRequests(obs, "SetCurrentProgramScene").map(({ sceneName }) => sceneName);
  }

  test("lists the progress of each step", async () => {
    await startWaitingCue();

    await press(/^Talk · Step 2 of 3/);

    expect(await screen.findByLabelText("Switch to Wide, done")).toBeOnTheScreen();
    expect(screen.getByLabelText("Wait 120 s, in progress")).toBeOnTheScreen();
    expect(screen.getByLabelText("Switch to Sermon, waiting")).toBeOnTheScreen();
  });

  test("can be cancelled", async () => {
    const { obs } = await startWaitingCue();

    await press("Cancel");

    await screen.findByText("Talk · Cancelled");
    expect(getSentScenes(obs)).toEqual(["Wide"]);
  });

  test("is cancelled by backgrounding", async () => {
    const { device } = await startWaitingCue();

    await backgroundAndResume(device);

    expect(await screen.findByText("Talk · Cancelled")).toBeOnTheScreen();
  });

  test("is replaced by a second cue", async () => {
    const { obs } = await startWaitingCue();

    await press("Run Open");

    await screen.findByText("Open · Done");
    expect(getSentScenes(obs)).toEqual(["Wide", "Welcome"]);
  });
});

test("a double tap runs a cue once", async () => {
  const { obs } = await openControl({ Talk: [SERMON] });
  const button = await screen.findByRole("button", { name: "Run Talk" });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText("Talk · Done");
  expect(getRequests(obs, "SetCurrentProgramScene")).toHaveLength(1);
});

test("running a cue needs no PIN", async () => {
  await openControl({ Talk: [SERMON] }, { profile: { lockPin: PIN } });

  await press("Run Talk");

  expect(await screen.findByText("Talk · Done")).toBeOnTheScreen();
});

test.each([
  ["This camera is no longer in the venue", { ...PRESET, cameraId: "deleted" }],
  ["This position is empty", { ...PRESET, shotKind: "position", slot: 2 }],
  ["This projector is no longer in the venue", { type: "projector", projectorId: "deleted", action: "mute" }],
  ["This source is no longer in OBS", { type: "mute", inputName: "Deleted", isMuted: true }],
  ["This venue has no slide server", { type: "slides", action: "next" }],
])("a long press shows the mark %j", async (expectedMark, step) => {
  await openControl({ Talk: [step] }, { seedDevices: createCameraSeed(await startTestCamera()) });

  await longPress("Run Talk, 1 step needs attention");

  expect(await screen.findByText(expectedMark)).toBeOnTheScreen();
});

test("no target is claimed to be gone while OBS is disconnected", async () => {
  const { obs } = await openControl({ Talk: [buildSceneStep("Deleted")] });
  await screen.findByRole("button", { name: "Run Talk, 1 step needs attention" });

  await obs.exit();

  expect(await screen.findByRole("button", { name: "Run Talk" })).toBeOnTheScreen();
});

test.each([
  [320, 568],
  [844, 390],
  [1180, 820],
])("cues can be run at %i by %i with 100 scenes", async (width, height) => {
  const previous = { window: Dimensions.get("window"), screen: Dimensions.get("screen") };
  const window = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  registerCleanup(() => Dimensions.set(previous));
  const sceneNames = ["Wide", ...Array.from({ length: 98 }, (_, index) => `Camera ${index}`), "Sermon"];
  await openControl({ Talk: [SERMON] }, { obs: await startTestObs({ sceneNames }) });

  await press("Run Talk");

  expect(await screen.findByText("Talk · Done")).toBeOnTheScreen();
});
