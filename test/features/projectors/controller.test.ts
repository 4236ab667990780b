import { beforeEach, describe, expect, it, vi } from "vitest";
import { createServices } from "../../../src/app/services";
import { saveProfile } from "../../../src/features/profiles/storage";
import { createProjectorController } from "../../../src/features/projectors/controller";
import { getStatusQuery } from "../../../src/features/projectors/queries";
import { orderForPolling } from "../../../src/features/projectors/state";
import { createI18n } from "../../../src/i18n";
import { buildProfile } from "../../support/builders";
import { registerCleanup } from "../../support/cleanup";
import { createTestDevice } from "../../support/testDevice";
import { createProjectorSeed, getSetCommands, startTestProjector } from "../../support/testProjector";
import { waitUntil } from "../../support/waitUntil";

// Only the poll interval is simulated; sockets and their timeouts use real time.
beforeEach(() => void vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] }));

async function createController(projectors, password = null) {
  const device = await createTestDevice();
  const services = await createServices(device.platform, createI18n("en"));
  registerCleanup(services.dispose);
  const profileId = await saveProfile(services.database, buildProfile());
  await createProjectorSeed(projectors, password)(services.database, profileId);
  const cleanups = [];
  const controller = createProjectorController({
    services,
    profileId,
    onDispose: (cleanup) => cleanups.push(cleanup),
  });
  const dispose = () => cleanups.forEach((cleanup) => cleanup());
  registerCleanup(dispose);

  async function waitUntilIdle() {
    await vi.advanceTimersByTimeAsync(0);
    await waitUntil(() => expect(services.queryClient.isFetching()).toBe(0));
  }

  return {
    controller,
    device,
    dispose,
    waitUntilIdle,
    getStatus: (id) => services.queryClient.getQueryData(getStatusQuery(profileId, id).queryKey),
    async advanceTime(durationMs) {
      await vi.advanceTimersByTimeAsync(durationMs);
      await waitUntilIdle();
    },
  };
}

async function watchProjector(options = {}) {
  const front = await startTestProjector(options);
  const context = await createController({ front });
  const stopWatching = context.controller.watch();
  await waitUntil(() => expect(context.getStatus("front")).toBeDefined());
  await context.waitUntilIdle();
  return { ...context, front, stopWatching };
}

async function createAbsentAndWorkingProjectors() {
  const [absent, front] = [await startTestProjector(), await startTestProjector()];
  await absent.stop();
  const context = await createController({ absent, front });
  const { controller, device } = context;
  await Promise.all([controller.readStatus("absent"), controller.readStatus("front")]);
  await waitUntil(() => expect(front.connections.open.size).toBe(0));
  device.log.destinations.length = 0;
  return { ...context, absent, front };
}

describe("polling", () => {
  it("reads at once and every 10 s, with lamp and faults only the first time", async () => {
    const { front, advanceTime } = await watchProjector();
    await advanceTime(9999);
    expect(front.commands).toEqual(["POWR ?", "AVMT ?", "ERST ?", "LAMP ?"]);

    await advanceTime(1);
    expect(front.commands.slice(4)).toEqual(["POWR ?", "AVMT ?"]);
  });

  it("reads lamp and faults again on the next visit", async () => {
    const { front, controller, stopWatching } = await watchProjector();
    stopWatching();
    controller.watch();

    await waitUntil(() => expect(front.commands.slice(4)).toEqual(["POWR ?", "AVMT ?", "ERST ?", "LAMP ?"]));
  });

  it.each([
    ["the visit ends", ({ stopWatching }) => stopWatching()],
    ["the app is in the background", ({ device }) => device.setLifecycle("background")],
    ["the venue closes", ({ dispose }) => dispose()],
  ])("stops when %s", async (_description, interrupt) => {
    const context = await watchProjector();
    interrupt(context);
    await context.advanceTime(30_000);

    expect(context.front.commands).toHaveLength(4);
    expect(vi.getTimerCount()).toBe(0);
  });

  it("shows one projector while another is silent, and marks that one unknown at its timeout", async () => {
    const silent = await startTestProjector({ deviations: { isSilent: true } });
    const { controller, getStatus } = await createController({ silent, front: await startTestProjector() });
    controller.watch();

    await waitUntil(() => expect(getStatus("front")?.power).toBe("on"));
    expect(getStatus("silent")).toBeUndefined();
    await waitUntil(() =>
      expect(getStatus("silent")).toEqual({ power: "unknown", isMuted: null, failure: "timeout" }),
    );
  });

  it("connects first to the projectors that answered last time", async () => {
    const { controller, device, waitUntilIdle, absent, front } = await createAbsentAndWorkingProjectors();

    controller.watch();
    await waitUntilIdle();

    expect(device.log.destinations.slice(0, 2).map(({ port }) => port)).toEqual([front.port, absent.port]);
  });

  it("rotates the projectors that have not answered", () => {
    const devices = ["a", "b", "c"].map((id) => ({ id, hasAnswered: () => false }));
    expect(orderForPolling(devices, 2).map(({ id }) => id)).toEqual(["c", "a", "b"]);
  });

  it("keeps the power state when the projector is only busy", async () => {
    const { front, advanceTime, getStatus } = await watchProjector();
    front.deviations.responses = { "POWR ?": "ERR3" };
    await advanceTime(10_000);

    expect(front.commands.slice(4)).toEqual(["POWR ?"]);
    expect(getStatus("front").power).toBe("on");
  });

  it("pauses after a rejected password, until an explicit read succeeds", async () => {
    const { front, controller, advanceTime } = await watchProjector({ password: "secret" });
    await advanceTime(30_000);
    expect(front.connections.totalCount).toBe(1);

    front.authentication.password = undefined;
    await controller.readStatus("front");
    await advanceTime(10_000);
    expect(front.commands.slice(4)).toEqual(["POWR ?", "AVMT ?"]);
  });
});

describe("commands", () => {
  it("sends a command first when the status is fresh, and then reads back", async () => {
    const { front, controller } = await watchProjector();
    await controller.setMute("front", true);

    expect(front.commands.slice(4)).toEqual(["AVMT 31", "POWR ?", "AVMT ?"]);
  });

  it("powers on without a visit", async () => {
    const front = await startTestProjector({ power: "off" });
    const { controller, getStatus } = await createController({ front });
    await controller.setPower("front", true);

    expect(getStatus("front").power).toBe("warming");
  });

  it.each([
    ["setPower", "warming"],
    ["setPower", "cooling"],
    ["setMute", "warming"],
  ])("refuses %s while %s without a visit, and sends no set command", async (methodName, power) => {
    const front = await startTestProjector({ power });
    const { controller } = await createController({ front });

    await expect(controller[methodName]("front", true)).rejects.toMatchObject({ reason: power });
    expect(getSetCommands(front)).toEqual([]);
  });

  it("names the transition when it began after the last poll", async () => {
    const { front, controller } = await watchProjector();
    front.state.power = "cooling";

    await expect(controller.setPower("front", true)).rejects.toMatchObject({ reason: "cooling" });
  });

  it("succeeds when a projector refuses a power state that it already has", async () => {
    const { controller } = await watchProjector({ deviations: { responses: { "POWR 1": "ERR3" } } });
    await expect(controller.setPower("front", true)).resolves.toBeUndefined();
  });

  it("reads again when the first read-back does not show the command yet", async () => {
    const { front, controller } = await watchProjector({
      power: "off",
      deviations: { responses: { "POWR 1": "OK" } },
    });
    await controller.setPower("front", true);

    expect(front.commands.slice(3)).toEqual(["POWR 1", "POWR ?", "POWR ?"]);
  });

  it("marks the status unknown when a command cannot connect", async () => {
    const { front, controller, getStatus } = await watchProjector();
    await front.stop();

    await expect(controller.setMute("front", true)).rejects.toMatchObject({ reason: "disconnected" });
    expect(getStatus("front").power).toBe("unknown");
  });

  it("connects first to the working projector when several are switched together", async () => {
    const { controller, device, front } = await createAbsentAndWorkingProjectors();
    await Promise.allSettled([controller.setPower("absent", false), controller.setPower("front", false)]);

    expect(device.log.destinations[0].port).toBe(front.port);
  });

  it("rejects an id that the venue does not have", async () => {
    const { controller } = await createController({});
    await expect(controller.setPower("deleted", true)).rejects.toMatchObject({ reason: "notFound" });
  });

  it("reads the status with faults without a visit", async () => {
    const front = await startTestProjector({ password: "secret", errorStatus: "010000" });
    const { controller } = await createController({ front }, "secret");

    expect(await controller.readStatus("front")).toEqual({
      power: "on",
      isMuted: false,
      failure: null,
      lampHours: [1240],
      faults: [{ part: "lamp", severity: "warning" }],
    });
  });
});
