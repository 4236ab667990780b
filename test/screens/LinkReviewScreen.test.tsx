import { render, screen } from "@testing-library/react-native";
import App from "../../App";
import { getProfileWithSecrets, listProfiles } from "../../src/features/profiles/storage";
import { listProjectorsWithPasswords } from "../../src/features/projectors/storage";
import { launchApp, openVenue, press, typeText, waitForRemoval } from "../support/app";
import { registerCleanup } from "../support/cleanup";
import { chooseVenueAction, KEYPAD_TITLE, launchWithLockedVenue } from "../support/lock";
import { buildSharedVenue, buildVenueLink } from "../support/sharedVenue";
import { createTestDevice } from "../support/testDevice";

const OBS_LINK = "obsws://127.0.0.1:4456/secret";

async function launchWithLink(link: string) {
  const device = await createTestDevice();
  device.openLink(link);
  registerCleanup(render(<App platform={device.platform} />).unmount);
  return device;
}

async function listVenueNames(device) {
  return (await listProfiles(device.database)).map(({ name }) => name);
}

test.each([
  ["an OBS link", OBS_LINK],
  ["a venue link", buildVenueLink()],
])("%s that starts the app saves nothing and contacts nothing by itself", async (_, link) => {
  const device = await launchWithLink(link);
  await screen.findByLabelText("Name");

  await press("Cancel");

  expect(await screen.findByRole("button", { name: "Add your first venue" })).toBeOnTheScreen();
  expect(device.log.destinations).toEqual([]);
});

test("the review names each address in the link", async () => {
  await launchWithLink(buildVenueLink());

  for (const address of ["127.0.0.1:4455", "127.0.0.3:4316", "127.0.0.4:1259", "127.0.0.6:4352"]) {
    expect(await screen.findByText(address, { exact: false })).toBeOnTheScreen();
  }
});

test("the import stores the passwords and the PIN that it asked for", async () => {
  const device = await launchWithLink(buildVenueLink());

  await typeText("OBS password", "obs");
  await typeText("OpenLP password", "slides");
  await typeText("Password for Right", "beam");
  await typeText("Lock PIN", "1357");
  await typeText("Repeat PIN", "1357");
  await press("Add");
  await waitForRemoval("Review link");

  const [{ id }] = await listProfiles(device.database);
  const projectors = await listProjectorsWithPasswords(device.database, id);
  expect(await getProfileWithSecrets(device.database, id)).toMatchObject({
    password: "obs",
    slidePassword: "slides",
    lockPin: "1357",
  });
  expect(projectors.map(({ password }) => password)).toEqual([null, "beam"]);
});

test("the import asks for no secret that the original lacks", async () => {
  const venue = buildSharedVenue({
    hasPassword: false,
    hasSlidePassword: false,
    hasLockPin: false,
    projectors: [],
  });
  await launchWithLink(buildVenueLink(venue));

  await screen.findByLabelText("Name");

  expect(screen.queryAllByLabelText(/password|PIN/i)).toEqual([]);
});

test("a projector password that is too long stops the import", async () => {
  const device = await launchWithLink(buildVenueLink());

  await typeText("Password for Right", "a".repeat(501));
  await press("Add");

  expect(await screen.findByText("Use 500 characters or fewer.")).toBeOnTheScreen();
  expect(await listVenueNames(device)).toEqual([]);
});

test.each([
  ["This link is damaged", buildVenueLink().slice(0, 200)],
  ["This link is too large", buildVenueLink("a".repeat(300_000))],
  ["This link needs a newer Boothless", "boothless://venue/2/abc"],
])("a refused link says “%s” and adds nothing", async (title, link) => {
  const device = await launchWithLink(link);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(await listVenueNames(device)).toEqual([]);
});

test("pasted text without a link gets an error beside the field", async () => {
  await launchWithLink("boothless://venue/1/cut");
  await press("Paste another link");

  await typeText("Link", "See you on Sunday");
  await press("Next");

  expect(await screen.findByText(/^There is no link in this text/)).toBeOnTheScreen();
});

test("a link imported mid-service leaves the open venue and its connection as they are", async () => {
  const { device, obs } = await openVenue();
  await screen.findByRole("button", { name: "Scene Welcome, program" });

  device.openLink(buildVenueLink(buildSharedVenue({ name: "Main Hall" })));
  await press("Add");
  await press("Scene Sermon");

  expect(await screen.findByRole("button", { name: "Scene Sermon, program" })).toBeOnTheScreen();
  expect(device.log.destinations).toEqual([{ host: "127.0.0.1", port: obs.port }]);
  expect(await listVenueNames(device)).toEqual(["Main Hall", "Main Hall 2"]);
});

test("a link over an editor keeps what was typed there", async () => {
  const device = await createTestDevice();
  await launchApp(device);
  await press("Add your first venue");
  await typeText("Name", "Chapel");

  device.openLink(OBS_LINK);
  await screen.findByText("Filled in from OBS");
  await press("Cancel");
  await waitForRemoval("Review link");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Chapel");
});

test("a link cancels a PIN prompt that would cover its review", async () => {
  const { device } = await launchWithLockedVenue();
  await chooseVenueAction("Duplicate");
  await screen.findByText(KEYPAD_TITLE);

  device.openLink(OBS_LINK);

  expect(await screen.findByText("Filled in from OBS")).toBeOnTheScreen();
});

test.each([
  ["the same link again", OBS_LINK],
  ["the development client's URL", "boothless://expo-development-client/?url=localhost"],
])("%s opens no second sheet", async (_, url) => {
  const device = await launchWithLink(OBS_LINK);
  await screen.findByText("Filled in from OBS");

  device.openLink(url);
  await press("Cancel");

  expect(await screen.findByRole("button", { name: "Add your first venue" })).toBeOnTheScreen();
});
