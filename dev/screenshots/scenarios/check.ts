import { DEMO_VENUE_NAME } from "../../demo/seedDemoVenue";
import type { Scenario, ScenarioContext } from "../scenario";

const LONG_INPUT_NAME = "Wireless lapel microphone for the visiting speaker (channel 12)";

async function waitForVerdict({ t, find }: ScenarioContext): Promise<void> {
  await find(t("check.checkAgain")).click({ trial: true });
}

export const captureReady: Scenario = async (context) => {
  const { t, venue, openVenue, press, capture } = context;
  for (const inputName of ["Band Mix", "Handheld 1"]) {
    await venue.obs.execute("SetInputMute", { inputName, inputMuted: false });
  }
  for (const projector of [
    venue.projectors.frontLeft,
    venue.projectors.frontRight,
    venue.projectors.rearWall,
  ]) {
    Object.assign(projector.state, { power: "on", mute: "30" });
  }
  await openVenue(t("tabs.Output"));
  await press(t("check.title"));
  await waitForVerdict(context);
  await capture("ready");
};

export const captureWarnings: Scenario = async (context) => {
  const { t, page, venue, openApp, press, longPress, capture } = context;
  venue.obs.inputs.addInput({ inputName: LONG_INPUT_NAME, inputKind: "pulse_input_capture" });
  venue.projectors.frontLeft.state.errorStatus = "000010";
  await openApp();
  await longPress(DEMO_VENUE_NAME);
  await capture("venue-menu");
  await press(t("check.title"));
  await capture("running");
  await waitForVerdict(context);
  await capture("warnings");
  await page.getByText(LONG_INPUT_NAME).scrollIntoViewIfNeeded();
  await capture("audio-advice");
};

export const captureFailures: Scenario = async (context) => {
  const { t, page, openApp, find, press, longPress, capture } = context;
  await openApp();
  await find(DEMO_VENUE_NAME).waitFor();
  await page.evaluate(() => window.device.setWifi(false));
  await longPress(DEMO_VENUE_NAME);
  await press(t("check.title"));
  await waitForVerdict(context);
  await capture("no-wifi");
  await page.getByText(t("check.audio.title")).scrollIntoViewIfNeeded();
  await capture("device-failures");
};
