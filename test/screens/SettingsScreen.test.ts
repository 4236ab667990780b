import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { PALETTES } from "../../src/app/theme";
import { loadSettings } from "../../src/features/settings/storage";
import { launchApp, openVenue, press } from "../support/app";
import { beginGesture } from "../support/cameraTab";
import { createTestDevice } from "../support/testDevice";

async function openAppSettings() {
  const device = await createTestDevice();
  const { unmount } = await launchApp(device);
  await press("Settings");
  await screen.findByText("About");
  return { device, unmount };
}

function stepThumbnailRefresh(actionName: string, stepCount: number) {
  for (let index = 0; index < stepCount; index++) {
    fireEvent(screen.getByLabelText("Thumbnail refresh"), "accessibilityAction", {
      nativeEvent: { actionName },
    });
  }
}

describe("keep screen awake", () => {
  test("is on by default while a venue is open", async () => {
    const { device } = await openVenue();
    expect(device.log.isKeptAwake).toBe(true);
  });

  test("ends when the user leaves the venue", async () => {
    const { device } = await openVenue({ tab: "Settings" });
    await press("Venues");
    await waitFor(() => expect(device.log.isKeptAwake).toBe(false));
  });

  test("ends when it is switched off", async () => {
    const { device } = await openVenue({ tab: "Settings" });
    await press(/^Keep screen awake/, "switch");
    expect(device.log.isKeptAwake).toBe(false);
  });
});

describe("preferences", () => {
  test.each([
    ["increment", 1, 1500, "1.5 s"],
    ["increment", 12, 5000, "5 s"],
    ["decrement", 3, 500, "0.5 s"],
  ])(
    "thumbnail refresh: %s by %i steps saves %i ms",
    async (actionName, stepCount, expectedMs, expectedText) => {
      const { device } = await openAppSettings();
      stepThumbnailRefresh(actionName, stepCount);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect((await loadSettings(device.database)).pictureIntervalMs).toBe(expectedMs);
    },
  );

  test("thumbnail refresh: a drag saves the nearest half second", async () => {
    const { device } = await openAppSettings();
    // The thumb is 26 pt wide, which leaves 450 pt for the range of 4500 ms.
    fireEvent(screen.getByLabelText("Thumbnail refresh"), "layout", {
      nativeEvent: { layout: { width: 476 } },
    });
    const gesture = await beginGesture("Thumbnail refresh", { translationX: 140, translationY: 0 });
    await screen.findByText("2.5 s");
    gesture.release();

    await waitFor(async () => expect((await loadSettings(device.database)).pictureIntervalMs).toBe(2500));
  });

  test("Dark applies the dark palette", async () => {
    await openAppSettings();
    await press("Dark", "radio");
    expect(screen.getByText("Version")).toHaveStyle({ color: PALETTES.dark.text });
  });

  test("the language applies at once and after a restart", async () => {
    const { device, unmount } = await openAppSettings();
    await press("Español", "radio");
    await screen.findByText("Idioma");
    unmount();
    await launchApp(device);

    expect(screen.getByRole("heading", { name: "Sedes" })).toBeOnTheScreen();
  });

  test("a failed save reverts the choice and shows a toast", async () => {
    const { device } = await openAppSettings();
    await device.connection.execute("PRAGMA query_only = ON");
    await press("Dark", "radio");

    expect(await screen.findByText("Could not save. Nothing was changed.")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Dark" })).not.toBeChecked();
  });
});

test("About shows the version", async () => {
  await openAppSettings();
  expect(screen.getByText("1.0.0")).toBeOnTheScreen();
});

test("the Slides row focuses the slide host field", async () => {
  await openVenue({ tab: "Settings" });
  const focus = jest.mocked(TextInput.prototype.focus);
  focus.mockClear();
  await press("Slides, Not set up");

  await waitFor(() =>
    expect(focus.mock.contexts.map((input) => input.props["aria-label"])).toEqual(["Slide host"]),
  );
});

describe("delete all data", () => {
  async function confirmDeletion() {
    await press("Delete all data");
    await press("Delete everything");
  }

  test("removes every row and secret", async () => {
    const { device } = await openVenue({ tab: "Settings" });
    await press("Dark", "radio");
    await confirmDeletion();
    await screen.findByText("Add your first venue");

    const tables = await device.database.query("SELECT name FROM sqlite_master WHERE type = 'table'");
    const rows = await Promise.all(tables.map(({ name }) => device.database.query(`SELECT * FROM ${name}`)));
    expect(rows.flat()).toEqual([]);
    expect(device.secrets.size).toBe(0);
  });

  test("closes the connection to OBS", async () => {
    const { obs } = await openVenue({ tab: "Settings" });
    await confirmDeletion();

    await waitFor(() => expect(obs.getClientCount()).toBe(0));
  });

  test("changes nothing when cancelled", async () => {
    const { device } = await openVenue({ tab: "Settings" });
    await press("Delete all data");
    await press("Cancel");

    expect(await device.database.query("SELECT name FROM profiles")).toEqual([{ name: "Main Hall" }]);
  });
});
