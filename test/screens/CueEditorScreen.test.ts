import { fireEvent, screen } from "@testing-library/react-native";
import { writeCamera } from "../../src/features/cameras/storage";
import { listCues } from "../../src/features/cues/storage";
import { saveProjector } from "../../src/features/projectors/storage";
import { openVenue, press, typeText, waitForRemoval } from "../support/app";
import { addAudioInputs } from "../support/audio";
import { buildSceneStep, createCueSeed, LONG_WAIT } from "../support/cues";
import { backgroundAndResume, enterPin, expectKeypadUntilPin, openLockedVenue } from "../support/lock";
import { buildCamera, startTestCamera } from "../support/testCamera";
import { startTestObs } from "../support/testObs";
import { buildProjector, startTestProjector } from "../support/testProjector";
import { waitUntil } from "../support/waitUntil";

const WIDE = buildSceneStep("Wide");
const SERMON = buildSceneStep("Sermon");

async function openCueList(seed = undefined, profile = {}) {
  const obs = await addAudioInputs(await startTestObs());
  const { device, profileId } = await openVenue({ obs, seed, profile });
  await screen.findByRole("button", { name: /^Scene Wide/, disabled: false });
  await press("Settings", "tab");
  await press(/^Cues/);
  const expectSavedCues = (expectedCues) =>
    waitUntil(async () => expect(await listCues(device.database, profileId)).toMatchObject(expectedCues));
  return { obs, expectSavedCues };
}

async function openEditor(steps) {
  const venue = await openCueList(createCueSeed({ Talk: steps, Open: [WIDE] }));
  await press(/^Talk, /);
  return venue;
}

async function pressInOrder(names: string[]) {
  for (const name of names) await press(name);
}

async function performAction(rowName: string | RegExp, actionName: string) {
  fireEvent(await screen.findByRole("button", { name: rowName }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
}

test("a new cue is built from the venue's scenes, sources and devices", async () => {
  const camera = buildCamera({ port: (await startTestCamera()).port });
  const projector = buildProjector({ port: (await startTestProjector()).port });
  async function seed(database, profileId) {
    await database.transact((transaction) => writeCamera(transaction, profileId, camera, "centre"));
    await saveProjector(database, profileId, projector, "front");
  }
  const { expectSavedCues } = await openCueList(seed, { slideHost: "127.0.0.1" });

  await press("Add cue");
  await typeText("Name", " Talk ");
  await press("Book", "radio");
  await pressInOrder(["Add step", "Camera", "Centre", "Preset 3"]);
  await pressInOrder(["Add step", "Wait", "Increase", "Done"]);
  await pressInOrder(["Add step", "Mute or unmute", "Pulpit Mic", "Unmute"]);
  await pressInOrder(["Add step", "Volume", "Desktop Audio", "Decrease", "Done"]);
  await pressInOrder(["Add step", "Scene", "Sermon"]);
  await pressInOrder(["Add step", "Slides", "Blank the slides"]);
  await pressInOrder(["Add step", "Projector", "Front", "Mute picture"]);
  await screen.findByText("Front: Mute picture");
  await press("Save");

  const steps = [
    { type: "camera", cameraId: "centre", shotKind: "preset", slot: 3 },
    { type: "wait", durationMs: 2500 },
    { type: "mute", inputName: "Pulpit Mic", isMuted: false },
    { type: "volume", inputName: "Desktop Audio", volumeDb: -1 },
    SERMON,
    { type: "slides", action: "blank" },
    { type: "projector", projectorId: "front", action: "mute" },
  ];
  await expectSavedCues([{ name: "Talk", icon: "book", steps }]);
});

test("a cue needs a name of its own and a step", async () => {
  await openCueList(createCueSeed({ Talk: [WIDE] }));
  await press("Add cue");
  await typeText("Name", "talk");

  await press("Save");

  expect(await screen.findByText("That name is already in use.")).toBeOnTheScreen();
  expect(screen.getByText("Add at least one step.")).toBeOnTheScreen();
});

test("a step type without a target says what to set up", async () => {
  await openEditor([WIDE]);

  await pressInOrder(["Add step", "Camera"]);

  expect(await screen.findByText("Add a camera in Settings first.")).toBeOnTheScreen();
});

test("a cue with 30 steps offers no further step", async () => {
  await openEditor(Array(30).fill(LONG_WAIT));

  expect(await screen.findByText("A cue can have up to 30 steps.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add step" })).toBeNull();
});

test("a step whose scene is gone can be pointed at another", async () => {
  const { expectSavedCues } = await openEditor([buildSceneStep("Deleted"), WIDE]);

  await pressInOrder(["Switch to Deleted, This scene is no longer in OBS", "Change", "Sermon"]);
  await screen.findByText("Switch to Sermon");
  await press("Save");

  await expectSavedCues([{ steps: [SERMON, WIDE] }, {}]);
});

test("a step can be removed", async () => {
  const { expectSavedCues } = await openEditor([WIDE, SERMON]);

  await pressInOrder(["Switch to Wide", "Remove step"]);
  await waitForRemoval("Switch to Wide");
  await press("Save");

  await expectSavedCues([{ steps: [SERMON] }, {}]);
});

test("a step can be moved from its menu", async () => {
  const { expectSavedCues } = await openEditor([WIDE, SERMON]);

  await pressInOrder(["Switch to Sermon", "Move up", "Save"]);

  await expectSavedCues([{ steps: [SERMON, WIDE] }, {}]);
});

test("a screen reader can reorder steps", async () => {
  const { expectSavedCues } = await openEditor([WIDE, SERMON]);

  await performAction("Switch to Wide", "moveDown");
  await press("Save");

  await expectSavedCues([{ steps: [SERMON, WIDE] }, {}]);
});

test("reordered cues appear on Control in the new order", async () => {
  const { expectSavedCues } = await openCueList(createCueSeed({ Talk: [SERMON], Open: [WIDE] }));

  await performAction(/^Open, /, "moveUp");

  await expectSavedCues([{ name: "Open" }, { name: "Talk" }]);
  await press("Done");
  await press("Control", "tab");
  const [firstButton] = await screen.findAllByRole("button", { name: /^Run / });
  expect(firstButton).toHaveAccessibleName("Run Open");
});

test("a rename in OBS while the editor is open is kept by Save", async () => {
  const { obs, expectSavedCues } = await openEditor([SERMON]);
  await typeText("Name", "Message");

  await obs.execute("SetSceneName", { sceneName: "Sermon", newSceneName: "Pulpit" });
  await screen.findByText("Switch to Pulpit");
  await press("Save");

  await expectSavedCues([{ name: "Message", steps: [buildSceneStep("Pulpit")] }, {}]);
});

test("leaving with changed steps asks first", async () => {
  await openEditor([WIDE, SERMON]);
  await performAction("Switch to Wide", "moveDown");

  await press("Cancel");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("a cue is deleted after a confirmation", async () => {
  const { expectSavedCues } = await openEditor([SERMON]);

  await pressInOrder(["Delete cue", "Delete"]);

  await expectSavedCues([{ name: "Open" }]);
});

test.each([
  ["CueList", [/^Cues/]],
  ["CueEditor", [/^Cues/, "Add cue"]],
])("%s needs the PIN again after backgrounding", async (_routeName, buttonNames) => {
  const { device } = await openLockedVenue({ tab: "Settings" });
  await enterPin();
  await pressInOrder(buttonNames);

  await backgroundAndResume(device);

  await expectKeypadUntilPin();
});
