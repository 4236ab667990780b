import { expect, it } from "vitest";
import { nodeSockets } from "../../../dev/sockets/nodeSockets";
import { createPjlinkClient } from "../../../src/protocols/pjlink/client";
import { registerCleanup } from "../../support/cleanup";
import { nodeCryptography } from "../../support/testDevice";
import { startTestProjector } from "../../support/testProjector";
import { waitUntil } from "../../support/waitUntil";

async function createClient(options = {}, password = "secret") {
  const projector = await startTestProjector(options);
  const lifetime = new AbortController();
  registerCleanup(() => lifetime.abort());
  const target = { host: "127.0.0.1", port: projector.port, password };
  return {
    projector,
    client: createPjlinkClient({ sockets: nodeSockets, crypto: nodeCryptography }, target, lifetime.signal),
  };
}

it("polls on one connection and then closes it", async () => {
  const { projector, client } = await createClient({ password: "secret" });

  expect(await client.readStatus()).toEqual({ power: "on", isMuted: false });
  await waitUntil(() => expect(projector.connections.open.size).toBe(0));
  expect(projector.connections.totalCount).toBe(1);
});

it.each(["off", "warming", "cooling"])("sends no mute query while the power is %s", async (power) => {
  const { projector, client } = await createClient({ power });

  expect(await client.readStatus()).toEqual({ power, isMuted: null });
  expect(projector.commands).toEqual(["POWR ?"]);
});

it.each([
  ["31", true],
  ["11", true],
  ["21", false],
  ["20", false],
  ["ERR3", null],
  ["OK", null],
  ["99", null],
])("reads the mute response %s as %s", async (value, isMuted) => {
  const { client } = await createClient({ deviations: { responses: { "AVMT ?": value } } });
  expect(await client.readStatus()).toEqual({ power: "on", isMuted });
});

it.each(["isLowerCase", "isPadded", "sendsUnsolicitedPower", "closesAfterCommand", "acceptsOneConnection"])(
  "controls a projector with the deviation %s",
  async (deviation) => {
    const { projector, client } = await createClient({
      password: "secret",
      deviations: { [deviation]: true },
    });
    const [, , status] = await Promise.all([client.readStatus(), client.setMute(true), client.readStatus()]);

    expect(status).toEqual({ power: "on", isMuted: true });
    expect(projector.commands).toEqual(["POWR ?", "AVMT ?", "AVMT 31", "POWR ?", "AVMT ?"]);
  },
);

it("remembers that a projector needs SHA-256", async () => {
  const { projector, client } = await createClient({ password: "secret", method: "sha256" });
  await client.setMute(true);
  await client.setMute(false);

  expect(projector.connections.totalCount).toBe(3);
});

it.each([
  ["md5", "incorrect"],
  ["sha256", "incorrect"],
  ["md5", null],
])("reports a rejection by %s for the password %s", async (method, password) => {
  const { client } = await createClient({ password: "secret", method }, password);
  await expect(client.readStatus()).rejects.toMatchObject({ reason: "authentication" });
});

it("reads the hours of each lamp and the faults", async () => {
  const { client } = await createClient({ lampHours: [1200, 950], errorStatus: "200010" });

  expect(await client.readHealth()).toEqual({
    lampHours: [1200, 950],
    faults: [
      { part: "fan", severity: "error" },
      { part: "filter", severity: "warning" },
    ],
  });
});

it("stops asking for lamp hours once they are unsupported", async () => {
  const { projector, client } = await createClient({ lampHours: [] });
  await client.readHealth();
  await client.readHealth();

  expect(projector.commands).toEqual(["ERST ?", "LAMP ?", "ERST ?"]);
});
