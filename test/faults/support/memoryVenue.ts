import { vi } from "vitest";
import { startFakeObs } from "../../../dev/fakes/obs/fakeObs";
import { createSimulatedDevice } from "../../../dev/sockets/simulatedDevice";
import { createServices } from "../../../src/app/services";
import { saveProfile } from "../../../src/features/profiles/storage";
import { createI18n } from "../../../src/i18n";
import { buildProfile } from "../../support/builders";
import { registerCleanup } from "../../support/cleanup";
import { createTestDevice } from "../../support/testDevice";
import { OBS_PASSWORD } from "../../support/testObs";
import { createMemoryLink, startMemoryServer } from "./memoryLink";

const GAIN = { filterName: "Gain", filterKind: "gain_filter", filterEnabled: true };
const GATE = { filterName: "Gate", filterKind: "noise_gate_filter", filterEnabled: false };

/** Some names are in both collections, with different values. */
export const COLLECTIONS = {
  Sunday: {
    sceneNames: ["Welcome", "Wide", "Sermon"],
    inputs: [
      { inputName: "Pulpit", inputKind: "pulse_input_capture", filters: [GAIN, GATE] },
      { inputName: "Clip", inputKind: "ffmpeg_source", volumeDb: -6 },
      { inputName: "Backdrop", inputKind: "color_source" },
    ],
    sceneItems: {
      Welcome: [{ sourceName: "Backdrop" }, { sourceName: "Titles", members: [{ sourceName: "Clip" }] }],
    },
  },
  Wedding: {
    sceneNames: ["Aisle", "Welcome"],
    inputs: [
      { inputName: "Pulpit", inputKind: "pulse_input_capture", isMuted: true, filters: [GATE] },
      { inputName: "Organ", inputKind: "pulse_input_capture", volumeDb: -12 },
    ],
  },
};

export const advanceTime = (durationMs: number) => vi.advanceTimersByTimeAsync(durationMs);

function startMemoryObs() {
  const options = {
    ...COLLECTIONS.Sunday,
    password: OBS_PASSWORD,
    collectionName: "Sunday",
    otherCollections: { Wedding: COLLECTIONS.Wedding },
    renderPicture: async (_picture, width) => Buffer.alloc(width, String(Date.now())),
  };
  return startFakeObs(options, startMemoryServer);
}

/** The stand-in OBS on fake timers. `obs` is replaced by `relaunchObs`. */
export async function startComputer() {
  vi.useFakeTimers({ now: new Date("2026-03-01T10:00:00Z") });
  const computer = {
    obs: await startMemoryObs(),
    async relaunchObs() {
      await computer.obs.stop();
      computer.obs = await startMemoryObs();
    },
  };
  registerCleanup(() => computer.obs.stop());
  return computer;
}

/**
 * A phone with the app's services and an open venue, connected to `computer`. `sockets` reach the other devices,
 * and `seed(database, profileId)` adds rows before the venue opens.
 */
export async function openPhone(
  computer,
  { sockets = {}, profile = {}, seed = undefined, linkOptions = {} } = {},
) {
  const link = Object.assign(
    createMemoryLink(() => computer.obs),
    linkOptions,
  );
  const device = await createTestDevice();
  const { controls, platform } = createSimulatedDevice({ ...sockets, openWebSocket: link.openWebSocket });
  const services = await createServices({ ...device.platform, ...platform }, createI18n("en"));
  registerCleanup(services.dispose);
  const profileId = await saveProfile(
    services.database,
    buildProfile({ password: OBS_PASSWORD, ...profile }),
  );
  await seed?.(services.database, profileId);
  await services.sessions.open(profileId);
  await advanceTime(500);
  return { ...controls, link, services, session: services.sessions.store.getState().session };
}
