import { openVenue, press } from "../support/app";
import { findOutputCard } from "../support/outputScreen";
import { startFakeStreamingObs } from "../support/streamingObs";
import { defineObsOutputChecks } from "./obsOutputChecks";

test("check 7: a confirmed start runs the timer, and 30 skipped of 1000 frames is 3.0% in amber", async () => {
  const { obs } = await openVenue({ tab: "Output" });
  const card = await findOutputCard("stream");

  await press("Start stream");
  await press("Go live");
  await card.findByText(/^00:00:(?!00)\d\d$/);
  obs.outputs.stream.fixFrameCounts(30, 1000);

  expect(await card.findByText("3.0% dropped")).toHaveStyle({ color: "#855400" });
  expect(card.getByText("30 / 1,000")).toBeOnTheScreen();
});

defineObsOutputChecks(startFakeStreamingObs);
