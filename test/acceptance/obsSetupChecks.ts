import { screen } from "@testing-library/react-native";
import { launchApp, press, typeText } from "../support/app";
import { createTestDevice } from "../support/testDevice";
import { OBS_PASSWORD } from "../support/testObs";
import { createSubnetDevice } from "../support/testSubnet";

/** Runs against the stand-in and against real OBS. */
export function defineObsSetupChecks(startObs) {
  test("a search lists OBS without sending it a message", async () => {
    const device = await createSubnetDevice({ "127.0.0.20": (await startObs()).port });
    await launchApp(device);

    await press("Find OBS on this Wi-Fi");
    await screen.findByText("Search finished");

    expect(screen.getAllByRole("button", { name: /^127\./ })).toHaveLength(1);
    expect(screen.getByRole("button", { name: "127.0.0.20, Needs its password" })).toBeOnTheScreen();
    expect(device.subnet.sentMessages).toEqual([]);
  });

  test("a found computer becomes a venue that connects", async () => {
    await launchApp(await createSubnetDevice({ "127.0.0.20": (await startObs()).port }));

    await press("Find OBS on this Wi-Fi");
    await press(/^127\.0\.0\.20/);
    await typeText("Name", "Main Hall");
    await typeText("Password", OBS_PASSWORD);
    await press("Save");
    await press(/^Main Hall/);

    expect(await screen.findByRole("button", { name: "Scene Welcome, program" })).toBeOnTheScreen();
  });

  test("an obsws:// link becomes a venue that connects, without typing", async () => {
    const obs = await startObs();
    const device = await createTestDevice();
    await launchApp(device);

    device.openLink(`obsws://127.0.0.1:${obs.port}/${encodeURIComponent(OBS_PASSWORD)}`);
    await press("Save");
    await press(/^My venue/);

    expect(await screen.findByRole("button", { name: "Scene Welcome, program" })).toBeOnTheScreen();
  });
}
