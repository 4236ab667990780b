import { act, screen } from "@testing-library/react-native";
import { listNames, VENUE_SIZES } from "../../dev/benchmark/venues";
import { installAdvancingClock } from "../support/advancingClock";
import { openVenue, press } from "../support/app";
import { runCleanups } from "../support/cleanup";
import { startTestObs } from "../support/testObs";

async function openSizedVenue({ sceneCount, inputCount }) {
  installAdvancingClock();
  const obs = await startTestObs({
    sceneNames: listNames("Shot", sceneCount),
    inputs: listNames("Mic", inputCount).map((inputName) => ({
      inputName,
      inputKind: "pulse_input_capture",
    })),
  });
  // An arriving picture would add renders of its own.
  obs.faults.ignoredRequestTypes.add("GetSourceScreenshot");
  await openVenue({ obs });
  await screen.findByRole("button", { name: "Scene Shot 1, program", disabled: false });
  await screen.findByRole("button", { name: "OFF AIR" });
  return obs;
}

/** Returns the elements that received new props during `change`, which each render of their parent causes. */
async function findRenderedElements(change: () => Promise<unknown>) {
  // The navigator renders again on a timer after a tab switch.
  await act(async () => jest.advanceTimersByTime(500));
  const previousProps = new Set(screen.UNSAFE_root.findAll(() => true).map(({ props }) => props));
  await change();
  await act(async () => {});
  return screen.UNSAFE_root.findAll(({ props }) => !previousProps.has(props));
}

function listControlLabels(elements) {
  return [...new Set(elements.map(({ props }) => props["aria-label"]).filter(Boolean))];
}

async function changeScene(size) {
  const obs = await openSizedVenue(size);
  return findRenderedElements(async () => {
    await obs.execute("SetCurrentProgramScene", { sceneName: "Shot 2" });
    await screen.findByRole("button", { name: "Scene Shot 2, program" });
  });
}

async function muteInput(size) {
  const obs = await openSizedVenue(size);
  await press("Audio", "tab");
  await screen.findByRole("switch", { name: "Mute Mic 2", disabled: false });
  return findRenderedElements(async () => {
    await obs.execute("SetInputMute", { inputName: "Mic 2", inputMuted: true });
    await screen.findByRole("switch", { name: "Mute Mic 2", checked: true });
  });
}

test("a scene change renders only the two tiles, the monitor and the program bar", async () => {
  expect(listControlLabels(await changeScene(VENUE_SIZES.large))).toEqual([
    "Program picture, Shot 2",
    "Scene Shot 1",
    "Scene Shot 2, program",
    "On program: Shot 2",
    "OFF AIR",
  ]);
});

test("a mute renders no control but its own switch", async () => {
  expect(listControlLabels(await muteInput(VENUE_SIZES.large))).toEqual(["Mute Mic 2"]);
});

test.each([
  ["a scene change", changeScene],
  ["a mute", muteInput],
])("%s renders as many elements in a large venue as in a small one", async (_, applyChange) => {
  const smallCount = (await applyChange(VENUE_SIZES.small)).length;
  await runCleanups();

  const largeCount = (await applyChange(VENUE_SIZES.large)).length;

  expect(largeCount).toBe(smallCount);
});
