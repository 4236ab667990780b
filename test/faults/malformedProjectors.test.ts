import { expect, it } from "vitest";
import { createPjlinkClient } from "../../src/protocols/pjlink/client";
import { registerCleanup } from "../support/cleanup";
import { createTestDevice } from "../support/testDevice";
import { buildProjector, startTestProjector } from "../support/testProjector";

async function connectProjector(deviations) {
  const projector = await startTestProjector({ deviations });
  const lifetime = new AbortController();
  registerCleanup(() => lifetime.abort());
  const { platform } = await createTestDevice();
  return {
    projector,
    client: createPjlinkClient(platform, buildProjector({ port: projector.port }), lifetime.signal),
  };
}

it.each([
  ["another protocol's greeting", { alterOutput: () => "SSH-2.0-dropbear\r\n" }, "malformed"],
  ["a truncated nonce", { alterOutput: () => "PJLINK 1 498e\r" }, "malformed"],
  ["1 MB without a line end", { alterOutput: () => "a".repeat(1_000_000) }, "malformed"],
  ["an empty power value", { responses: { "POWR ?": "" } }, "malformed"],
  ["an unknown power value", { responses: { "POWR ?": "7" } }, "malformed"],
  [
    "a connection that closes midway through a line",
    { alterOutput: (output) => output.replace("=1\r", "="), closesAfterCommand: true },
    "disconnected",
  ],
])("%s fails one status read and not the next", async (_name, deviations, reason) => {
  const { projector, client } = await connectProjector(deviations);

  await expect(client.readStatus()).rejects.toMatchObject({ reason });
  for (const name of Object.keys(deviations)) delete projector.deviations[name];

  expect(await client.readStatus()).toEqual({ power: "on", isMuted: false });
});

it.each([
  ["truncated", "3"],
  ["oversized", "3".repeat(2000)],
])("a mute value that is %s leaves the power state known", async (_name, value) => {
  const { client } = await connectProjector({ responses: { "AVMT ?": value } });

  expect(await client.readStatus()).toEqual({ power: "on", isMuted: null });
});

it.each([
  ["truncated", "12"],
  ["oversized", "1234 1 ".repeat(300)],
])("%s lamp hours leave the faults known", async (_name, value) => {
  const { client } = await connectProjector({ responses: { "LAMP ?": value, "ERST ?": "100000" } });

  expect(await client.readHealth()).toEqual({
    lampHours: [],
    faults: [{ part: "fan", severity: "warning" }],
  });
});
