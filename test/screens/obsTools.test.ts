import { act, screen } from "@testing-library/react-native";
import { listHiddenSceneNames, saveSceneVisibility } from "../../src/features/scenes/storage";
import { openVenue, press } from "../support/app";
import { startOutputAtComputer } from "../support/streamingObs";
import { getRequests } from "../support/testObs";
import { openOutputTools, openTool, waitForTiles } from "../support/toolSheets";
import { startFakeToolsObs } from "../support/toolsObs";

function hideScenes(...sceneNames) {
  return (database, profileId) =>
    Promise.all(sceneNames.map((name) => saveSceneVisibility(database, profileId, name, false)));
}

async function openToolOnFake(title: string) {
  const { obs } = await openVenue({ obs: await startFakeToolsObs() });
  await openTool(title);
  return obs;
}

test("Control reads nothing for the tools until one is opened", async () => {
  const { obs } = await openVenue();

  await waitForTiles(["Scene Welcome, program", "Scene Wide", "Scene Sermon"]);

  const requestTypes = obs.requests.map(({ requestType }) => requestType);
  expect(
    requestTypes.filter((type) => /Transition|SceneItem|Media|VirtualCam|Replay|Collection/.test(type)),
  ).toEqual([]);
});

test("Tools stays reachable when every scene is hidden", async () => {
  await openVenue({ seed: hideScenes("Welcome", "Wide", "Sermon") });
  await screen.findByText("Every scene is hidden");

  await openTool("Hide scenes");
  await press("Wide", "checkbox");
  await press("Done");

  await waitForTiles(["Scene Wide"]);
});

test("hidden scenes stay saved when OBS quits", async () => {
  const { obs, device, profileId } = await openVenue({ seed: hideScenes("Wide") });
  await waitForTiles(["Scene Welcome, program", "Scene Sermon"]);

  await act(() => obs.exit());
  await screen.findAllByText(/^Reconnecting/);

  expect(await listHiddenSceneNames(device.database, profileId)).toEqual(["Wide"]);
});

test("Sources keeps its scene when program changes", async () => {
  const obs = await openToolOnFake("Sources");
  await screen.findByRole("switch", { name: "Logo" });

  await obs.execute("SetCurrentProgramScene", { sceneName: "Wide" });

  expect(await screen.findByRole("button", { name: "Welcome, choose another scene" })).toBeOnTheScreen();
});

test("Sources follows a rename of its scene", async () => {
  const obs = await openToolOnFake("Sources");
  await press(/choose another scene$/);
  await press("Wide");
  await screen.findByRole("switch", { name: "Sermon, Scene" });

  await obs.execute("SetSceneName", { sceneName: "Wide", newSceneName: "Hall" });

  await screen.findByRole("button", { name: "Hall, choose another scene" });
  expect(await screen.findByRole("switch", { name: "Sermon, Scene", disabled: false })).toBeOnTheScreen();
});

test("Sources moves to the program scene when its scene is deleted", async () => {
  const obs = await openToolOnFake("Sources");
  await press(/choose another scene$/);
  await press("Sermon");
  await screen.findByText("This scene has no sources");

  await obs.execute("RemoveScene", { sceneName: "Sermon" });

  expect(await screen.findByRole("switch", { name: "Logo" })).toBeOnTheScreen();
});

test("an unanswered source switch reverts with a toast", async () => {
  const obs = await openToolOnFake("Sources");
  obs.faults.ignoredRequestTypes.add("SetSceneItemEnabled");

  await press("Logo", "switch");

  await screen.findByText("OBS did not answer");
  expect(screen.getByRole("switch", { name: "Logo" })).toBeChecked();
});

test("a sheet greys its controls out and says why when the connection drops", async () => {
  const obs = await openToolOnFake("Transition style");
  await screen.findByRole("radio", { name: "Cut" });

  await act(() => obs.stop());

  await screen.findByText("These controls return when the connection does.");
  expect(screen.getByRole("radio", { name: "Cut" })).toBeDisabled();
});

test("Media says so when OBS has no media source", async () => {
  await openToolOnFake("Media");

  expect(await screen.findByText("No videos or music")).toBeOnTheScreen();
});

test("the virtual camera starts, and stops after a confirmation", async () => {
  const { obs } = await openOutputTools(await startFakeToolsObs({ hasVirtualCamera: true }));

  await press("Virtual camera, Off", "switch");
  await press("Virtual camera, On", "switch");
  expect(await obs.execute("GetVirtualCamStatus")).toEqual({ outputActive: true });
  await press("Turn off");

  await screen.findByRole("switch", { name: "Virtual camera, Off" });
  expect(await obs.execute("GetVirtualCamStatus")).toEqual({ outputActive: false });
});

test("a start that OBS accepts and ignores points to the computer", async () => {
  const { obs } = await openOutputTools(await startFakeToolsObs());
  obs.outputs.replayBuffer.conditions.isStartBlocked = true;

  await press("Replay buffer, Off", "switch");

  await screen.findByText("OBS did not do it. Check the computer for a message.", {}, { timeout: 25_000 });
  expect(screen.getByRole("switch", { name: "Replay buffer, Off" })).toBeEnabled();
});

test("cancelling the confirmation keeps the collection", async () => {
  const obs = await openToolOnFake("Scene collection");

  await press("Wedding", "radio");
  await press("Cancel");

  await screen.findByRole("radio", { name: "Sunday", checked: true });
  expect(getRequests(obs, "SetCurrentSceneCollection")).toEqual([]);
});

test("no other collection can be chosen during a stream", async () => {
  const obs = await openToolOnFake("Scene collection");

  await startOutputAtComputer(obs, "Stream");

  await screen.findByText("Not while you are live");
  expect(screen.getByRole("radio", { name: "Wedding" })).toBeDisabled();
});
