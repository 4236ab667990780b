import { screen } from "@testing-library/react-native";
import { openVenue, press } from "../support/app";
import { createProjectorSeed, startTestProjector } from "../support/testProjector";

test("check 10: tapping Mute on a projector that is on shows muted after the poll", async () => {
  const projector = await startTestProjector({ password: "secret" });
  await openVenue({ tab: "Projectors", seed: createProjectorSeed({ Front: projector }, "secret") });
  await screen.findByText("Picture showing · Lamp 1,240 h");

  await press("Mute, Front");

  expect(await screen.findByText("Muted · Lamp 1,240 h")).toBeOnTheScreen();
  expect(projector.commands.slice(-3)).toEqual(["AVMT 31", "POWR ?", "AVMT ?"]);
});
