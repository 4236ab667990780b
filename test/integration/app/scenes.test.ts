import { screen } from "@testing-library/react-native";
import { defineObsSceneChecks } from "../../acceptance/obsSceneChecks";
import { openVenue } from "../../support/app";
import { startRealObs } from "../../support/realObs";

defineObsSceneChecks(startRealObs);

test("a switch on the computer shows before its 20 s fade ends", async () => {
  const { obs } = await openVenue({ obs: await startRealObs() });
  await obs.execute("SetCurrentSceneTransitionDuration", { transitionDuration: 20_000 });

  await obs.execute("SetCurrentProgramScene", { sceneName: "Wide" });

  expect(await screen.findByRole("button", { name: "Scene Wide, program" })).toBeOnTheScreen();
});

test("the program picture is a JPEG from OBS", async () => {
  await openVenue({ obs: await startRealObs() });

  const [picture] = await screen.findAllByTestId("picture Welcome");

  expect(picture.props.source[0].uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});
