import { screen } from "@testing-library/react-native";
import { addVenue, openVenue, press, waitForRemoval } from "../support/app";
import {
  addAudioInputs,
  createAudioInput,
  createFilter,
  createVideoInput,
  getFilterStates,
  getVolumeDb,
} from "../support/audio";
import { startSliderDrag } from "../support/slider";
import { waitUntil } from "../support/waitUntil";

/** Checks 5 and 6 and the mixer's controls, which run against both the stand-in and real OBS. */
export function defineObsAudioChecks(startObs) {
  async function openMixer() {
    return openVenue({ obs: await addAudioInputs(await startObs()), tab: "Audio" });
  }

  test("check 5: a mute on the computer shows in the row", async () => {
    const { obs } = await openMixer();
    await screen.findByRole("switch", { name: "Mute Pulpit Mic", checked: false });

    await obs.execute("SetInputMute", { inputName: "Pulpit Mic", inputMuted: true });

    expect(await screen.findByRole("switch", { name: "Mute Pulpit Mic", checked: true })).toBeOnTheScreen();
  });

  test("check 6: a source that is hidden in one venue is visible in another", async () => {
    const obs = await addAudioInputs(await startObs());
    await openVenue({
      obs,
      tab: "Audio",
      seed: (database) => addVenue({ database }, obs, { name: "Chapel" }),
    });
    await press("Edit visibility");
    await press("Desktop Audio", "checkbox");
    await press("Done");
    await waitForRemoval("Desktop Audio");
    expect(screen.getByText("Pulpit Mic")).toBeOnTheScreen();

    await press("Venues");
    await press(/^Chapel/);
    await press("Audio", "tab");

    expect(await screen.findByRole("switch", { name: "Mute Desktop Audio" })).toBeOnTheScreen();
  });

  test("the mixer has a row for an input outside program, and none for a video-only input", async () => {
    const obs = await startObs();
    await createVideoInput(obs, "Backdrop");
    await createAudioInput(obs, "Playback", "Wide");

    await openVenue({ obs, tab: "Audio" });

    const muteButtons = await screen.findAllByRole("switch", { name: /^Mute / });
    expect(muteButtons.map((button) => button.props.accessibilityLabel)).toEqual(["Mute Playback"]);
  });

  test("the mute button mutes the input in OBS", async () => {
    const { obs } = await openMixer();

    await press("Mute Pulpit Mic", "switch");

    await waitUntil(async () =>
      expect(await obs.execute("GetInputMute", { inputName: "Pulpit Mic" })).toEqual({ inputMuted: true }),
    );
  });

  test("dragging a fader sets the volume in OBS", async () => {
    const { obs } = await openMixer();

    const drag = await startSliderDrag("Volume of Pulpit Mic");
    await drag.moveTo(-100);
    await drag.moveTo(-380);
    await drag.release();

    expect(screen.getByText("−20.0 dB")).toBeOnTheScreen();
    await waitUntil(async () => expect(await getVolumeDb(obs, "Pulpit Mic")).toBeCloseTo(-20, 3));
  });

  test("the Filters sheet turns a filter off in OBS", async () => {
    const { obs } = await openMixer();
    await createFilter(obs, "Pulpit Mic", "Trim");

    await press("Pulpit Mic, 1 filter");
    await press(/^Trim/, "switch");

    await waitUntil(async () => expect(await getFilterStates(obs, "Pulpit Mic")).toEqual([["Trim", false]]));
  });
}
