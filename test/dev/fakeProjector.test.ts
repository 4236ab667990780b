import { promisify } from "node:util";
import PJLink from "pjlink";
import { expect, it } from "vitest";
import { registerCleanup } from "../support/cleanup";
import { startTestProjector } from "../support/testProjector";

/** Connects the independent npm `pjlink` client. Its default host is a LAN address, and it has no default timeout. */
async function connectIndependentClient(options = {}, password = "secret") {
  const projector = await startTestProjector({ password: "secret", ...options });
  const client = new PJLink({ host: "127.0.0.1", port: projector.port, password, timeout: 10_000 });
  registerCleanup(() => client.disconnect());
  const callMethod = (name, ...parameters) => promisify(client[name]).apply(client, parameters);
  return { projector, callMethod };
}

it("warms up when the independent client powers it on", async () => {
  const { callMethod } = await connectIndependentClient({ power: "off" });
  await callMethod("powerOn");
  expect(await callMethod("getPowerState")).toBe(PJLink.POWER.WARMING_UP);
});

it("cools down when the independent client powers it off", async () => {
  const { callMethod } = await connectIndependentClient();
  await callMethod("powerOff");
  expect(await callMethod("getPowerState")).toBe(PJLink.POWER.COOLING_DOWN);
});

it("is muted by the independent client", async () => {
  const { callMethod } = await connectIndependentClient();
  await callMethod("setMute", { audio: true, video: true });
  expect(await callMethod("getMute")).toEqual({ audio: true, video: true });
});

it("reports lamps and faults to the independent client", async () => {
  const { callMethod } = await connectIndependentClient({ lampHours: [1240], errorStatus: "000010" });
  expect(await callMethod("getLamps")).toEqual([{ hours: 1240, on: true }]);
  expect(await callMethod("getErrors")).toMatchObject({ filter: "warning" });
});

it("rejects the independent client's wrong password", async () => {
  const { projector, callMethod } = await connectIndependentClient({}, "incorrect");
  await expect(callMethod("powerOff")).rejects.toThrow("Authorization failed");
  expect(projector.state.power).toBe("on");
});
