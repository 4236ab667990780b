import { addAudioInputs, createAudioInput } from "../support/audio";
import { findRow, findVerdict, openCheck } from "../support/venueCheck";

/** The OBS rows of the pre-service check, which run against both the stand-in and real OBS. */
export function defineObsVenueChecks(startObs) {
  async function startObsWithMicrophone() {
    return addAudioInputs(await startObs(), ["Pulpit Mic"]);
  }

  test("the check reports the connection, the disk space and an audible input", async () => {
    await openCheck({ obs: await startObsWithMicrophone() });

    expect(await findRow("Connection, done, Ready · OBS is answering")).toBeOnTheScreen();
    expect(await findRow(/^Disk space, .*\d [MG]B free/)).toBeOnTheScreen();
    expect(await findRow("Pulpit Mic, done, Ready · Sound is coming through")).toBeOnTheScreen();
  });

  test("a muted input with signal is reported as muted, not as silent", async () => {
    const obs = await startObsWithMicrophone();
    await obs.execute("SetInputMute", { inputName: "Pulpit Mic", inputMuted: true });

    await openCheck({ obs });

    expect(await findRow(/^Pulpit Mic, needs attention, Muted, but sound arrives/)).toBeOnTheScreen();
  });

  test("an input with signal and a lowered fader names the fader", async () => {
    const obs = await startObsWithMicrophone();
    await obs.execute("SetInputVolume", { inputName: "Pulpit Mic", inputVolumeDb: -80 });

    await openCheck({ obs });

    expect(await findRow(/^Pulpit Mic, needs attention, Sound arrives, but its fader/)).toBeOnTheScreen();
  });

  test("an input without signal is reported as silent", async () => {
    const obs = await startObs();
    await obs.execute("CreateInput", {
      sceneName: "Welcome",
      inputName: "Lapel",
      inputKind: "ffmpeg_source",
    });

    await openCheck({ obs });

    expect(await findRow(/^Lapel, needs attention, No sound heard/)).toBeOnTheScreen();
  });

  test("an input outside the program scene is reported as not tested", async () => {
    const obs = await startObs();
    await createAudioInput(obs, "Playback", "Sermon");

    await openCheck({ obs });

    expect(await findRow(/^Playback, waiting, Not tested: it is not in the program scene/)).toBeOnTheScreen();
  });

  test("the check names a wrong OBS password", async () => {
    await openCheck({ obs: await startObs(), profile: { password: "wrong" } });

    expect(await findVerdict("Not ready yet")).toBeOnTheScreen();
    expect(await findRow(/^Connection, failed, Wrong password/)).toBeOnTheScreen();
  });
}
