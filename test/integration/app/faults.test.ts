import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { openVenue, press } from "../../support/app";
import { addAudioInputs, createAudioInput } from "../../support/audio";
import { registerCleanup } from "../../support/cleanup";
import { findOutputCard } from "../../support/outputScreen";
import { startOutputAtComputer, startRealStreamingObs } from "../../support/streamingObs";
import { getProgramScene } from "../../support/testObs";
import { startRealToolsObs } from "../../support/toolsObs";
import { waitUntil } from "../../support/waitUntil";

const SWITCH_COUNT = 20;
const TEST_TIMEOUT_MS = 180_000;
const RECONNECT_TIMEOUT_MS = 30_000;
const COLLECTIONS = [
  { sceneCollectionName: "Wedding", sceneName: "Aisle", inputName: "Organ" },
  { sceneCollectionName: "Sunday", sceneName: "Welcome", inputName: "Pulpit Mic" },
];

/** On a tablet, Control also shows the mixer and its meters. */
function setTabletWindow() {
  const phoneWindow = Dimensions.get("window");
  Dimensions.set({ window: { ...phoneWindow, width: 1180, height: 820 } });
  registerCleanup(() => Dimensions.set({ window: phoneWindow }));
}

async function restartMidStream() {
  const obs = await startRealStreamingObs();
  await obs.streamServer.start();
  await startOutputAtComputer(obs, "Stream");
  await openVenue({ obs, tab: "Output" });
  await (await findOutputCard("stream")).findByText("LIVE");

  await obs.kill();
  await screen.findByLabelText("Main Hall, Reconnecting to OBS…");
  await obs.launch();
  await screen.findByLabelText("Main Hall, Connected", {}, { timeout: RECONNECT_TIMEOUT_MS });
  return obs;
}

test(
  "after OBS is killed and restarted mid-stream, the app reports the lost stream and can go live again",
  async () => {
    const obs = await restartMidStream();
    const card = await findOutputCard("stream");
    await card.findByRole("alert");
    expect(card.queryByText("LIVE")).toBeNull();
    expect(await obs.execute("GetStreamStatus")).toMatchObject({ outputActive: false });

    await obs.streamServer.start();
    await press("Start stream");
    await press("Go live");

    expect(await card.findByText("LIVE")).toBeOnTheScreen();
  },
  TEST_TIMEOUT_MS,
);

test(
  "OBS survives 20 scene collection switches at the computer, and Control and the mixer follow each",
  async () => {
    const obs = await addAudioInputs(await startRealToolsObs(), ["Pulpit Mic"]);
    await obs.execute("SetCurrentSceneCollection", { sceneCollectionName: "Wedding" });
    await createAudioInput(obs, "Organ", "Aisle");
    await obs.execute("SetCurrentSceneCollection", { sceneCollectionName: "Sunday" });
    setTabletWindow();
    await openVenue({ obs });
    await screen.findByRole("switch", { name: "Mute Pulpit Mic" });

    for (let switchIndex = 0; switchIndex < SWITCH_COUNT; switchIndex += 1) {
      const { sceneCollectionName, sceneName, inputName } = COLLECTIONS[switchIndex % COLLECTIONS.length];
      await obs.execute("SetCurrentSceneCollection", { sceneCollectionName });
      await screen.findByRole("button", { name: `Scene ${sceneName}, program`, disabled: false });
      await screen.findByRole("switch", { name: `Mute ${inputName}`, disabled: false });
      expect(screen.getAllByRole("switch", { name: /^Mute / })).toHaveLength(1);
    }

    await press("Scene Sermon");
    await waitUntil(async () => expect(await getProgramScene(obs)).toBe("Sermon"));
    expect(obs.isRunning()).toBe(true);
  },
  TEST_TIMEOUT_MS,
);
