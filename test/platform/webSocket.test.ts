import { openWebSocket } from "../../src/platform/native/webSocket";

test("a socket that opens after close(), as on Android, is closed again and reports nothing", () => {
  const nativeSocket = { close: jest.fn() };
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  openWebSocket(
    jest.fn(() => nativeSocket),
    "ws://127.0.0.1:4455",
    handlers,
  ).close();

  nativeSocket.onopen();

  expect(nativeSocket.close).toHaveBeenCalledTimes(2);
  expect(handlers.onOpen).not.toHaveBeenCalled();
});
