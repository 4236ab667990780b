import { fireEvent, screen } from "@testing-library/react-native";
import { getProfileWithSecrets, listProfiles, saveProfile } from "../../src/features/profiles/storage";
import { launchApp, longPress, press, typeText, waitForRemoval } from "../support/app";
import { buildProfile } from "../support/builders";
import { createTestDevice } from "../support/testDevice";

async function launchWithVenue() {
  const device = await createTestDevice();
  const profileId = await saveProfile(device.database, buildProfile({ password: "secret" }));
  await launchApp(device);
  return { device, profileId };
}

describe("venue menu", () => {
  test("Edit saves the change and shows it in the list", async () => {
    await launchWithVenue();
    await longPress(/^Main Hall/);
    await press("Edit");
    await typeText("Port", "4456");
    await press("Save");

    expect(await screen.findByRole("button", { name: /^Main Hall, 127.0.0.1:4456/ })).toBeOnTheScreen();
  });

  test("Duplicate adds a numbered copy", async () => {
    await launchWithVenue();
    await press("More for Main Hall");
    await press("Duplicate");

    expect(await screen.findByRole("button", { name: /^Main Hall 2,/ })).toBeOnTheScreen();
  });

  test("Delete removes the venue and its secrets once confirmed", async () => {
    const { device } = await launchWithVenue();
    await longPress(/^Main Hall/);
    await press("Delete");
    await screen.findByText("Delete Main Hall?");
    await press("Delete");

    expect(await screen.findByRole("button", { name: "Add your first venue" })).toBeOnTheScreen();
    expect(device.secrets.size).toBe(0);
  });

  test("a cancelled Delete keeps the venue", async () => {
    const { device } = await launchWithVenue();
    await longPress(/^Main Hall/);
    await press("Delete");
    await screen.findByText("Delete Main Hall?");
    await press("Cancel");

    expect(await listProfiles(device.database)).toHaveLength(1);
  });
});

describe("venue editor", () => {
  test("shows each error beside its field and keeps what was typed", async () => {
    await launchWithVenue();
    await press("Add venue");
    await typeText("Name", " main  HALL");
    await typeText("Host", "999.1.1.1");
    await typeText("Port", "0");
    await press("Save");

    expect(await screen.findByText("That name is already in use.")).toBeOnTheScreen();
    expect(
      screen.getByText("An IP address is four numbers from 0 to 255, like 192.168.1.20."),
    ).toBeOnTheScreen();
    expect(screen.getByText("The port is a number from 1 to 65535.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Host")).toHaveDisplayValue("999.1.1.1");
  });

  test("spreads a pasted obsws link over the host, port and password fields", async () => {
    await launchWithVenue();
    await press("Add venue");
    await typeText("Host", "obsws://Stream-PC.local:4460/a%20b");
    fireEvent(screen.getByLabelText("Host"), "blur");

    expect(screen.getByLabelText("Host")).toHaveDisplayValue("stream-pc.local");
    expect(screen.getByLabelText("Port")).toHaveDisplayValue("4460");
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("a b");
  });

  test("asks before discarding typed text", async () => {
    await launchWithVenue();
    await press("Add venue");
    await typeText("Name", "Chapel");
    await press("Cancel");
    await press("Keep editing");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Chapel");

    await press("Cancel");
    await press("Discard");
    await waitForRemoval("New venue");
  });

  test("a failed save shows a toast, keeps the fields and changes nothing", async () => {
    const { device, profileId } = await launchWithVenue();
    await longPress(/^Main Hall/);
    await press("Edit");
    await typeText("Name", "Chapel");
    device.platform.secrets.set = () => Promise.reject(new Error("Keychain unavailable"));
    await press("Save");

    expect(await screen.findByText("Could not save. Nothing was changed.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Chapel");
    expect(await getProfileWithSecrets(device.database, profileId)).toMatchObject({
      name: "Main Hall",
      password: "secret",
    });
  });
});
