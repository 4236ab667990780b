import { screen, waitFor } from "@testing-library/react-native";
import { openVenue, press } from "../support/app";
import { getRequests, startTestObs } from "../support/testObs";
import { waitUntil } from "../support/waitUntil";

async function waitForTiles(expectedLabels) {
  await waitFor(() => {
    const tiles = screen.getAllByRole("button", { name: /^Scene / });
    expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual(expectedLabels);
  });
}

test("tiles follow OBS's own order, also after a reorder that emits no event", async () => {
  const { obs } = await openVenue();
  await waitForTiles(["Scene Welcome, program", "Scene Wide", "Scene Sermon"]);

  obs.scenes.reorder(["Sermon", "Welcome", "Wide"]);

  await waitForTiles(["Scene Sermon", "Scene Welcome, program", "Scene Wide"]);
});

test("tiles follow created, renamed and deleted scenes", async () => {
  const { obs } = await openVenue();

  await obs.execute("CreateScene", { sceneName: "Choir" });
  await obs.execute("SetSceneName", { sceneName: "Welcome", newSceneName: "Opening" });
  await obs.execute("RemoveScene", { sceneName: "Wide" });

  await waitForTiles(["Scene Opening, program", "Scene Sermon", "Scene Choir"]);
});

test("an unanswered tap reverts with one toast and is not sent again", async () => {
  const { obs } = await openVenue();
  obs.faults.ignoredRequestTypes.add("SetCurrentProgramScene");

  await press("Scene Sermon");

  expect(await screen.findAllByText("OBS did not answer")).toHaveLength(1);
  await waitForTiles(["Scene Welcome, program", "Scene Wide", "Scene Sermon"]);
  expect(getRequests(obs, "SetCurrentProgramScene")).toHaveLength(1);
});

test("a scene collection switch greys the tiles out, then shows the new scenes", async () => {
  const { obs } = await openVenue();
  await screen.findByRole("button", { name: "Scene Wide" });

  const finishSwitch = obs.beginCollectionSwitch({ sceneNames: ["Wedding", "Vows"] });
  await screen.findByText("OBS is switching scene collection…");
  expect(screen.getByRole("button", { name: "Scene Wide" })).toBeDisabled();
  finishSwitch();

  await waitForTiles(["Scene Wedding, program", "Scene Vows"]);
});

test("the grid loads once a starting OBS stops answering 207", async () => {
  const obs = await startTestObs();
  obs.faults.isNotReady = true;
  await openVenue({ obs });
  await screen.findByText("Loading scenes…");

  obs.faults.isNotReady = false;

  await waitForTiles(["Scene Welcome, program", "Scene Wide", "Scene Sermon"]);
});

test("each tile gets a thumbnail, and the program picture is 640 px wide", async () => {
  const { obs } = await openVenue();

  await screen.findByTestId("picture Sermon");

  expect(getRequests(obs, "GetSourceScreenshot")).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ sourceName: "Welcome", imageWidth: 640 }),
      expect.objectContaining({ sourceName: "Sermon", imageWidth: 256 }),
    ]),
  );
});

test("tapping the program picture opens it full screen at a higher resolution", async () => {
  const { obs } = await openVenue();

  await press("Program picture, Welcome");

  expect(await screen.findByRole("button", { name: "Close" })).toBeOnTheScreen();
  await waitUntil(() =>
    expect(getRequests(obs, "GetSourceScreenshot")).toContainEqual(
      expect.objectContaining({ imageWidth: 1280 }),
    ),
  );
});
