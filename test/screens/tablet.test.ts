import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { openVenue, press } from "../support/app";

beforeEach(() => {
  const window = { width: 1180, height: 820, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
});

test("studio mode shows the preview picture beside the program picture", async () => {
  await openVenue();
  await press("Studio mode", "switch");

  await press("Scene Wide");

  expect(screen.getByRole("button", { name: "Preview picture, Wide" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Program picture, Welcome" })).toBeOnTheScreen();
});
