import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { openVenue, press } from "../support/app";
import { addAudioInputs, getVolumeDb } from "../support/audio";
import { startSliderDrag } from "../support/slider";
import { startTestObs } from "../support/testObs";
import { waitUntil } from "../support/waitUntil";

const FADER = "Volume of Pulpit Mic";

async function openMixer(inputNames = ["Pulpit Mic"]) {
  const venue = await openVenue({
    obs: await addAudioInputs(await startTestObs(), inputNames),
    tab: "Audio",
  });
  await screen.findByRole("switch", { name: `Mute ${inputNames[0]}`, disabled: false });
  return venue;
}

function waitForActiveDot(isActive) {
  return waitUntil(() =>
    expect(getAnimatedStyle(screen.getByTestId("active dot Pulpit Mic")).opacity).toBe(isActive ? 1 : 0),
  );
}

function waitForVolume(obs, expectedDb) {
  return waitUntil(async () => expect(await getVolumeDb(obs, "Pulpit Mic")).toBe(expectedDb));
}

function waitForThumb(expectedOffset) {
  return waitUntil(() =>
    expect(getAnimatedStyle(screen.getByTestId(`thumb ${FADER}`)).transform).toEqual([
      { translateX: expect.closeTo(expectedOffset) },
    ]),
  );
}

test("the active dot goes out when the input falls below -60 dB", async () => {
  const { obs } = await openMixer();
  await waitForActiveDot(true);

  obs.inputs.setSignal("Pulpit Mic", () => 0.0009);

  await waitForActiveDot(false);
});

test("meters are subscribed only while the mixer is on screen", async () => {
  const { obs } = await openMixer();
  await waitUntil(() => expect(obs.hasMeterSubscriber()).toBe(true));

  await press("Settings", "tab");

  await waitUntil(() => expect(obs.hasMeterSubscriber()).toBe(false));
});

test("a mixer of 64 inputs mounts only its first 8 rows of 2 columns", async () => {
  await openMixer(Array.from({ length: 64 }, (_, index) => `Mic ${index + 1}`));

  expect(screen.getAllByRole("adjustable")).toHaveLength(16);
});

test("a volume event does not move the thumb during a drag", async () => {
  const { obs } = await openMixer();
  const drag = await startSliderDrag(FADER);
  await drag.moveTo(-380);
  await waitForVolume(obs, -20);

  await obs.execute("SetInputVolume", { inputName: "Pulpit Mic", inputVolumeDb: 10 });
  await screen.findByText("+10.0 dB");
  await drag.release();

  await waitForVolume(obs, -20);
});

test("the thumb follows OBS again after a drag", async () => {
  const { obs } = await openMixer();
  const drag = await startSliderDrag(FADER);
  await obs.execute("SetInputVolume", { inputName: "Pulpit Mic", inputVolumeDb: 10 });
  await drag.release();
  await waitForVolume(obs, 0);

  await obs.execute("SetInputVolume", { inputName: "Pulpit Mic", inputVolumeDb: -100 });

  await waitForThumb(0);
});

test("returning to 0 dB plays one detent haptic", async () => {
  const { device } = await openMixer();
  const drag = await startSliderDrag(FADER);

  for (const distance of [-100, -10, 0, 10, 100]) await drag.moveTo(distance);

  expect(device.log.haptics.filter((kind) => kind === "detent")).toHaveLength(1);
});

test("a screen reader lowers the volume by 1 dB", async () => {
  const { obs } = await openMixer();

  fireEvent(screen.getByRole("adjustable", { name: FADER }), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });

  await waitForVolume(obs, -1);
});

test("a drop greys out the controls and darkens the active dot", async () => {
  const { device } = await openMixer();
  await waitForActiveDot(true);

  device.setWifi(false);

  await waitFor(() => expect(screen.getByRole("switch", { name: "Mute Pulpit Mic" })).toBeDisabled());
  expect(screen.getByRole("adjustable", { name: FADER })).toBeDisabled();
  await waitForActiveDot(false);
});

test("a hidden source stays hidden when the venue is opened again", async () => {
  await openMixer();
  await press("Edit visibility");
  await press("Pulpit Mic", "checkbox");
  await press("Done");

  await press("Venues");
  await press(/^Main Hall/);
  await press("Audio", "tab");

  expect(await screen.findByText("Every source is hidden")).toBeOnTheScreen();
});

test("without audio inputs the tab says what to do", async () => {
  await openVenue({ tab: "Audio" });

  expect(await screen.findByText("No audio sources")).toBeOnTheScreen();
});
