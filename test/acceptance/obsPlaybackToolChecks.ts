import { screen } from "@testing-library/react-native";
import { openVenue, press } from "../support/app";
import { openOutputTools, openTool, waitForLabels } from "../support/toolSheets";
import { triggerMediaAction } from "../support/toolsObs";
import { waitUntil } from "../support/waitUntil";

function waitForResponse(obs, request, expectedResponse) {
  return waitUntil(async () => expect(await obs.execute(...request)).toMatchObject(expectedResponse));
}

function waitForClipState(obs, state) {
  return waitForResponse(obs, ["GetMediaInputStatus", { inputName: "Clip" }], {
    mediaState: `OBS_MEDIA_STATE_${state}`,
  });
}

/** Transitions, media, the virtual camera and the replay buffer, against both the stand-in and real OBS. */
export function defineObsPlaybackToolChecks(startObs) {
  describe("transitions", () => {
    test("the button beside Transition changes the transition and then names it", async () => {
      const { obs } = await openVenue({ obs: await startObs() });
      await press("Studio mode", "switch");
      await press("Fade, change the transition");

      await press("Cut", "radio");

      await screen.findByText("This transition has no duration to set.");
      await waitForResponse(obs, ["GetCurrentSceneTransition"], { transitionName: "Cut" });
      await press("Done");
      expect(await screen.findByRole("button", { name: "Cut, change the transition" })).toBeOnTheScreen();
    });

    test("the duration can be changed outside studio mode", async () => {
      const { obs } = await openVenue({ obs: await startObs() });
      await openTool("Transition style");

      await press("Longer");
      await press("Longer");

      expect(screen.getByText("0.5 s")).toBeOnTheScreen();
      await waitForResponse(obs, ["GetCurrentSceneTransition"], { transitionDuration: 500 });
    });

    test("a duration that is set at the computer is shown", async () => {
      const { obs } = await openVenue({ obs: await startObs() });
      await openTool("Transition style");
      await screen.findByText("0.3 s");

      await obs.execute("SetCurrentSceneTransitionDuration", { transitionDuration: 1250 });

      expect(await screen.findByText("1.25 s")).toBeOnTheScreen();
    });
  });

  describe("media", () => {
    async function openMedia() {
      const obs = await startObs();
      await obs.addClip("Clip");
      await openVenue({ obs });
      await openTool("Media");
      await waitForLabels("button", /^(Play|Pause) /, ["Pause Clip"]);
      return obs;
    }

    test("a clip pauses and plays again", async () => {
      const obs = await openMedia();

      await press("Pause Clip");
      await waitForClipState(obs, "PAUSED");
      await press("Play Clip");

      await waitForClipState(obs, "PLAYING");
    });

    test("Restart returns a clip to its start", async () => {
      const obs = await openMedia();
      await obs.execute("SetMediaInputCursor", { inputName: "Clip", mediaCursor: 70_000 });
      await screen.findByText(/^0:\d\d left$/);

      await press("Restart Clip");

      await waitUntil(async () =>
        expect((await obs.execute("GetMediaInputStatus", { inputName: "Clip" })).mediaCursor).toBeLessThan(
          30_000,
        ),
      );
    });

    test("Play starts a clip that has stopped", async () => {
      const obs = await openMedia();
      await triggerMediaAction(obs, "Clip", "STOP");

      await press("Play Clip");

      await waitForClipState(obs, "PLAYING");
    });
  });

  describe("virtual camera and replay buffer", () => {
    test("an output that OBS lacks says how to get it", async () => {
      await openOutputTools(await startObs({ hasReplayBuffer: false }));

      expect(await screen.findByText(/^OBS has no virtual camera/)).toBeOnTheScreen();
      expect(screen.getByText(/enable the replay buffer\.$/)).toBeOnTheScreen();
      expect(screen.queryAllByRole("switch", { name: /^(Virtual|Replay)/ })).toHaveLength(0);
    });

    test("the replay buffer starts, saves a replay, and stops after a confirmation", async () => {
      const { obs } = await openOutputTools(await startObs());

      await press("Replay buffer, Off", "switch");
      await press("Save replay");
      await screen.findByText("Replay saved on the computer");
      await press("Replay buffer, On", "switch");
      await press("Turn off");

      await screen.findByRole("switch", { name: "Replay buffer, Off" });
      await waitForResponse(obs, ["GetReplayBufferStatus"], { outputActive: false });
    });
  });
}
