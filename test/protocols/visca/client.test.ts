import { describe, expect, it, vi } from "vitest";
import { createViscaClient } from "../../../src/protocols/visca/client";
import { detectTransport } from "../../../src/protocols/visca/detectTransport";
import { ViscaRefusedError, ViscaTimeoutError } from "../../../src/protocols/visca/errors";
import { createViscaNetwork } from "../../../src/protocols/visca/network";
import { TRANSPORTS } from "../../../src/protocols/visca/types";
import { createMemoryCamera, openMemoryClient, settleTimers } from "../../support/memoryCamera";

describe.each(TRANSPORTS)("over %s", (transport) => {
  it.each([
    { replyStyle: "combined" },
    { replyStyle: "ackOnly" },
    { replyStyle: "completionOnly" },
    { completionDelayMs: 2700 },
  ] as const)("succeeds at the first reply with %j", async (quirks) => {
    const { client } = await openMemoryClient({ transport, ...quirks });

    await expect(settleTimers(client.recallPreset(1))).resolves.toBeUndefined();
  });

  it("times out after 1 s, without a retry and without sending the taps that were waiting", async () => {
    const { client, camera } = await openMemoryClient({ transport, replyStyle: "silent" });
    const errors = [];

    for (const presetNumber of [1, 2]) client.recallPreset(presetNumber).catch((error) => errors.push(error));
    await vi.advanceTimersByTimeAsync(999);
    expect(errors).toEqual([]);
    await vi.advanceTimersByTimeAsync(1);

    expect(errors).toEqual([expect.any(ViscaTimeoutError), expect.any(ViscaTimeoutError)]);
    await vi.runAllTimersAsync();
    expect(camera.messages).toEqual(["81 01 04 3F 02 01 FF"]);
  });

  it("does not take a late completion for the reply to the next command", async () => {
    const { client, wire } = await openMemoryClient({ transport, completionDelayMs: 500 });
    void client.recallPreset(1);
    await vi.advanceTimersByTimeAsync(100);
    wire.isLost = () => true;

    await expect(settleTimers(client.storePreset(2))).rejects.toThrow(ViscaTimeoutError);
  });

  it.each([52381, 1259, 5678].filter((_port, index) => index === 0 || TRANSPORTS[index] === transport))(
    "is detected on port %i with only the power inquiry",
    async (port) => {
      const { camera, target, network } = createMemoryCamera({ transport, port });
      const enteredTarget = { ...target, transport: "sonyUdp", port: 52381 } as const;

      expect(await settleTimers(detectTransport(enteredTarget, network.createLink))).toEqual(target);
      expect(camera.messages).toEqual(["81 09 04 00 FF"]);
    },
  );
});

it("detects nothing on a silent camera, and releases the socket", async () => {
  const { target, network, wire } = createMemoryCamera({ replyStyle: "silent" });

  expect(await settleTimers(detectTransport(target, network.createLink))).toBeNull();
  expect(wire.openSocketCount).toBe(0);
});

it("sends a 4+4 move again with tilt speed 0 after a syntax error", async () => {
  const { client, camera } = await openMemoryClient({ requiresZeroTiltSpeed: true });

  await settleTimers(client.moveToPosition({ pan: -100, tilt: 50, zoom: 9, encoding: "4+4" }, 12));

  expect(camera.getPose()).toEqual({ pan: -100, tilt: 50, zoom: 9 });
});

it("resets the sequence number after another controller has advanced it", async () => {
  const { client, camera } = await openMemoryClient();
  camera.receive(Buffer.from("011000050000006381090400FF", "hex"), () => {});

  await expect(settleTimers(client.moveHome())).rejects.toThrow(ViscaRefusedError);
  await expect(settleTimers(client.moveHome())).resolves.toBeUndefined();
});

it("opens a new TCP connection after a timeout", async () => {
  const { client, camera, wire } = await openMemoryClient({ transport: "rawTcp", replyStyle: "silent" });
  await expect(settleTimers(client.ping())).rejects.toThrow(ViscaTimeoutError);
  camera.quirks.replyStyle = "separate";

  await settleTimers(client.ping());

  expect(wire.connectCount).toBe(2);
});

it("hears a camera that is addressed by hostname", async () => {
  const { target, network } = createMemoryCamera();
  const client = createViscaClient({ ...target, host: "localhost" }, network.createLink);

  await expect(settleTimers(client.ping())).resolves.toBeUndefined();
});

it("falls back to an ephemeral port when another app holds 52381", async () => {
  const { target, sockets } = createMemoryCamera();
  const network = createViscaNetwork({
    ...sockets,
    bindUdp: (port, handlers) =>
      port === 0 ? sockets.bindUdp(port, handlers) : Promise.reject(new Error("In use")),
  });

  await settleTimers(createViscaClient(target, network.createLink).ping());

  expect(network.isReplyPortBusy()).toBe(true);
});
