import { screen } from "@testing-library/react-native";
import { openVenue, press } from "../support/app";
import { findOutputCard, findProgramBar } from "../support/outputScreen";
import { startOutputAtComputer } from "../support/streamingObs";

const RUNNING_TIMECODE = /^00:00:(?!00)\d\d$/;
const RETRIES_TIMEOUT_MS = 30_000;

/** Stream and record flows that run against both the stand-in and real OBS. */
export function defineObsOutputChecks(startObs) {
  async function openLiveStream() {
    const obs = await startObs();
    await obs.streamServer.start();
    await startOutputAtComputer(obs, "Stream");
    await openVenue({ obs, tab: "Output" });
    return { obs, card: await findOutputCard("stream") };
  }

  async function openRecording(options = {}) {
    const { obs } = await openVenue({ obs: await startObs(options), tab: "Output" });
    const card = await findOutputCard("record");
    await press("Start recording");
    await press("Record now");
    await card.findByText(RUNNING_TIMECODE);
    return { obs, card };
  }

  test("a confirmed start goes live, with a running timer and a bitrate", async () => {
    const obs = await startObs();
    await obs.streamServer.start();
    await openVenue({ obs, tab: "Output" });

    await press("Start stream");
    await press("Go live");

    const card = await findOutputCard("stream");
    expect(await card.findByText(RUNNING_TIMECODE)).toBeOnTheScreen();
    expect(await card.findByText(/^\d+\.\d Mb\/s$/)).toBeOnTheScreen();
    expect(card.getByText("LIVE")).toBeOnTheScreen();
  });

  test("a stream that was live before the app opened stops without an alarm", async () => {
    const { obs, card } = await openLiveStream();

    await press("Stop stream");
    await press("End stream");

    expect(await card.findByText("OFF")).toBeOnTheScreen();
    expect(card.queryByRole("alert")).toBeNull();
    expect(await obs.execute("GetStreamStatus")).toMatchObject({ outputActive: false });
  });

  test("a start that the server refuses says that the stream could not start", async () => {
    await openVenue({ obs: await startObs(), tab: "Output" });

    await press("Start stream");
    await press("Go live");

    expect(await screen.findByText("The stream could not start")).toBeOnTheScreen();
  });

  test("a server that dies shows reconnecting, then that the stream ended", async () => {
    const { obs, card } = await openLiveStream();

    await obs.streamServer.kill();

    await card.findByText("RECONNECTING");
    await card.findByText("The stream ended unexpectedly", {}, { timeout: RETRIES_TIMEOUT_MS });
    expect((await findProgramBar()).getByText("Stream ended")).toBeOnTheScreen();
  });

  test("a recording pauses and resumes", async () => {
    const { obs, card } = await openRecording();

    await press("Pause");
    await card.findByText("PAUSED");
    expect(await obs.execute("GetRecordStatus")).toMatchObject({ outputPaused: true });
    await press("Resume");

    expect(await card.findByText("RECORDING")).toBeOnTheScreen();
  });

  test("a confirmed stop ends the recording", async () => {
    const { obs, card } = await openRecording();

    await press("Stop recording");
    await press("Stop and save");

    expect(await card.findByText("OFF")).toBeOnTheScreen();
    expect(await obs.execute("GetRecordStatus")).toMatchObject({ outputActive: false });
  });

  test("a pause that OBS ignores is reported", async () => {
    const { card } = await openRecording({ isPausable: false });

    await press("Pause");

    expect(await screen.findByText(/^OBS did not pause/)).toBeOnTheScreen();
    expect(card.getByText("RECORDING")).toBeOnTheScreen();
  });
}
