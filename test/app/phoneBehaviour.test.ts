import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, TextInput } from "react-native";
import { addVenue, launchApp, longPress, openVenue, press, typeText, waitForRemoval } from "../support/app";
import { createTestDevice } from "../support/testDevice";

const backListeners = [];

beforeEach(() => {
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
    backListeners.unshift(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

/** Like Android, asks the newest listener first and stops at the first that handles the press. */
function pressSystemBack() {
  act(() => void [...backListeners].some((listener) => listener()));
}

async function openNewVenueEditor() {
  const device = await createTestDevice();
  await launchApp(device);
  await press("Add your first venue");
  await screen.findByLabelText("Name");
  return device;
}

describe("the system back button", () => {
  test("closes a dialog and nothing else", async () => {
    const device = await createTestDevice();
    await addVenue(device, { port: 4455 });
    await launchApp(device);
    await longPress(/^Main Hall/);
    await screen.findByText("Duplicate");

    pressSystemBack();

    await waitForRemoval("Duplicate");
    expect(screen.getByRole("button", { name: /^Main Hall/ })).toBeOnTheScreen();
  });

  test("asks before it discards a changed editor", async () => {
    await openNewVenueEditor();
    await typeText("Name", "Chapel");

    pressSystemBack();

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("asks before it leaves the venue from Control", async () => {
    await openVenue();

    pressSystemBack();
    await press("Leave");

    expect(await screen.findByRole("heading", { name: "Venues" })).toBeOnTheScreen();
  });

  test("returns from another tab to Control, not out of the venue", async () => {
    await openVenue({ tab: "Output" });

    pressSystemBack();

    expect(await screen.findByRole("tab", { name: "Control", selected: true })).toBeOnTheScreen();
  });
});

test("the return key moves through the venue editor in reading order", async () => {
  await openNewVenueEditor();
  const focusedLabels = [];
  TextInput.prototype.focus.mockImplementation(function () {
    focusedLabels.push(this.props["aria-label"]);
  });

  for (const label of ["Name", "Host", "Port"]) fireEvent(screen.getByLabelText(label), "submitEditing");

  await waitFor(() => expect(focusedLabels).toEqual(["Host", "Port", "Password"]));
});

test("a dialog hides the screen below it from screen readers", async () => {
  await openVenue({ tab: "Output" });

  await press("Start stream");

  await screen.findByText("Start the stream?");
  expect(screen.queryByRole("tab", { name: "Control" })).toBeNull();
});

test("a toast is announced to screen readers", async () => {
  const { obs } = await openVenue();
  obs.faults.ignoredRequestTypes.add("SetCurrentProgramScene");
  await press("Scene Sermon");

  obs.disconnectClients();

  await screen.findByText("The connection to OBS was interrupted");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "The connection to OBS was interrupted",
  );
});

test("the appearance choice reaches the system's own views", async () => {
  const { device } = await openVenue({ tab: "Settings" });

  await press("Dark", "radio");

  await screen.findByRole("radio", { name: "Dark", checked: true });
  expect(device.log.appearance).toBe("dark");
});
