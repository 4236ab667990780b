import { screen } from "@testing-library/react-native";
import { listProfiles, saveProfile } from "../../src/features/profiles/storage";
import { addVenue, launchApp, openVenue, press, waitForRemoval } from "../support/app";
import { buildProfile } from "../support/builders";
import {
  backgroundAndResume,
  chooseVenueAction,
  enterPin,
  expectKeypadUntilPin,
  KEYPAD_TITLE,
  launchWithLockedVenue,
  openLockedVenue,
  PIN,
} from "../support/lock";
import { createTestDevice } from "../support/testDevice";
import { startTestObs } from "../support/testObs";

describe("guarded routes", () => {
  test("the Settings tab needs the PIN", async () => {
    await openLockedVenue({ tab: "Settings" });
    await screen.findByText(KEYPAD_TITLE);
    expect(screen.queryByText("Delete all data", { includeHiddenElements: true })).toBeNull();

    await enterPin();
    expect(await screen.findByText("Delete all data")).toBeOnTheScreen();
  });

  test.each(["Venue profile", "Cameras", "Projectors", "Slides", "Audio visibility", "Change PIN"])(
    "the sheet behind the Settings row %s needs the PIN after a relock",
    async (rowTitle) => {
      const { device } = await openLockedVenue({ tab: "Settings" });
      await enterPin();
      await press(new RegExp(`^${rowTitle},`));
      await backgroundAndResume(device);

      expect(await screen.findByRole("heading", { name: "Lock PIN" })).toBeOnTheScreen();
      await expectKeypadUntilPin();
    },
  );

  test("the venue editor needs the PIN from Venues", async () => {
    await launchWithLockedVenue();
    await chooseVenueAction("Edit");
    await screen.findByText(KEYPAD_TITLE);
    expect(screen.queryByLabelText("Host", { includeHiddenElements: true })).toBeNull();

    await enterPin();
    expect(await screen.findByLabelText("Host")).toHaveDisplayValue("127.0.0.1");
  });

  test("the overlay's Edit profile needs the PIN", async () => {
    const device = await createTestDevice();
    await addVenue(device, await startTestObs(), { password: "wrong", lockPin: PIN });
    await launchApp(device);
    await press(/^Main Hall/);
    await press("Edit profile");

    await expectKeypadUntilPin();
  });
});

describe("unguarded routes", () => {
  test.each(["Control", "Audio", "Output", "Cameras", "Slides", "Projectors"])(
    "the %s tab needs no PIN",
    async (tab) => {
      await openLockedVenue({ tab });
      expect(await screen.findByRole("heading", { name: tab })).toBeOnTheScreen();
      expect(screen.queryByText(KEYPAD_TITLE)).toBeNull();
    },
  );

  test("adding a venue needs no PIN", async () => {
    await launchWithLockedVenue();
    await press("Add venue");
    expect(await screen.findByLabelText("Host")).toBeOnTheScreen();
  });

  test("the app-wide settings need no PIN", async () => {
    await launchWithLockedVenue();
    await press("Settings");
    expect(await screen.findByRole("switch", { name: /^Keep screen awake/ })).toBeOnTheScreen();
  });
});

describe("guarded actions", () => {
  test("Duplicate needs the PIN, and the copy is locked", async () => {
    await launchWithLockedVenue();
    await chooseVenueAction("Duplicate");
    await expectKeypadUntilPin();

    expect(await screen.findByRole("button", { name: /^Main Hall 2, Locked/ })).toBeOnTheScreen();
  });

  test("Delete needs the PIN", async () => {
    await launchWithLockedVenue();
    await chooseVenueAction("Delete");
    await screen.findByText("Delete Main Hall?");
    await press("Delete");
    await expectKeypadUntilPin();

    expect(await screen.findByText("Add your first venue")).toBeOnTheScreen();
  });

  test("cancelling the keypad cancels the action", async () => {
    const { device } = await launchWithLockedVenue();
    await chooseVenueAction("Duplicate");
    await screen.findByText(KEYPAD_TITLE);
    await press("Cancel");
    await waitForRemoval(KEYPAD_TITLE);

    expect(await listProfiles(device.database)).toHaveLength(1);
  });

  test("going to the background cancels the action", async () => {
    const { device } = await launchWithLockedVenue();
    await chooseVenueAction("Duplicate");
    await screen.findByText(KEYPAD_TITLE);
    await backgroundAndResume(device);
    await waitForRemoval(KEYPAD_TITLE);

    expect(await listProfiles(device.database)).toHaveLength(1);
  });

  test("the PIN for an action does not unlock the editor", async () => {
    await launchWithLockedVenue();
    await chooseVenueAction("Duplicate");
    await expectKeypadUntilPin();
    await chooseVenueAction("Edit");

    expect(await screen.findByText(KEYPAD_TITLE)).toBeOnTheScreen();
  });

  test("Delete all data needs the PIN of each locked venue", async () => {
    const { device } = await launchWithLockedVenue();
    await saveProfile(device.database, buildProfile({ name: "Chapel", lockPin: "1357" }));
    await press("Settings");
    await press("Delete all data");
    await press("Delete everything");
    await screen.findByText("The setup of Main Hall is locked.");
    await enterPin();
    await screen.findByText("The setup of Chapel is locked.");
    expect(await listProfiles(device.database)).toHaveLength(2);

    await enterPin("1357");
    expect(await screen.findByText("Add your first venue")).toBeOnTheScreen();
  });

  test("Delete all data from a venue without a PIN needs the PIN of another venue", async () => {
    const device = await createTestDevice();
    await saveProfile(device.database, buildProfile({ name: "Chapel", lockPin: "1357" }));
    await openVenue({ device, tab: "Settings" });
    await press("Delete all data");
    await press("Delete everything");
    await screen.findByText("The setup of Chapel is locked.");
    await press("Cancel");
    await waitForRemoval(KEYPAD_TITLE);

    expect(await listProfiles(device.database)).toHaveLength(2);
  });
});
