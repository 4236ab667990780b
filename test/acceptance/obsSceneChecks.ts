import { screen, within } from "@testing-library/react-native";
import { addVenue, launchApp, openVenue, press } from "../support/app";
import { createTestDevice } from "../support/testDevice";
import { getProgramScene } from "../support/testObs";
import { waitUntil } from "../support/waitUntil";

/** Checks 2 to 4, which run against both the stand-in and real OBS. */
export function defineObsSceneChecks(startObs) {
  test("check 2: a wrong password fails with its message", async () => {
    const device = await createTestDevice();
    await addVenue(device, await startObs(), { password: "incorrect" });
    await launchApp(device);

    await press(/^Main Hall/);

    expect(await screen.findByText("Wrong password")).toBeOnTheScreen();
    expect(screen.getByLabelText("Checking the password, failed")).toBeOnTheScreen();
  });

  test("check 3: tapping a scene puts it on program and turns its tile red", async () => {
    const { obs } = await openVenue({ obs: await startObs() });

    await press("Scene Sermon");

    const tile = screen.getByRole("button", { name: "Scene Sermon, program" });
    expect(within(tile).getByTestId("tally border")).toHaveStyle({ borderColor: "#e8312f" });
    await waitUntil(async () => expect(await getProgramScene(obs)).toBe("Sermon"));
  });

  test("check 4: in studio mode, Transition takes the preview scene to program", async () => {
    const { obs } = await openVenue({ obs: await startObs() });
    await press("Studio mode", "switch");

    await press("Scene Wide");
    expect(screen.getByRole("button", { name: "Scene Wide, preview" })).toBeOnTheScreen();
    await press("Transition");

    await waitUntil(async () => expect(await getProgramScene(obs)).toBe("Wide"));
    expect(await screen.findByRole("button", { name: "Scene Welcome, preview" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Scene Wide, program" })).toBeOnTheScreen();
  });
}
