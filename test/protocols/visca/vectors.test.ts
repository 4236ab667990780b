import { describe, expect, it } from "vitest";
import { nodeSockets, bindNodeUdp } from "../../../dev/sockets/nodeSockets";
import { createViscaClient } from "../../../src/protocols/visca/client";
import { encodeLensDrive, encodePanTiltDrive } from "../../../src/protocols/visca/commands";
import { createViscaNetwork } from "../../../src/protocols/visca/network";
import { TRANSPORTS } from "../../../src/protocols/visca/types";
import { registerCleanup } from "../../support/cleanup";
import { startTestCamera } from "../../support/testCamera";
import { waitUntil } from "../../support/waitUntil";

async function connectCamera(options) {
  const camera = await startTestCamera(options);
  const network = createViscaNetwork({
    ...nodeSockets,
    bindUdp: (_port, handlers) => bindNodeUdp(0, handlers),
  });
  const target = {
    host: "127.0.0.1",
    port: camera.port,
    transport: options.transport,
    address: options.address ?? 1,
  };
  const client = createViscaClient(target, network.createLink);
  registerCleanup(client.close);
  return { camera, client };
}

describe.each(TRANSPORTS)("over %s", (transport) => {
  it.each([
    ["home", (client) => client.moveHome(), "81 01 06 04 FF"],
    ["preset store", (client) => client.storePreset(2), "81 01 04 3F 01 02 FF"],
    ["preset recall", (client) => client.recallPreset(11), "81 01 04 3F 02 0B FF"],
    ["auto focus", (client) => client.setFocusMode("auto"), "81 01 04 38 02 FF"],
    ["manual focus", (client) => client.setFocusMode("manual"), "81 01 04 38 03 FF"],
    ["the focus mode inquiry", (client) => client.readFocusMode(), "81 09 04 38 FF"],
    ["the power inquiry", (client) => client.ping(), "81 09 04 00 FF"],
  ])("sends %s", async (_name, sendRequest, expectedMessage) => {
    const { camera, client } = await connectCamera({ transport });

    await sendRequest(client);

    expect(camera.messages).toEqual([expectedMessage]);
  });

  it.each([
    ["panTilt", encodePanTiltDrive(-12, 10), "81 01 06 01 0C 0A 01 01 FF", "81 01 06 01 01 01 03 03 FF"],
    ["panTilt", encodePanTiltDrive(24, -24), "81 01 06 01 18 14 02 02 FF", "81 01 06 01 01 01 03 03 FF"],
    ["zoom", encodeLensDrive("zoom", 1, 7), "81 01 04 07 27 FF", "81 01 04 07 00 FF"],
    ["zoom", encodeLensDrive("zoom", -1, 0), "81 01 04 07 30 FF", "81 01 04 07 00 FF"],
    ["focus", encodeLensDrive("focus", 1, 2), "81 01 04 08 22 FF", "81 01 04 08 00 FF"],
    ["focus", encodeLensDrive("focus", -1, 2), "81 01 04 08 32 FF", "81 01 04 08 00 FF"],
  ] as const)("drives and stops %s (%#)", async (axis, body, expectedDrive, expectedStop) => {
    const { camera, client } = await connectCamera({ transport });
    await client.setFocusMode("manual");

    client.drive(axis, body);
    client.stop(axis);

    await waitUntil(() => expect(camera.messages.slice(1, 3)).toEqual([expectedDrive, expectedStop]));
  });

  it.each([
    ["4+4", [4, 4], -8704, "81 01 06 02 0C 0C 0D 0E 00 00 0F 0F 03 05 FF"],
    ["5+4", [5, 4], 40103, "81 01 06 02 0C 00 00 09 0C 0A 07 0F 0F 03 05 FF"],
    ["5+5", [5, 5], -40103, "81 01 06 02 0C 00 0F 06 03 05 09 0F 0F 0F 03 05 FF"],
  ] as const)("moves to a %s position", async (encoding, nibbleCounts, pan, expectedMove) => {
    const { camera, client } = await connectCamera({ transport, nibbleCounts });

    await client.moveToPosition({ pan, tilt: -203, zoom: 0x4000, encoding }, 12);

    expect(camera.messages).toEqual([expectedMove, "81 01 04 47 04 00 00 00 FF"]);
  });

  it.each([
    ["4+4", [4, 4]],
    ["5+4", [5, 4]],
    ["5+5", [5, 5]],
  ])("reads a negative %s position", async (encoding, nibbleCounts) => {
    const pose = { pan: -43, tilt: -203, zoom: 0x4000 };
    const { client } = await connectCamera({ transport, nibbleCounts, pose });

    expect(await client.readPosition()).toEqual({ ...pose, encoding });
  });

  it("addresses camera 7 as 87", async () => {
    const { camera, client } = await connectCamera({ transport, address: 7 });

    await client.moveHome();

    expect(camera.messages).toEqual(["87 01 06 04 FF"]);
  });
});

it("resets the Sony sequence number, then counts from 1 with each payload type", async () => {
  const { camera, client } = await connectCamera({ transport: "sonyUdp" });

  client.drive("panTilt", [0x01, 0x06, 0x01, 0x0c, 0x0a, 0x01, 0x03]);
  await client.readPosition();

  expect(camera.packets).toEqual([
    "02 00 00 01 00 00 00 00 01",
    "01 00 00 09 00 00 00 01 81 01 06 01 0C 0A 01 03 FF",
    "01 10 00 05 00 00 00 02 81 09 06 12 FF",
    "01 10 00 05 00 00 00 03 81 09 04 47 FF",
  ]);
});
