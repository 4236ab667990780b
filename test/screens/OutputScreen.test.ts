import { screen } from "@testing-library/react-native";
import { openVenue, press, waitForRemoval } from "../support/app";
import { findOutputCard, findProgramBar } from "../support/outputScreen";
import { startOutputAtComputer } from "../support/streamingObs";
import { getRequests, startTestObs } from "../support/testObs";
import { waitUntil } from "../support/waitUntil";

/** The stream's timer stands at 00:42:17. */
async function openDuringStream(tab) {
  const obs = await startTestObs();
  await startOutputAtComputer(obs, "Stream");
  obs.outputs.stream.clock.setRunning(false);
  obs.outputs.stream.clock.setDurationMs(2_537_000);
  return openVenue({ obs, tab });
}

describe("Output tab", () => {
  test("cancelling the dialog sends nothing", async () => {
    const { obs } = await openVenue({ tab: "Output" });

    await press("Start stream");
    await press("Cancel");

    await waitForRemoval("Start the stream?");
    expect(getRequests(obs, "StartStream")).toEqual([]);
  });

  test("the dialog closes when the stream is started at the computer", async () => {
    const { obs } = await openVenue({ tab: "Output" });
    await press("Start stream");
    await screen.findByText("Start the stream?");

    await obs.execute("StartStream");

    await waitForRemoval("Start the stream?");
    expect(getRequests(obs, "StartStream")).toEqual([]);
  });

  test("the Record card shows the skipped frames of GetStats", async () => {
    const { obs } = await openVenue({ tab: "Output" });
    await startOutputAtComputer(obs, "Record");

    obs.outputs.stats.outputSkippedFrames = 7;

    expect(await (await findOutputCard("record")).findByText(/^7 \/ \d+$/)).toBeOnTheScreen();
  });

  test("disk space, CPU and FPS are shown while idle", async () => {
    await openVenue({ tab: "Output" });

    expect(await screen.findByText("412 GB free")).toBeOnTheScreen();
    expect(screen.getByLabelText("CPU, 12%")).toBeOnTheScreen();
    expect(screen.getByLabelText("FPS, 30.0")).toBeOnTheScreen();
  });

  test("without a connection a stream does not look live and cannot be stopped", async () => {
    const { device } = await openDuringStream("Output");
    const card = await findOutputCard("stream");

    device.setWifi(false);

    expect(await card.findByText("UNKNOWN")).toBeOnTheScreen();
    expect(card.getByRole("button", { name: "Stop stream" })).toBeDisabled();
  });

  test("dismissing an ended stream clears the program bar's warning", async () => {
    const { obs } = await openDuringStream("Output");
    const bar = await findProgramBar();
    await bar.findByText("00:42:17");
    obs.outputs.stream.setServerReachable(false, 0);
    await bar.findByText("Stream ended");

    await press("Dismiss the stream notice");

    expect(await bar.findByText("On program")).toBeOnTheScreen();
  });
});

describe("program bar", () => {
  test("the timers lead to Output", async () => {
    await openDuringStream("Control");

    await press("LIVE 00:42:17");

    expect(await screen.findByRole("tab", { name: "Output", selected: true })).toBeOnTheScreen();
  });

  test("the scene leads to Control", async () => {
    await openVenue({ tab: "Output" });

    await press("On program: Welcome");

    expect(await screen.findByRole("tab", { name: "Control", selected: true })).toBeOnTheScreen();
  });

  test("a warning leads to Output", async () => {
    const { obs } = await openVenue();
    obs.outputs.stats.availableDiskSpace = 900;

    await press("Disk nearly full: Welcome");

    expect(await screen.findByText("900 MB free")).toBeOnTheScreen();
  });

  test("away from Control, the program picture is requested 160 px wide", async () => {
    const { obs } = await openVenue({ tab: "Output" });

    await obs.execute("SetCurrentProgramScene", { sceneName: "Sermon" });

    await waitUntil(() =>
      expect(getRequests(obs, "GetSourceScreenshot").at(-1)).toMatchObject({
        sourceName: "Sermon",
        imageWidth: 160,
      }),
    );
  });

  test("a hidden tab's timer does not tick", async () => {
    const { obs } = await openDuringStream("Output");
    await press("Control", "tab");

    obs.outputs.stream.clock.setDurationMs(2_538_000);

    await screen.findByText("00:42:18");
    expect(screen.getAllByText("00:42:18", { includeHiddenElements: true })).toHaveLength(1);
  });
});
