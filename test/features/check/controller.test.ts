import { afterEach, expect, test, vi } from "vitest";
import { createServices } from "../../../src/app/services";
import { startVenueCheck } from "../../../src/features/check/controller";
import { saveProfile } from "../../../src/features/profiles/storage";
import { createI18n } from "../../../src/i18n";
import { buildProfile } from "../../support/builders";
import { registerCleanup } from "../../support/cleanup";
import { createDeviceSeed } from "../../support/fullVenue";
import { createTestDevice } from "../../support/testDevice";

/** Sockets that carry nothing and report nothing, so that only the app's own timeouts end a wait. */
const SILENT_SOCKETS = {
  openWebSocket: () => ({ send() {}, close() {} }),
  connectTcp: () => ({ write() {}, close() {} }),
  bindUdp: async (localPort) => ({ localPort, send: async () => {}, close() {} }),
  sendHttpRequest: ({ signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)),
};

const PORTS = Array.from({ length: 8 }, (_, index) => 50_000 + index);

afterEach(() => vi.useRealTimers());

async function startCheckOfSilentVenue() {
  const { platform } = await createTestDevice();
  const services = await createServices({ ...platform, sockets: SILENT_SOCKETS }, createI18n("en"));
  registerCleanup(services.dispose);
  const profileId = await saveProfile(services.database, buildProfile({ slideHost: "127.0.0.1" }));
  await createDeviceSeed(PORTS, PORTS)(services.database, profileId);
  vi.useFakeTimers();
  await services.sessions.open(profileId);
  const listener = vi.fn();
  const cancelCheck = startVenueCheck(services, services.sessions.store.getState().session, listener);
  return { services, listener, cancelCheck };
}

test("the check finishes within 6 s when OBS, 8 cameras, the slides and 8 projectors are silent", async () => {
  const { listener } = await startCheckOfSilentVenue();

  await vi.advanceTimersByTimeAsync(6000);

  const [{ isFinished, rows }] = listener.mock.lastCall;
  expect(isFinished).toBe(true);
  expect(rows.filter(({ status }) => status === "failed")).toHaveLength(18);
});

test("a cancelled check reports nothing more", async () => {
  const { listener, cancelCheck } = await startCheckOfSilentVenue();
  await vi.advanceTimersByTimeAsync(100);

  cancelCheck();
  listener.mockClear();
  await vi.advanceTimersByTimeAsync(6000);

  expect(listener).not.toHaveBeenCalled();
});

test("cancelling the check and closing its session leaves no timer", async () => {
  const { services, cancelCheck } = await startCheckOfSilentVenue();
  await vi.advanceTimersByTimeAsync(100);

  cancelCheck();
  services.sessions.close();
  await vi.advanceTimersByTimeAsync(10);

  expect(vi.getTimerCount()).toBe(0);
});
