import { render, screen } from "@testing-library/react-native";
import App from "../../App";
import { saveProfile } from "../../src/features/profiles/storage";
import { launchApp, press } from "../support/app";
import { buildProfile } from "../support/builders";
import { createTestDevice } from "../support/testDevice";

test("a database from a newer version is reported and left intact", async () => {
  const device = await createTestDevice();
  await saveProfile(device.database, buildProfile());
  await device.connection.execute("PRAGMA user_version = 999");

  render(<App platform={device.platform} />);

  expect(await screen.findByText("Update Boothless")).toBeOnTheScreen();
  expect(await device.database.query("SELECT name FROM profiles")).toEqual([{ name: "Main Hall" }]);
});

test("a database that fails to open is reported, and Retry opens it", async () => {
  const device = await createTestDevice();
  await saveProfile(device.database, buildProfile());
  const openDatabase = jest
    .fn(device.platform.openDatabase)
    .mockRejectedValueOnce(new Error("disk I/O error"));
  render(<App platform={{ ...device.platform, openDatabase }} />);
  await screen.findByText("Your venues could not be opened");

  await press("Retry");

  expect(await screen.findByRole("button", { name: /^Main Hall/ })).toBeOnTheScreen();
});

test("a phone set to Spanish starts in Spanish", async () => {
  await launchApp(await createTestDevice({ languageTags: ["es-MX"] }));

  expect(await screen.findByRole("button", { name: "Añade tu primera sede" })).toBeOnTheScreen();
});
