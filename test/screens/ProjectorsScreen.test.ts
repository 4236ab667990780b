import { screen, waitFor } from "@testing-library/react-native";
import { addVenue, launchApp, openVenue, press, typeText } from "../support/app";
import { createTestDevice } from "../support/testDevice";
import { startTestObs } from "../support/testObs";
import { createProjectorSeed, getSetCommands, startTestProjector } from "../support/testProjector";

function openProjectors(projectors, password = null) {
  return openVenue({ tab: "Projectors", seed: createProjectorSeed(projectors, password) });
}

describe("power", () => {
  test("Power Off is sent only once confirmed", async () => {
    const projector = await startTestProjector();
    await openProjectors({ Front: projector });
    await press("Power Off, Front");
    await screen.findByText("Power off Front?");
    expect(getSetCommands(projector)).toEqual([]);

    await press("Power Off");

    expect(await screen.findByText("Cooling down")).toBeOnTheScreen();
  });

  test("Power Off during warming is refused with a message", async () => {
    const projector = await startTestProjector({ power: "warming" });
    await openProjectors({ Front: projector });
    await press("Power Off, Front");

    expect(await screen.findByText("Front is warming up. Try again when it is on.")).toBeOnTheScreen();
    expect(getSetCommands(projector)).toEqual([]);
  });

  test("All On switches the reachable projector and names the other", async () => {
    const [absent, front] = [await startTestProjector(), await startTestProjector({ power: "off" })];
    await absent.stop();
    await openProjectors({ Rear: absent, Front: front });
    await press("All On");

    expect(await screen.findByText("Rear is not responding")).toBeOnTheScreen();
    expect(await screen.findByText("Warming up")).toBeOnTheScreen();
  });

  test("All Off switches every projector after one confirmation", async () => {
    await openProjectors({ Front: await startTestProjector(), Rear: await startTestProjector() });
    await press("All Off");
    await press("Power Off");

    await waitFor(() => expect(screen.getAllByText("Cooling down")).toHaveLength(2));
  });
});

describe("states", () => {
  test("a fault warning is shown on the card", async () => {
    await openProjectors({ Front: await startTestProjector({ errorStatus: "000010" }) });
    expect(await screen.findByText("Filter warning")).toBeOnTheScreen();
  });

  test("an unsupported Mute shows a toast and reverts the button", async () => {
    await openProjectors({
      Front: await startTestProjector({ deviations: { responses: { "AVMT 31": "ERR2" } } }),
    });
    await press("Mute, Front");

    expect(await screen.findByText("Front does not support that.")).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "Mute, Front" })).toBeEnabled();
  });

  test("projectors work without OBS", async () => {
    const [obs, device, projector] = [
      await startTestObs(),
      await createTestDevice(),
      await startTestProjector(),
    ];
    await createProjectorSeed({ Front: projector })(device.database, await addVenue(device, obs));
    await obs.stop();
    await launchApp(device);
    await press(/^Main Hall/);
    await press(/^Continue without OBS/);
    await press("Projectors", "tab");
    await press("Mute, Front");

    expect(await screen.findByText(/^Muted/)).toBeOnTheScreen();
  });

  test("no projector is contacted before the tab opens", async () => {
    const projector = await startTestProjector();
    await openVenue({ seed: createProjectorSeed({ Front: projector }) });
    await screen.findByRole("button", { name: /^Sermon/ });

    expect(projector.connections.totalCount).toBe(0);
  });
});

describe("editor", () => {
  test("a new projector appears with its status", async () => {
    const projector = await startTestProjector({ power: "off", lampHours: [] });
    await openProjectors({});
    await press("Add your first projector");
    await typeText("Name", "Front");
    await typeText("IP address", `127.0.0.1:${projector.port}`);
    await press("Save");

    expect(await screen.findByRole("heading", { name: "Front, Off, In standby" })).toBeOnTheScreen();
  });

  test("correcting a rejected password resumes polling", async () => {
    await openProjectors({ Front: await startTestProjector({ password: "secret" }) }, "incorrect");
    await screen.findByText("Projector password wrong");
    await press("Edit, Front");
    await typeText("Password", "secret");
    await press("Save");

    expect(await screen.findByText(/^Picture showing/)).toBeOnTheScreen();
  });

  test("Delete removes the projector and its password once confirmed", async () => {
    const { device } = await openProjectors({ Front: await startTestProjector() }, "pjlink-secret");
    await press("Manage projectors");
    await press(/^Front, 127.0.0.1:\d+ · Password saved/);
    await press("Delete projector");
    await press("Delete");

    expect(await screen.findByRole("button", { name: "Add your first projector" })).toBeOnTheScreen();
    expect([...device.secrets.values()]).not.toContain("pjlink-secret");
  });
});
