import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import App from "../../App";
import { saveProfile } from "../../src/features/profiles/storage";
import { buildProfile } from "./builders";
import { registerCleanup } from "./cleanup";
import { createTestDevice } from "./testDevice";
import { OBS_PASSWORD, startTestObs } from "./testObs";

/** Renders the whole App on `device` and waits for the Venues screen. */
export async function launchApp(device) {
  const { unmount } = render(<App platform={device.platform} />);
  registerCleanup(unmount);
  await screen.findByRole("heading", { name: /^(Venues|Sedes)$/ });
  return { unmount };
}

/** Waits until the control is enabled, then presses it. */
export async function press(name: string | RegExp, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function longPress(name: string | RegExp) {
  fireEvent(await screen.findByRole("button", { name, disabled: false }), "longPress");
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitForRemoval(text: string | RegExp) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Saves a venue that points at `obs`, and returns its id. */
export function addVenue(device, obs, overrides = {}) {
  return saveProfile(device.database, buildProfile({ port: obs.port, password: OBS_PASSWORD, ...overrides }));
}

/**
 * Launches the app with the venue "Main Hall", connects, and opens `tab`.
 * `obs` defaults to a new stand-in. `seed(database, profileId)` adds rows before the launch.
 */
export async function openVenue({
  obs = undefined,
  device = undefined,
  profile = {},
  seed = undefined,
  tab = "Control",
} = {}) {
  obs ??= await startTestObs();
  device ??= await createTestDevice();
  const profileId = await addVenue(device, obs, profile);
  await seed?.(device.database, profileId);
  const { unmount } = await launchApp(device);
  await press(/^Main Hall/);
  await press(tab, "tab");
  return { obs, device, profileId, unmount };
}
