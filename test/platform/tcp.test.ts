import { DeviceEventEmitter, NativeModules } from "react-native";

// The library's own JavaScript runs; only its native module is replaced.
const nativeModule = Object.fromEntries(
  ["connect", "write", "end", "destroy", "setNoDelay", "addListener", "removeListeners"].map((name) => [
    name,
    jest.fn(),
  ]),
);
NativeModules.TcpSockets = nativeModule;
const { connectTcp } = require("../../src/platform/native/tcp");

function startConnect() {
  const handlers = { onConnect: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  const connection = connectTcp({ host: "127.0.0.1", port: 4352 }, handlers);
  const [id] = nativeModule.connect.mock.lastCall;
  const emit = (eventName, event = {}) =>
    DeviceEventEmitter.emit(eventName, { id, connection: {}, ...event });
  return { connection, handlers, emit, id };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test("connects with a timeout and without binding the process to a network", () => {
  startConnect();
  expect(nativeModule.connect.mock.lastCall[3]).toEqual({
    host: "127.0.0.1",
    port: 4352,
    connectTimeout: 3000,
  });
});

test("exchanges bytes once connected", () => {
  const { connection, handlers, emit, id } = startConnect();
  emit("connect");

  connection.write(Uint8Array.of(0x81, 0xff));
  emit("data", { data: "kEH/" });

  expect(nativeModule.write).toHaveBeenCalledWith(id, "gf8=", 0);
  expect(handlers.onData).toHaveBeenCalledWith(Uint8Array.of(0x90, 0x41, 0xff));
});

test("reports one close for an error that a close event follows", () => {
  const { handlers, emit } = startConnect();

  emit("error", { error: "Connection refused" });
  emit("close");

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

test("times out after 3 s, and destroys a socket that connects later", () => {
  const { handlers, emit } = startConnect();

  jest.advanceTimersByTime(3000);
  emit("connect");

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
  expect(handlers.onConnect).not.toHaveBeenCalled();
  expect(nativeModule.destroy).toHaveBeenCalledTimes(1);
});

test("writes nothing after the peer has ended", () => {
  const { connection, emit } = startConnect();
  emit("connect");
  emit("end");

  connection.write(Uint8Array.of(1));

  expect(nativeModule.write).not.toHaveBeenCalled();
});

test("lets a pending write leave before it closes", () => {
  const { connection, emit } = startConnect();
  emit("connect");
  connection.write(Uint8Array.of(1));

  connection.close();
  expect(nativeModule.destroy).not.toHaveBeenCalled();
  emit("written", { msgId: 0 });

  expect(nativeModule.destroy).toHaveBeenCalledTimes(1);
});
