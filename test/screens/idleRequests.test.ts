import { setImmediate as yieldToSockets } from "node:timers/promises";
import { act, screen } from "@testing-library/react-native";
import { listNames } from "../../dev/benchmark/venues";
import { OpCode } from "../../src/protocols/obs/constants";
import { installAdvancingClock } from "../support/advancingClock";
import { openVenue } from "../support/app";
import { startFullVenue } from "../support/fullVenue";
import { createTestDevice } from "../support/testDevice";

const STEP_MS = 100;
const WARMUP_SECONDS = 3;
const IDLE_SECONDS = 10;
const REQUEST_OPS = [OpCode.request, OpCode.requestBatch];
const RESPONSE_OPS = [OpCode.requestResponse, OpCode.requestBatchResponse];

/** Counts the requests that the app sends on the socket to `obsPort`, and the responses. A batch counts once. */
function countObsMessages({ platform: { sockets } }, obsPort: number) {
  const counts = { requests: 0, responses: 0 };
  const { openWebSocket } = sockets;
  sockets.openWebSocket = (url, handlers) => {
    if (new URL(url).port !== String(obsPort)) return openWebSocket(url, handlers);
    const socket = openWebSocket(url, {
      ...handlers,
      onMessage(text) {
        if (RESPONSE_OPS.includes(JSON.parse(text).op)) counts.responses += 1;
        handlers.onMessage(text);
      },
    });
    return {
      ...socket,
      send(text) {
        if (REQUEST_OPS.includes(JSON.parse(text).op)) counts.requests += 1;
        socket.send(text);
      },
    };
  };
  return counts;
}

/** Opens `tab` in a venue with every kind of device and 100 scenes, on a clock that the test can advance. */
async function openIdleVenue(tab: string) {
  installAdvancingClock();
  const venue = await startFullVenue();
  for (const sceneName of listNames("Shot", 97)) await venue.obs.execute("CreateScene", { sceneName });
  const device = await createTestDevice();
  const counts = countObsMessages(device, venue.obs.port);
  await openVenue({ ...venue.venueOptions, device, tab });
  await screen.findByRole("button", { name: "On program: Welcome" });

  async function advanceSeconds(seconds: number) {
    const endTime = Date.now() + seconds * 1000;
    while (Date.now() < endTime) {
      await act(async () => {
        jest.advanceTimersByTime(STEP_MS);
        do await yieldToSockets();
        while (counts.responses < counts.requests);
      });
    }
  }

  await advanceSeconds(WARMUP_SECONDS);
  return { ...venue, device, counts, advanceSeconds };
}

// The heartbeat and the output status each second, and pictures. Control also reads the scene order.
test.each([
  ["Control", 6],
  ["Output", 3],
  ["Slides", 3],
  ["Projectors", 3],
  ["Settings", 3],
])("an idle %s tab sends OBS at most %d requests a second", async (tab, maxRate) => {
  const { counts, advanceSeconds } = await openIdleVenue(tab);
  const initialCount = counts.requests;

  await advanceSeconds(IDLE_SECONDS);

  const rate = (counts.requests - initialCount) / IDLE_SECONDS;
  expect(rate).toBeGreaterThan(0);
  expect(rate).toBeLessThanOrEqual(maxRate);
});

test.each(["Control", "Audio", "Cameras", "Slides", "Projectors"])(
  "in the background, the %s tab contacts no device and receives no meters",
  async (tab) => {
    const { obs, device, counts, advanceSeconds } = await openIdleVenue(tab);
    act(() => device.setLifecycle("background"));
    await advanceSeconds(WARMUP_SECONDS);
    const countContacts = () => counts.requests + device.log.destinations.length;
    const initialCount = countContacts();

    await advanceSeconds(3 * IDLE_SECONDS);

    expect(countContacts()).toBe(initialCount);
    expect(obs.hasMeterSubscriber()).toBe(false);
  },
);
