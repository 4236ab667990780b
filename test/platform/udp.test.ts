import { DeviceEventEmitter, NativeModules } from "react-native";

// The library's own JavaScript runs; only its native module is replaced.
const nativeModule = { createSocket: jest.fn(), bind: jest.fn(), send: jest.fn(), close: jest.fn() };
NativeModules.UdpSockets = nativeModule;
const { bindUdp } = require("../../src/platform/native/udp");

const CAMERA = { host: "127.0.0.1", port: 52381 };

function completeLastCall(method, ...results) {
  method.mock.lastCall.at(-1)(...results);
}

function bindSocket(onMessage = jest.fn()) {
  const binding = bindUdp(52381, { onMessage });
  completeLastCall(nativeModule.bind, null, { address: "0.0.0.0", port: 52381 });
  return binding;
}

function getSentDatagrams() {
  return nativeModule.send.mock.calls.map(([, base64]) => base64);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  // The library logs each bind in development builds.
  jest.spyOn(console, "log").mockImplementation(() => {});
});

afterEach(() => jest.useRealTimers());

test("rejects and releases the socket when the port is in use", async () => {
  const binding = bindUdp(52381, { onMessage: jest.fn() });

  completeLastCall(nativeModule.bind, "Address already in use");

  await expect(binding).rejects.toThrow("Cannot bind UDP port 52381");
  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});

test("delivers a datagram with its sender", async () => {
  const onMessage = jest.fn();
  await bindSocket(onMessage);

  const [id] = nativeModule.bind.mock.lastCall;
  DeviceEventEmitter.emit(`udp-${id}-data`, { data: "kEH/", address: "127.0.0.1", port: 52381 });

  expect(onMessage).toHaveBeenCalledWith(Uint8Array.of(0x90, 0x41, 0xff), CAMERA);
});

test("sends a datagram only after the previous one has left", async () => {
  const socket = await bindSocket();
  socket.send(Uint8Array.of(1), CAMERA);
  socket.send(Uint8Array.of(2), CAMERA);
  await jest.advanceTimersByTimeAsync(0);
  expect(getSentDatagrams()).toEqual(["AQ=="]);

  completeLastCall(nativeModule.send);

  await jest.advanceTimersByTimeAsync(0);
  expect(getSentDatagrams()).toEqual(["AQ==", "Ag=="]);
});

test("closes only after a queued datagram has left", async () => {
  const socket = await bindSocket();
  socket.send(Uint8Array.of(1), CAMERA);
  socket.close();
  await jest.advanceTimersByTimeAsync(0);
  expect(getSentDatagrams()).toHaveLength(1);
  expect(nativeModule.close).not.toHaveBeenCalled();

  completeLastCall(nativeModule.send);

  await jest.advanceTimersByTimeAsync(0);
  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});

test("after a send that never calls back, as on iOS, a new socket serves the other cameras", async () => {
  const socket = await bindSocket();
  const absentCamera = { host: "127.0.0.9", port: 52381 };
  const results = Promise.allSettled([
    socket.send(Uint8Array.of(1), absentCamera),
    socket.send(Uint8Array.of(2), absentCamera),
    socket.send(Uint8Array.of(3), CAMERA),
  ]);

  await jest.advanceTimersByTimeAsync(300);
  completeLastCall(nativeModule.bind, null, { address: "0.0.0.0", port: 52381 });
  await jest.advanceTimersByTimeAsync(0);
  completeLastCall(nativeModule.send);

  expect((await results).map(({ status }) => status)).toEqual(["rejected", "rejected", "fulfilled"]);
  expect(getSentDatagrams()).toEqual(["AQ==", "Aw=="]);
  expect(nativeModule.createSocket).toHaveBeenCalledTimes(2);
});
