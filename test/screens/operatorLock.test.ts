import { screen } from "@testing-library/react-native";
import { getProfile } from "../../src/features/profiles/storage";
import { launchApp, openVenue, press, typeText, waitForRemoval } from "../support/app";
import { registerCleanup } from "../support/cleanup";
import {
  backgroundAndResume,
  chooseVenueAction,
  enterPin,
  KEYPAD_TITLE,
  launchWithLockedVenue,
  openLockedVenue,
} from "../support/lock";

async function openEditorKeypad(overrides = {}) {
  const venue = await launchWithLockedVenue(overrides);
  await chooseVenueAction("Edit");
  await screen.findByText(KEYPAD_TITLE);
  return venue;
}

async function openUnlockedSettings() {
  const venue = await openLockedVenue({ tab: "Settings" });
  await enterPin();
  await screen.findByText("This venue");
  return venue;
}

async function triggerLockout() {
  for (let index = 0; index < 5; index++) await enterPin("0000");
  await screen.findByText(/^Too many wrong tries/);
}

async function submitObsPassword(password: string) {
  await press("Forgot PIN?");
  await typeText("OBS password", password);
  await press("Continue");
}

describe("keypad", () => {
  test("a wrong PIN shows an error and keeps the editor closed", async () => {
    await openEditorKeypad();
    await enterPin("1111");

    expect(await screen.findByText("Wrong PIN. Try again.")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Host")).toBeNull();
  });

  test("backspace removes the last digit", async () => {
    await openEditorKeypad();
    for (const key of ["2", "4", "9", "Delete last digit", "6", "8"]) await press(key);

    expect(await screen.findByLabelText("Host")).toBeOnTheScreen();
  });

  test("the lockout survives a restart", async () => {
    const { device, unmount } = await openEditorKeypad();
    await triggerLockout();
    unmount();
    await launchApp(device);
    await chooseVenueAction("Edit");

    expect(await screen.findByText(/^Too many wrong tries. Try again in \d+ s.$/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "2" })).toBeDisabled();
  });

  test("the keys work again when the lockout ends", async () => {
    await openEditorKeypad();
    await triggerLockout();
    const readSystemTime = Date.now;
    const clock = jest.spyOn(Date, "now").mockImplementation(() => readSystemTime() + 30_000);
    registerCleanup(() => clock.mockRestore());
    await enterPin();

    expect(await screen.findByLabelText("Host")).toBeOnTheScreen();
  });

  test("a lost PIN unlocks nothing", async () => {
    const { device } = await openEditorKeypad();
    device.secrets.clear();
    await enterPin();

    expect(await screen.findByText(/^This device could not read the saved PIN/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Host")).toBeNull();
  });
});

describe("duration of an unlock", () => {
  test("it lasts from Settings into an editor and back", async () => {
    await openUnlockedSettings();
    await press(/^Venue profile/);
    await screen.findByLabelText("Host");
    await press("Cancel");
    await press(/^Change PIN/);

    expect(await screen.findByText("Choose a new PIN")).toBeOnTheScreen();
  });

  test("it ends on another tab", async () => {
    await openUnlockedSettings();
    await press("Control", "tab");
    await press("Settings", "tab");

    expect(await screen.findByText(KEYPAD_TITLE)).toBeOnTheScreen();
  });

  test("it ends when the editor closes to Venues", async () => {
    await openEditorKeypad();
    await enterPin();
    await screen.findByLabelText("Host");
    await press("Cancel");
    await chooseVenueAction("Edit");

    expect(await screen.findByText(KEYPAD_TITLE)).toBeOnTheScreen();
  });

  test("the background hides an open editor and keeps its text", async () => {
    const { device } = await openEditorKeypad();
    await enterPin();
    await typeText("Name", "Chapel");
    await backgroundAndResume(device);
    await screen.findByText(KEYPAD_TITLE);
    expect(screen.queryByLabelText("Name")).toBeNull();

    await enterPin();
    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Chapel");
  });

  test("the background closes a confirmation that Settings opened", async () => {
    const { device } = await openUnlockedSettings();
    await press("Remove PIN");
    await screen.findByText("Remove the PIN?");
    await backgroundAndResume(device);

    expect(await screen.findByText(KEYPAD_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText("Remove the PIN?")).toBeNull();
  });
});

describe("setting the PIN", () => {
  test("a PIN typed twice is saved and leaves Settings open", async () => {
    const { device, profileId } = await openVenue({ tab: "Settings" });
    await press(/^Set a PIN/);
    await enterPin("1357");
    await enterPin("1357");

    expect(await screen.findByRole("button", { name: /^Change PIN/ })).toBeOnTheScreen();
    expect(await device.database.getSecret(profileId, "lockPin")).toBe("1357");
  });

  test("two different PINs are not saved", async () => {
    const { device, profileId } = await openVenue({ tab: "Settings" });
    await press(/^Set a PIN/);
    await enterPin("1357");
    await enterPin("1358");

    expect(await screen.findByText("The two PINs are different. Start again.")).toBeOnTheScreen();
    expect((await getProfile(device.database, profileId)).isLocked).toBe(false);
  });

  test("a PIN set in the venue editor leaves Settings open", async () => {
    await openVenue({ tab: "Settings" });
    await press(/^Venue profile/);
    await typeText("Lock PIN", "1357");
    await typeText("Repeat PIN", "1357");
    await press("Save");

    expect(await screen.findByRole("button", { name: /^Change PIN/ })).toBeOnTheScreen();
  });

  test("Remove PIN opens Settings to everyone", async () => {
    await openUnlockedSettings();
    await press("Remove PIN");
    await press("Remove");
    await waitForRemoval("Remove PIN");
    await press("Control", "tab");
    await press("Settings", "tab");

    expect(await screen.findByRole("button", { name: /^Set a PIN/ })).toBeOnTheScreen();
  });
});

describe("forgotten PIN", () => {
  test("the OBS password allows a new PIN", async () => {
    const { device, profileId } = await openEditorKeypad();
    await submitObsPassword("obs-secret");
    await enterPin("1357");
    await enterPin("1357");

    expect(await screen.findByLabelText("Lock PIN")).toHaveDisplayValue("1357");
    expect(await device.database.getSecret(profileId, "lockPin")).toBe("1357");
  });

  test("a wrong OBS password is refused", async () => {
    await openEditorKeypad();
    await submitObsPassword("wrong");

    expect(await screen.findByText("That is not this venue’s OBS password.")).toBeOnTheScreen();
  });

  test("a verified OBS password expires in the background", async () => {
    const { device } = await openEditorKeypad();
    await submitObsPassword("obs-secret");
    await screen.findByText("Choose a new PIN");
    await backgroundAndResume(device);

    expect(await screen.findByText(KEYPAD_TITLE)).toBeOnTheScreen();
  });

  test("a venue without an OBS password has no reset", async () => {
    await openEditorKeypad({ password: null });
    await press("Forgot PIN?");

    expect(await screen.findByText("This PIN cannot be reset")).toBeOnTheScreen();
  });
});
