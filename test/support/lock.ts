import { act, screen, waitFor } from "@testing-library/react-native";
import { saveProfile } from "../../src/features/profiles/storage";
import { launchApp, openVenue, press } from "./app";
import { buildProfile } from "./builders";
import { createTestDevice } from "./testDevice";

export const PIN = "2468";
export const KEYPAD_TITLE = "Enter the PIN";

export async function enterPin(pin = PIN) {
  await screen.findByLabelText("0 of 4 digits entered");
  for (const digit of pin) await press(digit);
}

export async function expectKeypadUntilPin() {
  expect(await screen.findByText(KEYPAD_TITLE)).toBeOnTheScreen();
  await enterPin();
  await waitFor(() => expect(screen.queryAllByText(KEYPAD_TITLE).length).toBe(0));
}

export function openLockedVenue(options = {}) {
  return openVenue({ profile: { lockPin: PIN }, ...options });
}

/** Launches the app on Venues with the locked venue "Main Hall", whose OBS password is "obs-secret". */
export async function launchWithLockedVenue(overrides = {}) {
  const device = await createTestDevice();
  const profile = buildProfile({ lockPin: PIN, password: "obs-secret", ...overrides });
  const profileId = await saveProfile(device.database, profile);
  return { device, profileId, ...(await launchApp(device)) };
}

export async function chooseVenueAction(action: string) {
  await press("More for Main Hall");
  await press(action);
}

export async function backgroundAndResume(device) {
  await act(async () => device.setLifecycle("background"));
  await act(async () => device.setLifecycle("active"));
}
