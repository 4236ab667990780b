import { screen } from "@testing-library/react-native";
import { openVenue } from "../support/app";

test("check 11: the app reconnects by itself when Wi-Fi returns", async () => {
  const { device } = await openVenue();
  await screen.findByRole("button", { name: "Scene Sermon" });

  device.setWifi(false);

  expect(await screen.findByText("Connect to the venue Wi-Fi")).toBeOnTheScreen();
  expect(screen.getByLabelText("Main Hall, Reconnecting to OBS…")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Scene Sermon" })).toBeDisabled();

  device.setWifi(true);

  expect(await screen.findByLabelText("Main Hall, Connected")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Scene Sermon", disabled: false })).toBeOnTheScreen();
});
