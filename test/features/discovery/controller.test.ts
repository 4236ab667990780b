import { afterEach, describe, expect, it, vi } from "vitest";
import { createDiscovery } from "../../../src/features/discovery/controller";
import { listSubnetHosts } from "../../../src/features/discovery/subnet";
import { createDeviceStatusStore } from "../../../src/shared/deviceStatus";

const HELLO = { obsWebSocketVersion: "5.1.0", rpcVersion: 1 };

afterEach(() => vi.useRealTimers());

/** Starts a scan whose sockets stay silent until the test calls their handlers. */
async function startScan() {
  vi.useFakeTimers();
  const sockets = [];
  function openWebSocket(url, handlers) {
    const socket = { url, handlers, isClosed: false };
    sockets.push(socket);
    return { close: () => (socket.isClosed = true) };
  }
  const deviceStatus = createDeviceStatusStore();
  deviceStatus.setState({ ipAddress: "127.0.0.2" });
  const platform = { sockets: { openWebSocket }, localNetworkPermission: { request: async () => true } };
  const discovery = createDiscovery({ platform, deviceStatus });
  void discovery.scan();
  await vi.advanceTimersByTimeAsync(0);
  const countOpenSockets = () => sockets.filter((socket) => !socket.isClosed).length;
  return { discovery, sockets, deviceStatus, countOpenSockets };
}

it.each([null, "0.0.0.0", "fe80::1"])("has no subnet for the address %s", (ipAddress) => {
  expect(listSubnetHosts(ipAddress)).toEqual([]);
});

it("probes each other host of the /24 once, on port 4455", async () => {
  const { discovery, sockets } = await startScan();

  await vi.runAllTimersAsync();

  const hostNumbers = [1, ...Array.from({ length: 252 }, (_, index) => index + 3)];
  expect(sockets.map(({ url }) => url)).toEqual(hostNumbers.map((number) => `ws://127.0.0.${number}:4455`));
  expect(discovery.store.getState()).toEqual({
    status: "finished",
    probedCount: 253,
    totalCount: 253,
    obsHosts: [],
  });
});

it("keeps at most 48 sockets open", async () => {
  const { sockets, countOpenSockets } = await startScan();

  await vi.advanceTimersByTimeAsync(4000);

  expect([sockets.length, countOpenSockets()]).toEqual([96, 48]);
});

describe("the first message of a host", () => {
  async function receiveMessage(data) {
    const { discovery, sockets } = await startScan();
    sockets[0].handlers.onMessage(data);
    await vi.advanceTimersByTimeAsync(0);
    return discovery.store.getState().obsHosts;
  }

  it.each([
    [HELLO, false],
    [{ ...HELLO, authentication: { salt: "s", challenge: "c" } }, true],
  ])("lists it when it is the Hello %j", async (d, isPasswordRequired) => {
    expect(await receiveMessage(JSON.stringify({ op: 0, d }))).toEqual([
      { host: "127.0.0.1", port: 4455, isPasswordRequired },
    ]);
  });

  it.each([
    ["plain text", "hello"],
    ["binary", new ArrayBuffer(4)],
    ["another opcode", JSON.stringify({ op: 5, d: HELLO })],
    ["opcode 0 of another protocol", JSON.stringify({ op: 0, d: {} })],
  ])("does not list it when it is %s", async (_, data) => {
    expect(await receiveMessage(data)).toEqual([]);
  });
});

it.each([
  ["cancelling", ({ discovery }) => discovery.cancel()],
  ["the background", ({ deviceStatus }) => deviceStatus.setState({ lifecycle: "background" })],
  ["losing Wi-Fi", ({ deviceStatus }) => deviceStatus.setState({ ipAddress: null })],
])("%s leaves no socket or timer", async (_, interruptScan) => {
  const scan = await startScan();

  interruptScan(scan);
  await vi.advanceTimersByTimeAsync(0);

  expect(scan.discovery.store.getState().status).toBe("cancelled");
  expect([scan.countOpenSockets(), vi.getTimerCount()]).toEqual([0, 0]);
});

it("continues while a system prompt covers the app", async () => {
  const { discovery, deviceStatus } = await startScan();

  deviceStatus.setState({ lifecycle: "inactive" });

  expect(discovery.store.getState().status).toBe("scanning");
});

it("counts only its own probes after a restart", async () => {
  const { discovery } = await startScan();

  void discovery.scan();
  await vi.runAllTimersAsync();

  expect(discovery.store.getState()).toMatchObject({ status: "finished", probedCount: 253 });
});
