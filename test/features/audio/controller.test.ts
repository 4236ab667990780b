import { expect, it, vi } from "vitest";
import { createAudioController } from "../../../src/features/audio/controller";
import { selectIsMuted, selectVisibleInputNames, selectVolumeDb } from "../../../src/features/audio/state";
import { ObsTimeoutError } from "../../../src/protocols/obs/errors";
import { createScriptedConnection } from "../../support/scriptedObs";
import { createTestDevice } from "../../support/testDevice";

async function startAudio() {
  const { database } = await createTestDevice();
  const { obs, socket, deviceStatus } = createScriptedConnection();
  const audio = createAudioController({ obs, profileId: "venue", services: { database } });
  await socket.accept();
  return { audio, socket, deviceStatus };
}

function answerList(socket, inputNames) {
  const inputs = inputNames.map((inputName) => ({ inputName }));
  return socket.respond(socket.findRequests("GetInputList").at(-1), { inputs });
}

function answerProbe(socket, inputNames) {
  const responses = inputNames.flatMap(() => [{ inputMuted: false }, { inputVolumeDb: 0 }, { filters: [] }]);
  return socket.respondToBatch(socket.findRequests("GetSourceFilterList").at(-1), responses);
}

function answerControlRead(socket, { inputMuted = false, inputVolumeDb = 0 }) {
  return socket.respondToBatch(socket.findRequests("GetInputVolume").at(-1), [
    { inputMuted },
    { inputVolumeDb },
  ]);
}

async function loadAudio(inputNames = ["Mic"]) {
  const context = await startAudio();
  await answerList(context.socket, inputNames);
  await answerProbe(context.socket, inputNames);
  return context;
}

it.each([4, 64])("has all of %d inputs after three round trips, Identify included", async (inputCount) => {
  const inputNames = Array.from({ length: inputCount }, (_, index) => `Mic ${index + 1}`);

  const { audio, socket } = await loadAudio(inputNames);

  expect(socket.sent).toHaveLength(3);
  expect(selectVisibleInputNames(audio.store.getState())).toEqual(inputNames);
});

it("keeps one volume write in flight and then sends only the latest value", async () => {
  const { audio, socket } = await loadAudio();

  for (const volumeDb of [-1, -2, -3]) audio.setVolume("Mic", volumeDb).catch(() => {});
  expect(socket.findRequests("SetInputVolume")).toHaveLength(1);
  await socket.respond(socket.findRequests("SetInputVolume")[0]);

  expect(socket.findRequests("SetInputVolume").map(({ requestData }) => requestData.inputVolumeDb)).toEqual([
    -1, -3,
  ]);
});

it("ends on OBS's volume when events arrive out of order", async () => {
  const { audio, socket } = await loadAudio();

  await socket.emit("InputVolumeChanged", { inputName: "Mic", inputVolumeDb: -9 });
  await socket.emit("InputVolumeChanged", { inputName: "Mic", inputVolumeDb: -8 });
  await answerControlRead(socket, { inputVolumeDb: -9 });

  expect(selectVolumeDb(audio.store.getState(), "Mic")).toBe(-9);
});

it("does not lose a mute that happens while the list loads", async () => {
  const { audio, socket } = await startAudio();
  await answerList(socket, ["Mic"]);

  await socket.emit("InputMuteStateChanged", { inputName: "Mic", inputMuted: true });
  await answerProbe(socket, ["Mic"]);
  await answerControlRead(socket, { inputMuted: true });

  expect(selectIsMuted(audio.store.getState(), "Mic")).toBe(true);
});

it("shows a mute at once and reverts it when OBS does not answer", async () => {
  const { audio, socket } = await loadAudio();

  const result = audio.setMuted("Mic", true).catch((error) => error);
  expect(selectIsMuted(audio.store.getState(), "Mic")).toBe(true);
  await vi.advanceTimersByTimeAsync(2500);
  // Other traffic keeps the connection alive.
  await socket.emit("InputVolumeMeters", { inputs: [] });
  await vi.advanceTimersByTimeAsync(2500);

  expect(await result).toBeInstanceOf(ObsTimeoutError);
  expect(selectIsMuted(audio.store.getState(), "Mic")).toBe(false);
});

it.each([-100.1, 26.1, NaN])("rejects a volume of %d dB without sending it", async (volumeDb) => {
  const { audio, socket } = await loadAudio();

  await expect(audio.setVolume("Mic", volumeDb)).rejects.toThrow(RangeError);

  expect(socket.findRequests("SetInputVolume")).toEqual([]);
});

it("leaves out a removed input that OBS still lists", async () => {
  const { audio, socket } = await loadAudio();

  await socket.emit("InputRemoved", { inputName: "Mic" });
  await socket.emit("InputCreated", { inputName: "Room" });
  await answerList(socket, ["Mic", "Room"]);
  await answerProbe(socket, ["Mic", "Room"]);

  expect(selectVisibleInputNames(audio.store.getState())).toEqual(["Room"]);
});

it("sends nothing while a quitting OBS removes its filters and inputs", async () => {
  const { socket } = await loadAudio();

  await socket.emit("SourceFilterRemoved", { sourceName: "Mic", filterName: "Gain" });
  await socket.emit("InputRemoved", { inputName: "Mic" });
  await vi.advanceTimersByTimeAsync(500);

  expect(socket.sent).toHaveLength(3);
});

it("sends nothing for an event that arrives in the background", async () => {
  const { socket, deviceStatus } = await loadAudio();
  deviceStatus.setState({ lifecycle: "background" });

  await socket.emit("InputMuteStateChanged", { inputName: "Mic", inputMuted: true });
  await socket.emit("InputCreated", { inputName: "Room" });

  expect(socket.sent).toHaveLength(3);
});
