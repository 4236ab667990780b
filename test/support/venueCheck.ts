import { screen } from "@testing-library/react-native";
import { addVenue, launchApp, press } from "./app";
import { createTestDevice } from "./testDevice";

/** Launches the app and opens the check from the venue's row. Takes the options of `openVenue`. */
export async function openCheck({ obs, profile = {}, seed = undefined }) {
  const device = await createTestDevice();
  const profileId = await addVenue(device, obs, profile);
  await seed?.(device.database, profileId);
  await launchApp(device);
  await press("More for Main Hall");
  await press("Pre-service check");
  return { device };
}

export function findVerdict(verdict: string) {
  return screen.findByRole("heading", { name: verdict });
}

/** A row's label is its title, status and detail, separated by commas. */
export function findRow(label: string | RegExp) {
  return screen.findByLabelText(label);
}
