import { expect, it, vi } from "vitest";
import { guardSockets } from "../../dev/sockets/guardSockets";

it.each(["192.168.1.20", "127.0.0.1.example", "stream-pc.local"])(
  "reports %s as unreachable without contacting it",
  async (host) => {
    const inner = { openWebSocket: vi.fn(), connectTcp: vi.fn(), sendHttpRequest: vi.fn() };
    const sockets = guardSockets(inner);

    await new Promise((onClose) => sockets.openWebSocket(`ws://${host}:4455`, { onClose }));
    await new Promise((onClose) => sockets.connectTcp({ host, port: 4352 }, { onClose }));
    await expect(sockets.sendHttpRequest({ url: `http://${host}:4316/` })).rejects.toThrow("unreachable");

    expect(Object.values(inner).flatMap((open) => open.mock.calls)).toEqual([]);
  },
);
