import { screen } from "@testing-library/react-native";
import { addDemoAudio } from "../../dev/demo/addDemoAudio";
import { longPress, press } from "../support/app";
import { openCamerasTab } from "../support/cameraTab";
import { enterPin, expectKeypadUntilPin, KEYPAD_TITLE, openLockedVenue, PIN } from "../support/lock";
import { startTestCamera } from "../support/testCamera";
import { startTestObs } from "../support/testObs";
import { createProjectorSeed, startTestProjector } from "../support/testProjector";

async function openLockedCamerasTab() {
  const { port } = await startTestCamera();
  await openCamerasTab([{ port }], { profile: { lockPin: PIN } });
}

describe("guarded routes", () => {
  test.each([
    ["AudioVisibility", "Audio", "Edit visibility"],
    ["CameraEditor", "Cameras", "Add a camera"],
    ["ProjectorEditor", "Projectors", "Add projector"],
    ["ProfileEditor", "Slides", "Set up slides"],
  ])("%s needs the PIN from the %s tab", async (_routeName, tab, buttonName) => {
    await openLockedVenue({ tab });
    await press(buttonName);
    await expectKeypadUntilPin();
  });

  test("ProjectorList needs the PIN from the Projectors tab", async () => {
    const seed = createProjectorSeed({ Front: await startTestProjector() });
    await openLockedVenue({ tab: "Projectors", seed });
    await press("Manage projectors");
    await expectKeypadUntilPin();
  });

  test("CameraEditor needs the PIN from the camera's options", async () => {
    await openLockedCamerasTab();
    await press("More for Centre");
    await press(/^Edit camera/);
    await expectKeypadUntilPin();
  });

  test("CameraPresetEditor needs the PIN from a long press", async () => {
    await openLockedCamerasTab();
    await longPress(/^Preset 3,/);
    await expectKeypadUntilPin();
  });

  test("CameraPresetEditor needs the PIN from the camera's options", async () => {
    await openLockedCamerasTab();
    await press("More for Centre");
    await press("Store or rename a preset");
    await press("Preset 3");
    await expectKeypadUntilPin();
  });

  test("one unlock covers Settings, CameraList and CameraEditor", async () => {
    await openLockedVenue({ tab: "Settings" });
    await enterPin();
    await press(/^Cameras,/);
    await press("Add a camera");

    expect(await screen.findByLabelText("IP address")).toBeOnTheScreen();
  });

  test("closing a sheet to its tab ends the unlock", async () => {
    await openLockedVenue({ tab: "Audio" });
    await press("Edit visibility");
    await expectKeypadUntilPin();
    await press("Done");
    await press("Edit visibility");

    expect(await screen.findByText(KEYPAD_TITLE)).toBeOnTheScreen();
  });
});

describe("unguarded routes", () => {
  test("AudioFilters needs no PIN", async () => {
    const obs = await startTestObs();
    await addDemoAudio(obs);
    await openLockedVenue({ obs, tab: "Audio" });
    await press(/^Pulpit Mic,/);

    expect(await screen.findByRole("button", { name: "Done" })).toBeOnTheScreen();
  });

  test("CameraOptions needs no PIN", async () => {
    await openLockedCamerasTab();
    await press("More for Centre");

    expect(await screen.findByText("Go to home position")).toBeOnTheScreen();
  });

  test("CameraPositionEditor needs no PIN", async () => {
    await openLockedCamerasTab();
    await longPress(/^Position 1,/);

    expect(await screen.findByRole("heading", { name: "Position 1" })).toBeOnTheScreen();
  });
});
