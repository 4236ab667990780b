import { screen } from "@testing-library/react-native";
import { openVenue, press } from "../support/app";

let mockIsImageBroken = false;

jest.mock("expo-image", () => ({
  Image() {
    if (mockIsImageBroken) throw new Error("Image failed to render");
    return null;
  },
}));

test("a render error shows the recovery screen and keeps the connection", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  mockIsImageBroken = true;
  const { device } = await openVenue();
  await screen.findByText("This screen hit a problem");

  mockIsImageBroken = false;
  await press("Reload screen");

  expect(await screen.findByRole("button", { name: "Scene Wide", disabled: false })).toBeOnTheScreen();
  expect(device.log.destinations).toHaveLength(1);
});
