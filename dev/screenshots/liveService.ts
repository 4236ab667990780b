import type { ScenarioContext } from "./scenario";

const MINUTE_MS = 60_000;
const OUTPUT_START_DELAY_MS = 500;

/** Puts the demo OBS 42 minutes into a streamed and recorded service. */
export async function startLiveService({ page, venue }: ScenarioContext): Promise<void> {
  const { stream, record } = venue.obs.outputs;
  await venue.obs.execute("StartStream");
  await venue.obs.execute("StartRecord");
  await page.waitForTimeout(OUTPUT_START_DELAY_MS);
  stream.clock.setDurationMs(42 * MINUTE_MS);
  record.clock.setDurationMs(44 * MINUTE_MS);
}
