import fc from "fast-check";
import { beforeEach, expect, it, vi } from "vitest";
import { createPjlinkClient } from "../../../src/protocols/pjlink/client";
import { PjlinkError } from "../../../src/protocols/pjlink/errors";
import { nodeCryptography } from "../../support/testDevice";

beforeEach(() => void vi.useFakeTimers());

/** A client whose peer is the test itself, with the password and nonce of the specification's examples. */
function createScriptedClient() {
  const connections = [];
  const written = [];
  const lifetime = new AbortController();
  const sockets = {
    connectTcp(_destination, handlers) {
      const connection = { handlers, isClosed: false };
      connections.push(connection);
      return {
        write: (bytes) => written.push(Buffer.from(bytes).toString()),
        close: () => (connection.isClosed = true),
      };
    },
  };
  const crypto = {
    ...nodeCryptography,
    getRandomBytes: () => new Uint8Array(Buffer.from("c14b279e603d8a5f17e849ba360f2dc5", "hex")),
  };
  const target = { host: "127.0.0.1", port: 4352, password: "JBMIAProjectorLink" };

  async function receive(...segments) {
    for (const segment of segments) {
      await vi.advanceTimersByTimeAsync(0);
      connections.at(-1).handlers.onData(Buffer.from(segment));
    }
    await vi.advanceTimersByTimeAsync(0);
  }

  return {
    client: createPjlinkClient({ sockets, crypto }, target, lifetime.signal),
    connections,
    written,
    lifetime,
    receive,
  };
}

function captureReason(promise) {
  return promise.catch((error) => error.reason);
}

it("reproduces the specification's MD5 example", async () => {
  const { client, written, receive } = createScriptedClient();
  const result = client.setPower(true);
  await receive("PJLINK 1 498e4a67\r", "%1POWR=OK\r");
  await result;

  expect(written).toEqual(["5d8409bc1c3fa39749434aa3a5c38682%1POWR 1\r"]);
});

it("reproduces the specification's SHA-256 example", async () => {
  const { client, written, receive } = createScriptedClient();
  const result = client.setPower(true);
  await receive("PJLINK 1 498e4a67\r", "PJLINK ERRA\r");
  await receive("PJLINK 1 498e4a67\r", "PJLINK 2 3db25e10f69c47a85adb24cf361897e0\r", "%1POWR=OK\r");
  await result;

  expect(written.slice(1)).toEqual([
    "PJLINK 2\r",
    "c14b279e603d8a5f17e849ba360f2dc570ab129eac6924d4c129c9c4fcf45be42e1e776325a66db67e5b6eee50f2a692%1POWR 1\r",
  ]);
});

it("sends no digest to a projector that requires none", async () => {
  const { client, written, receive } = createScriptedClient();
  void captureReason(client.setMute(true));
  await receive("PJLINK 0\r");

  expect(written).toEqual(["%1AVMT 31\r"]);
});

it("reports a slow rejection followed by an ignored SHA-256 request as a wrong password", async () => {
  const { client, receive } = createScriptedClient();
  const reason = captureReason(client.readStatus());
  await receive("PJLINK 1 498e4a67\r");
  await vi.advanceTimersByTimeAsync(2500);
  await receive("PJLINK ERRA\r", "PJLINK 1 498e4a67\r");
  await vi.advanceTimersByTimeAsync(5000);

  expect(await reason).toBe("authentication");
});

it("reassembles lines from split and merged segments", async () => {
  const { client, receive } = createScriptedClient();
  const status = client.readStatus();
  await receive("PJL", "INK 0\r", "%1INPT=31\r%1PO", "WR=3", "\r");

  expect(await status).toEqual({ power: "warming", isMuted: null });
});

it("closes the connection after a timeout and does not resend the command", async () => {
  const { client, connections, written, receive } = createScriptedClient();
  const reason = captureReason(client.setPower(false));
  await receive("PJLINK 0\r");
  await vi.advanceTimersByTimeAsync(60_000);

  expect(await reason).toBe("timeout");
  expect(written).toEqual(["%1POWR 0\r"]);
  expect(connections).toMatchObject([{ isClosed: true }]);
});

it("does not resend a set command when the peer closes before responding", async () => {
  const { client, connections, receive } = createScriptedClient();
  const reason = captureReason(client.setPower(false));
  await receive("PJLINK 0\r");
  connections[0].handlers.onClose();

  expect(await reason).toBe("disconnected");
  expect(connections).toHaveLength(1);
});

it("rejects a line of more than 1,024 bytes", async () => {
  const { client, receive } = createScriptedClient();
  const reason = captureReason(client.readStatus());
  await receive("x".repeat(1025));

  expect(await reason).toBe("malformed");
});

it("leaves no socket or timer after an abort", async () => {
  const { client, connections, lifetime, receive } = createScriptedClient();
  const reasons = Promise.all([client.readStatus(), client.setMute(true)].map(captureReason));
  await receive("PJLINK 0\r");
  lifetime.abort();

  expect(await reasons).toEqual(["disconnected", "disconnected"]);
  expect(connections).toMatchObject([{ isClosed: true }]);
  expect(vi.getTimerCount()).toBe(0);
});

it("settles with a power state or a PjlinkError for any response bytes", async () => {
  const property = fc.asyncProperty(fc.uint8Array({ maxLength: 40 }), async (bytes) => {
    const { client, receive } = createScriptedClient();
    const outcome = client.readStatus().catch((error) => error);
    await receive("PJLINK 0\r", "%1POWR=", bytes, "\r");
    await vi.advanceTimersByTimeAsync(5000);
    const result = await outcome;
    expect(result instanceof PjlinkError || /^(off|on|cooling|warming)$/.test(result.power)).toBe(true);
  });
  await fc.assert(property, { seed: 4352 });
});
