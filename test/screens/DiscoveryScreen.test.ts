import { screen, waitFor } from "@testing-library/react-native";
import { addVenue, launchApp, press, typeText } from "../support/app";
import { startTestObs } from "../support/testObs";
import { createSubnetDevice } from "../support/testSubnet";

const FIND_OBS = "Find OBS on this Wi-Fi";

async function launchOnSubnet(portsByHost = {}, options = {}) {
  const device = await createSubnetDevice(portsByHost, options);
  await launchApp(device);
  return device;
}

test("nothing is probed until the user asks", async () => {
  const device = await launchOnSubnet();

  await press("Add your first venue");
  await screen.findByLabelText("Host");

  expect(device.subnet.urls).toEqual([]);
});

test("stopping keeps the computers found so far", async () => {
  const obs = await startTestObs({ password: "" });
  const device = await launchOnSubnet({ "127.0.0.1": obs.port }, { isSilent: true });
  await press(FIND_OBS);
  await screen.findByText(/^[1-9]\d* of 253 addresses$/);

  await press("Stop searching");

  expect(await screen.findByText("Search stopped")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "127.0.0.1, No password needed" })).toBeOnTheScreen();
  expect(device.subnet.openSockets.size).toBe(0);
});

test("closing the sheet ends the search", async () => {
  const device = await launchOnSubnet({}, { isSilent: true });
  await press(FIND_OBS);
  await screen.findByText(/of 253 addresses$/);

  await press("Cancel");

  await waitFor(() => expect(device.subnet.openSockets.size).toBe(0));
  expect(device.subnet.urls.length).toBeLessThan(253);
});

test("a search that finds nothing leads on to typing the address", async () => {
  await launchOnSubnet();
  await press(FIND_OBS);
  await screen.findByText("No OBS found");

  await press("Type the address");

  expect(await screen.findByLabelText("Host")).toHaveDisplayValue("");
});

test("a later venue's editor offers the search and keeps what was typed", async () => {
  const obs = await startTestObs();
  const device = await createSubnetDevice({ "127.0.0.20": obs.port });
  await addVenue(device, obs);
  await launchApp(device);
  await press("Add venue");
  await typeText("Name", "Chapel");

  await press(FIND_OBS);
  await press(/^127\.0\.0\.20/);

  await waitFor(() => expect(screen.getByLabelText("Host")).toHaveDisplayValue("127.0.0.20"));
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Chapel");
});

test("without Wi-Fi the search says what to do", async () => {
  const device = await launchOnSubnet();
  device.setWifi(false);

  await press(FIND_OBS);

  expect(await screen.findByText(/^The search needs this phone’s Wi-Fi address/)).toBeOnTheScreen();
});

test("nothing is probed until the local-network permission is granted", async () => {
  const device = await launchOnSubnet();
  device.setLocalNetworkPermission(false);
  await press(FIND_OBS);
  await screen.findByText("Allow access to the local network");
  expect(device.subnet.urls).toEqual([]);

  device.setLocalNetworkPermission(true);
  device.setLifecycle("active");

  expect(await screen.findByText("No OBS found")).toBeOnTheScreen();
});
