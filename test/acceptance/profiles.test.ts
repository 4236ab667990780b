import { screen } from "@testing-library/react-native";
import { listProfiles } from "../../src/features/profiles/storage";
import { launchApp, press, typeText } from "../support/app";
import { createTestDevice } from "../support/testDevice";

test("check 1: the first venue is saved with port 4455 when the port is left blank", async () => {
  const device = await createTestDevice();
  await launchApp(device);

  await press("Add your first venue");
  await typeText("Name", "Main Hall");
  await typeText("Host", "192.168.1.20");
  await press("Save");

  expect(
    await screen.findByRole("button", { name: "Main Hall, 192.168.1.20, Never connected" }),
  ).toBeOnTheScreen();
  expect(await listProfiles(device.database)).toMatchObject([{ host: "192.168.1.20", port: 4455 }]);
  expect(device.log.destinations).toEqual([]);
});
