import { screen } from "@testing-library/react-native";
import { defineObsOutputChecks } from "../../acceptance/obsOutputChecks";
import { openVenue, press } from "../../support/app";
import { startRealObs } from "../../support/realObs";
import { startRealStreamingObs } from "../../support/streamingObs";

defineObsOutputChecks(startRealStreamingObs);

test("a missing recording directory says that the recording could not start", async () => {
  await openVenue({ obs: await startRealObs({ output: { FilePath: "/nonexistent" } }), tab: "Output" });

  await press("Start recording");
  await press("Record now");

  expect(await screen.findByText("The recording could not start", {}, { timeout: 30_000 })).toBeOnTheScreen();
});
