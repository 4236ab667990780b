import { act, screen } from "@testing-library/react-native";
import { saveInputVisibility } from "../../src/features/audio/storage";
import { openVenue, press } from "../support/app";
import { addAudioInputs } from "../support/audio";
import { createDeviceSeed, startFullVenue } from "../support/fullVenue";
import { startTestCamera } from "../support/testCamera";
import { startTestObs } from "../support/testObs";
import { getSetCommands, startTestProjector } from "../support/testProjector";
import { OPENLP_PASSWORD } from "../support/testSlides";
import { findRow, findVerdict, openCheck } from "../support/venueCheck";
import { waitUntil } from "../support/waitUntil";

const SILENT_INPUT = { inputName: "Lapel", inputKind: "pulse_input_capture" };

describe("results", () => {
  test("a venue whose devices all work is ready", async () => {
    await openCheck((await startFullVenue()).venueOptions);

    await findVerdict("Ready for the service");

    expect(screen.getByText("6 ready")).toBeOnTheScreen();
    expect(await findRow("Centre, done, Ready · The camera is answering")).toBeOnTheScreen();
    expect(await findRow("Slide computer, done, Ready · OpenLP is answering")).toBeOnTheScreen();
    expect(await findRow("Front, done, Ready · Switched on")).toBeOnTheScreen();
  });

  test("the check sends only queries to every device", async () => {
    const { obs, camera, openLp, projector, venueOptions } = await startFullVenue();
    await openCheck(venueOptions);

    await findVerdict("Ready for the service");

    const obsVerbs = obs.requests.map(({ requestType }) => requestType.slice(0, 3));
    expect(new Set(obsVerbs)).toEqual(new Set(["Get"]));
    expect(camera.messages).toEqual(["81 09 04 00 FF"]);
    expect(new Set(openLp.requests.map(({ method }) => method))).toEqual(new Set(["GET"]));
    expect(projector.commands).toContain("ERST ?");
    expect(getSetCommands(projector)).toEqual([]);
  });

  test("low disk space is a warning with the free size", async () => {
    const { obs, venueOptions } = await startFullVenue();
    obs.outputs.stats.availableDiskSpace = 2048;

    await openCheck(venueOptions);

    expect(await findVerdict("Almost ready")).toBeOnTheScreen();
    expect(await findRow(/^Disk space, needs attention, Only 2.0 GB free/)).toBeOnTheScreen();
  });

  test("groups with problems come first, worst first", async () => {
    const { obs, projector, venueOptions } = await startFullVenue();
    await obs.execute("SetInputMute", { inputName: "Pulpit Mic", inputMuted: true });
    projector.state.errorStatus = "020000";
    await openCheck(venueOptions);

    await findVerdict("Not ready yet");

    const headings = screen.getAllByRole("heading", { name: /^(OBS|Cameras|Slides|Projectors|Audio)$/ });
    expect(headings.map(({ props }) => props.children)).toEqual([
      "Projectors",
      "Audio",
      "OBS",
      "Cameras",
      "Slides",
    ]);
  });

  test("a hidden audio input has no row", async () => {
    await openCheck({
      obs: await addAudioInputs(await startTestObs()),
      seed: (database, profileId) => saveInputVisibility(database, profileId, "Desktop Audio", false),
    });

    await findVerdict("Ready for the service");

    expect(screen.queryByText("Desktop Audio")).toBeNull();
  });

  test("the other devices are tested while OBS is unreachable", async () => {
    const { obs, venueOptions } = await startFullVenue();
    await obs.stop();

    await openCheck(venueOptions);

    expect(await screen.findByText("1 to fix · 3 ready · 2 not tested")).toBeOnTheScreen();
    expect(await findRow(/^Connection, failed, Host unreachable/)).toBeOnTheScreen();
  });

  test("an OBS that is connected but does not answer fails the check", async () => {
    const { obs, venueOptions } = await startFullVenue();
    obs.faults.ignoredRequestTypes.add("GetStats");

    await openCheck(venueOptions);

    expect(await findRow(/^Connection, failed, Connected, but OBS is not answering/)).toBeOnTheScreen();
  });

  test("a camera that does not answer gets advice with its address", async () => {
    const { camera, venueOptions } = await startFullVenue();
    camera.quirks.replyStyle = "silent";

    await openCheck(venueOptions);

    expect(await findRow(/^Centre, failed, No answer from 127.0.0.1. Check the/)).toBeOnTheScreen();
  });

  test("a missing OpenLP login is named", async () => {
    const { openLp, venueOptions } = await startFullVenue();
    openLp.setPassword(OPENLP_PASSWORD);

    await openCheck(venueOptions);

    expect(await findRow(/^Slide computer, failed, OpenLP asks for a login/)).toBeOnTheScreen();
  });

  test.each([
    [{ errorStatus: "020000" }, /^Front, failed, Lamp fault. Tell your technical lead/],
    [{ errorStatus: "000010" }, /^Front, needs attention, Filter warning/],
    [{ power: "off" }, /^Front, needs attention, In standby. Power it on/],
    [{ mute: "31" }, /^Front, needs attention, On, but muted/],
  ])("a projector in the state %j gets its advice", async (state, expectedLabel) => {
    const { projector, venueOptions } = await startFullVenue();
    Object.assign(projector.state, state);

    await openCheck(venueOptions);

    expect(await findRow(expectedLabel)).toBeOnTheScreen();
  });

  test("a wrong projector password is named", async () => {
    const { projector, venueOptions } = await startFullVenue();
    projector.authentication.password = "changed";

    await openCheck(venueOptions);

    expect(await findRow(/^Front, failed, Projector password wrong/)).toBeOnTheScreen();
  });

  test("a venue with 64 inputs, 8 cameras and 8 projectors, all silent, gets a verdict", async () => {
    const inputs = Array.from({ length: 64 }, (_, index) => ({ ...SILENT_INPUT, inputName: `Mic ${index}` }));
    const startEight = (startDevice) => Promise.all(Array.from({ length: 8 }, startDevice));
    const cameras = await startEight(() => startTestCamera({ replyStyle: "silent" }));
    const projectors = await startEight(() => startTestProjector({ deviations: { isSilent: true } }));
    const seed = createDeviceSeed(
      cameras.map(({ port }) => port),
      projectors.map(({ port }) => port),
    );

    await openCheck({ obs: await startTestObs({ inputs }), seed });

    expect(await screen.findByText("16 to fix · 64 to look at · 2 ready")).toBeOnTheScreen();
  });
});

describe("Check again", () => {
  test("shows a problem that was fixed as ready", async () => {
    const { projector, venueOptions } = await startFullVenue();
    projector.state.power = "off";
    await openCheck(venueOptions);
    await findVerdict("Almost ready");

    projector.state.power = "on";
    await press("Check again");

    expect(await findVerdict("Ready for the service")).toBeOnTheScreen();
  });

  test("reconnects to an OBS that was unreachable", async () => {
    const { obs, venueOptions } = await startFullVenue();
    obs.faults.isSilent = true;
    await openCheck(venueOptions);
    await findVerdict("Not ready yet");

    obs.faults.isSilent = false;
    await press("Check again");

    expect(await findVerdict("Ready for the service")).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  test("a check from the venue list closes its connections and returns to the list", async () => {
    const { obs, projector, venueOptions } = await startFullVenue();
    await openCheck(venueOptions);
    await findVerdict("Ready for the service");

    await press("Done");

    await waitUntil(() => expect([obs.getClientCount(), projector.connections.open.size]).toEqual([0, 0]));
    expect(await screen.findByRole("button", { name: /^Main Hall/ })).toBeOnTheScreen();
    expect(screen.queryByRole("tab")).toBeNull();
  });

  test("Open venue enters the venue on the check's connection", async () => {
    const obs = await startTestObs();
    const { device } = await openCheck({ obs });
    await findRow(/^Connection, done/);

    await press("Open venue");

    expect(await screen.findByRole("button", { name: "Scene Wide", disabled: false })).toBeOnTheScreen();
    expect(device.log.destinations).toHaveLength(1);
  });

  test("a check from Output stops metering and keeps the connection", async () => {
    const { obs } = await openVenue({ obs: await startTestObs({ inputs: [SILENT_INPUT] }), tab: "Output" });
    await press("Pre-service check");
    await waitUntil(() => expect(obs.hasMeterSubscriber()).toBe(true));

    await press("Done");

    await waitUntil(() => expect(obs.hasMeterSubscriber()).toBe(false));
    expect(obs.getClientCount()).toBe(1);
  });

  test("returning from the background runs the check again", async () => {
    const { projector, venueOptions } = await startFullVenue();
    const { device } = await openCheck(venueOptions);
    await findVerdict("Ready for the service");

    act(() => device.setLifecycle("background"));
    projector.state.power = "off";
    act(() => device.setLifecycle("active"));

    expect(await findVerdict("Almost ready")).toBeOnTheScreen();
  });
});
