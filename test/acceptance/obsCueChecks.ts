import { screen } from "@testing-library/react-native";
import { listCues } from "../../src/features/cues/storage";
import { openVenue, press } from "../support/app";
import { addAudioInputs, getVolumeDb } from "../support/audio";
import { createCueSeed } from "../support/cues";
import { getProgramScene } from "../support/testObs";
import { waitUntil } from "../support/waitUntil";

const STEPS = [
  { type: "mute", inputName: "Band Mix", isMuted: true },
  { type: "volume", inputName: "Pulpit Mic", volumeDb: -6 },
  { type: "scene", sceneName: "Sermon" },
];

/** The cue steps that go to OBS, which run against both the stand-in and real OBS. */
export function defineObsCueChecks(startObs) {
  async function openControl() {
    const obs = await addAudioInputs(await startObs(), ["Pulpit Mic", "Band Mix"]);
    const venue = await openVenue({ obs, seed: createCueSeed({ Talk: STEPS }) });
    await screen.findByRole("button", { name: /^Scene Sermon/, disabled: false });
    return venue;
  }

  test("one tap mutes a source, sets a volume and switches the scene", async () => {
    const { obs } = await openControl();

    await press("Run Talk");

    await screen.findByText("Talk · Done");
    expect(await obs.execute("GetInputMute", { inputName: "Band Mix" })).toEqual({ inputMuted: true });
    expect(await getVolumeDb(obs, "Pulpit Mic")).toBeCloseTo(-6);
    await waitUntil(async () => expect(await getProgramScene(obs)).toBe("Sermon"));
  });

  test("a scene step goes to program in studio mode", async () => {
    const { obs } = await openControl();
    await obs.execute("SetStudioModeEnabled", { studioModeEnabled: true });
    await screen.findByRole("switch", { name: "Studio mode", checked: true });

    await press("Run Talk");

    await waitUntil(async () => expect(await getProgramScene(obs)).toBe("Sermon"));
  });

  test("steps follow a renamed scene and a renamed source", async () => {
    const { obs, device, profileId } = await openControl();

    await obs.execute("SetSceneName", { sceneName: "Sermon", newSceneName: "Message" });
    await obs.execute("SetInputName", { inputName: "Band Mix", newInputName: "Band" });

    await waitUntil(async () => {
      const [{ steps }] = await listCues(device.database, profileId);
      expect(steps).toMatchObject([
        { inputName: "Band" },
        { inputName: "Pulpit Mic" },
        { sceneName: "Message" },
      ]);
    });
    await press("Run Talk");
    expect(await screen.findByText("Talk · Done")).toBeOnTheScreen();
  });

  test("a removed scene marks the cue before it is tapped", async () => {
    const { obs } = await openControl();

    await obs.execute("RemoveScene", { sceneName: "Sermon" });

    await screen.findByRole("button", { name: "Run Talk, 1 step needs attention" });
    await press("Talk, 1 step needs attention");
    expect(
      await screen.findByLabelText("Switch to Sermon, needs attention, This scene is no longer in OBS"),
    ).toBeOnTheScreen();
  });
}
