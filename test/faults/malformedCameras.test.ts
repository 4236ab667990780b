import { describe, expect, it } from "vitest";
import { createViscaClient } from "../../src/protocols/visca/client";
import { ViscaReplyError, ViscaTimeoutError } from "../../src/protocols/visca/errors";
import { createViscaNetwork } from "../../src/protocols/visca/network";
import { TRANSPORTS } from "../../src/protocols/visca/types";
import { registerCleanup } from "../support/cleanup";
import { buildCamera, startTestCamera } from "../support/testCamera";
import { createTestDevice } from "../support/testDevice";

const POSE = { pan: -1200, tilt: -300, zoom: 9000 };

const FAULTS = [
  ["truncated", (reply) => reply.subarray(0, -2), ViscaTimeoutError],
  // The size fits the smallest default limit of a loopback datagram, which is that of macOS.
  [
    "oversized",
    (reply) => Buffer.concat([reply.subarray(0, -1), Buffer.alloc(9000, 1), reply.subarray(-1)]),
    ViscaTimeoutError,
  ],
  ["out of range", (reply) => Buffer.concat([reply.subarray(0, -2), Buffer.of(0x7f, 0xff)]), ViscaReplyError],
] as const;

describe.each(TRANSPORTS)("over %s", (transport) => {
  it.each(FAULTS)(
    "a position that is %s is refused, and the next one is read",
    async (_name, alterReply, errorClass) => {
      let isFaulty = true;
      const camera = await startTestCamera({
        transport,
        pose: POSE,
        alterReply: (reply) => (isFaulty ? alterReply(reply) : reply),
      });
      const { createLink } = createViscaNetwork((await createTestDevice()).platform.sockets);
      const client = createViscaClient(buildCamera({ transport, port: camera.port }), createLink);
      registerCleanup(client.close);

      await expect(client.readPosition()).rejects.toThrow(errorClass);
      isFaulty = false;

      expect(await client.readPosition()).toMatchObject(POSE);
    },
  );
});
