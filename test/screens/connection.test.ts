import { screen } from "@testing-library/react-native";
import { addVenue, launchApp, openVenue, press, typeText, waitForRemoval } from "../support/app";
import { createTestDevice } from "../support/testDevice";
import { OBS_PASSWORD, startTestObs } from "../support/testObs";
import { waitUntil } from "../support/waitUntil";

async function tapVenue(obs, { profile = {}, prepareDevice = (device) => {} } = {}) {
  const device = await createTestDevice();
  await addVenue(device, obs, profile);
  prepareDevice(device);
  await launchApp(device);
  await press(/^Main Hall/);
  return device;
}

describe("connection overlay", () => {
  test("Retry connects once OBS has started", async () => {
    const stoppedObs = await startTestObs();
    await stoppedObs.stop();
    await tapVenue(stoppedObs);
    await screen.findByText("Host unreachable – check same Wi-Fi");

    await startTestObs({ port: stoppedObs.port });
    await press("Retry");

    expect(await screen.findByRole("button", { name: "Scene Welcome, program" })).toBeOnTheScreen();
  });

  test("Edit profile lets the user correct a wrong password", async () => {
    await tapVenue(await startTestObs(), { profile: { password: "incorrect" } });
    await press("Edit profile");
    await typeText("Password", OBS_PASSWORD);
    await press("Save");
    await press(/^Main Hall/);

    expect(await screen.findByRole("button", { name: "Scene Welcome, program" })).toBeOnTheScreen();
  });

  test("Cancel closes the socket", async () => {
    const obs = await startTestObs();
    obs.faults.isSilent = true;
    await tapVenue(obs);
    await screen.findByLabelText("Greeting OBS, in progress");

    await press("Cancel");

    await waitUntil(() => expect(obs.getClientCount()).toBe(0));
  });

  test("Continue without OBS opens the venue with a Retry", async () => {
    await tapVenue(await startTestObs(), { profile: { password: "incorrect" } });
    await screen.findByText("Wrong password");

    await press("Continue without OBS");

    expect(await screen.findByRole("tab", { name: "Control" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  test("the Wi-Fi banner does not block an attempt", async () => {
    const obs = await startTestObs();
    const device = await tapVenue(obs, { prepareDevice: (phone) => phone.setWifi(false) });

    await screen.findByText("Host unreachable – check same Wi-Fi");

    expect(device.log.destinations).toEqual([{ host: "127.0.0.1", port: obs.port }]);
  });
});

describe("local-network permission", () => {
  const denyPermission = (device) => device.setLocalNetworkPermission(false);

  test("a denial shows the explanation and contacts nothing", async () => {
    const device = await tapVenue(await startTestObs(), { prepareDevice: denyPermission });

    expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
    expect(device.log.destinations).toEqual([]);
  });

  test("the explanation closes when the user returns with the permission granted", async () => {
    const device = await tapVenue(await startTestObs(), { prepareDevice: denyPermission });
    await press("Open Settings");

    device.setLifecycle("background");
    device.setLocalNetworkPermission(true);
    device.setLifecycle("active");

    await waitForRemoval("Allow access to the local network");
    expect(screen.getByRole("button", { name: /^Main Hall/ })).toBeOnTheScreen();
  });
});

describe("leaving a venue", () => {
  test("records when it was connected", async () => {
    await openVenue();

    await press("Venues");

    expect(await screen.findByRole("button", { name: /Connected today at/ })).toBeOnTheScreen();
  });

  test("leaves no socket or scene of it in the next venue", async () => {
    const device = await createTestDevice();
    await addVenue(device, await startTestObs({ sceneNames: ["Youth"] }), { name: "Youth Room" });
    const { obs } = await openVenue({ device });
    await screen.findByRole("button", { name: "Scene Sermon" });

    await press("Venues");
    await press(/^Youth Room/);

    await screen.findByRole("button", { name: "Scene Youth, program" });
    expect(screen.queryByRole("button", { name: "Scene Sermon" })).toBeNull();
    await waitUntil(() => expect(obs.getClientCount()).toBe(0));
  });
});
