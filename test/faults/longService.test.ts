import { expect, it, vi } from "vitest";
import { writeCamera } from "../../src/features/cameras/storage";
import { saveProjector } from "../../src/features/projectors/storage";
import { ignoreFailure } from "../../src/shared/async";
import { buildCue } from "../support/cues";
import { buildCamera } from "../support/testCamera";
import { buildProjector } from "../support/testProjector";
import { createMemoryDevices } from "./support/memoryDevices";
import { trackMemoryUsage } from "./support/memoryUsage";
import { advanceTime, openPhone, startComputer } from "./support/memoryVenue";
import { expectPhoneToMatchObs, getPhoneView, TAB_SUBSCRIPTIONS } from "./support/views";

const CYCLE_MS = 5 * 60_000;
const CYCLE_COUNT = Number(process.env.FAULT_SERVICE_HOURS ?? 3) * 12;
/** The stream's history fills, and the engine compiles the hot functions. */
const WARM_UP_CYCLE_COUNT = 6;
/** Compiled code varies by up to 1 MB, whatever the length of the service. */
const MAX_HEAP_GROWTH_BYTES = 2_000_000;
const TEST_TIMEOUT_MS = CYCLE_COUNT * 5000;

async function startService() {
  const devices = await createMemoryDevices();
  const computer = await startComputer();
  async function seed(database, profileId) {
    await database.transact((transaction) => writeCamera(transaction, profileId, buildCamera(), "Centre"));
    await saveProjector(database, profileId, buildProjector(), "Front");
  }
  const profile = { slideHost: "127.0.0.1", slidePort: 1025 };
  const phone = await openPhone(computer, { sockets: devices.sockets, profile, seed });
  await computer.obs.execute("StartStream");
  await computer.obs.execute("StartRecord");
  return { devices, computer, phone, session: phone.session };
}

/** Keeps `subscriptions` for `durationMs`, and rejects when the command that runs meanwhile fails. */
async function visitTab(subscriptions, durationMs: number, runCommand: () => Promise<unknown>) {
  await advanceTime(1000);
  await Promise.all([runCommand(), advanceTime(durationMs)]);
  subscriptions.forEach((unsubscribe) => unsubscribe());
}

function watchThumbnails(session) {
  return getPhoneView(session).sceneNames.map((sourceName) =>
    session.pictures.watch({ sourceName, width: 256, intervalMs: 8000, isBackground: true }),
  );
}

async function visitEveryTab(session) {
  const { scenes, audio, obsTools, cameras, slides, projectors, cues } = session;
  const { sceneNames, inputs } = getPhoneView(session);
  const [clip, pulpit] = inputs;
  const steps = [
    { type: "scene", sceneName: sceneNames[0] },
    { type: "camera", cameraId: "Centre", shotKind: "preset", slot: 1 },
    { type: "wait", durationMs: 2000 },
    { type: "mute", inputName: pulpit.name, isMuted: false },
  ];
  await visitTab([...TAB_SUBSCRIPTIONS.control(session), ...watchThumbnails(session)], 60_000, async () => {
    await scenes.selectScene(sceneNames[1]);
    await cues.runCue({ id: "cue", ...buildCue({ steps }) });
  });
  await visitTab(TAB_SUBSCRIPTIONS.audio(session), 20_000, async () => {
    await audio.setMuted(pulpit.name, true);
    await audio.setVolume(pulpit.name, -9);
    await audio.setFilterEnabled(pulpit.name, "Gate", true);
  });
  await visitTab(
    [...TAB_SUBSCRIPTIONS.tools(session), obsTools.createSceneSources(sceneNames[0]).watch()],
    10_000,
    () => obsTools.media.triggerAction(clip.name, "restart"),
  );
  await visitTab([], 10_000, () => cameras.recallPreset("Centre", 2));
  await visitTab([slides.watch()], 30_000, slides.showNextSlide);
  await visitTab([projectors.watch()], 30_000, () => projectors.setMute("Front", false));
}

/** Gives each scene and input a name that was never used, and adds and removes one more input. */
async function renameAllSources({ computer: { obs }, session }, suffix: string) {
  const { sceneNames, inputs } = getPhoneView(session);
  const replaceSuffix = (name: string) => `${name.split(" ")[0]} ${suffix}`;
  for (const sceneName of sceneNames)
    await obs.execute("SetSceneName", { sceneName, newSceneName: replaceSuffix(sceneName) });
  for (const { name } of inputs)
    await obs.execute("SetInputName", { inputName: name, newInputName: replaceSuffix(name) });
  obs.inputs.addInput({ inputName: `Guest ${suffix}`, inputKind: "pulse_input_capture" });
  await advanceTime(1000);
  await obs.execute("RemoveInput", { inputName: `Guest ${suffix}` });
  await advanceTime(3000);
}

async function interruptEveryLink({ devices, phone, session }) {
  devices.setReachable(false);
  phone.link.silenceSockets();
  await visitTab([session.slides.watch(), session.projectors.watch()], 15_000, async () =>
    ignoreFailure(session.cameras.recallPreset("Centre", 1)),
  );
  devices.setReachable(true);
  phone.setWifi(false);
  await advanceTime(5000);
  phone.setWifi(true);
  await advanceTime(1000);
  phone.setLifecycle("background");
  await advanceTime(10_000);
  phone.setLifecycle("active");
}

async function runCycle(service, cycleIndex: number) {
  const endMs = Date.now() + CYCLE_MS;
  service.phone.link.silenceSockets();
  await renameAllSources(service, String(cycleIndex));
  await interruptEveryLink(service);
  await visitEveryTab(service.session);
  await advanceTime(endMs - Date.now());
  await expectPhoneToMatchObs(service.phone, service.computer);
}

it(
  "a long service ends with the timers, sockets, listeners, pictures and heap that it had after 30 minutes",
  async () => {
    const measureMemoryUsage = trackMemoryUsage();
    const service = await startService();
    const { devices, computer, phone, session } = service;

    async function measureResources() {
      // The stand-ins log every command.
      computer.obs.requests.length = 0;
      devices.camera.packets.length = 0;
      devices.camera.messages.length = 0;
      return {
        ...(await measureMemoryUsage()),
        timerCount: vi.getTimerCount(),
        socketCount: phone.link.getSocketCount() + devices.getSocketCount(),
        pictureCount: session.pictures.store.getState().uris.size,
        sampleCount: session.output.store.getState().stream.samples.length,
      };
    }

    for (let cycleIndex = 0; cycleIndex < WARM_UP_CYCLE_COUNT; cycleIndex += 1)
      await runCycle(service, cycleIndex);
    const { heapBytes: initialHeapBytes, ...initialCounts } = await measureResources();
    for (let cycleIndex = WARM_UP_CYCLE_COUNT; cycleIndex < CYCLE_COUNT; cycleIndex += 1)
      await runCycle(service, cycleIndex);
    const { heapBytes, ...counts } = await measureResources();

    expect(counts).toEqual(initialCounts);
    expect(heapBytes - initialHeapBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
  },
  TEST_TIMEOUT_MS,
);

it("leaving the venue leaves no timer and no socket", async () => {
  const service = await startService();
  await runCycle(service, 0);

  service.phone.services.sessions.close();
  await service.computer.obs.stop();
  await advanceTime(1000);

  expect(vi.getTimerCount()).toBe(0);
  expect(service.phone.link.getSocketCount() + service.devices.getSocketCount()).toBe(0);
});
