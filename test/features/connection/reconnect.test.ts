import { describe, expect, it, vi } from "vitest";
import { createScriptedConnection } from "../../support/scriptedObs";

async function connect() {
  const scripted = createScriptedConnection();
  await scripted.socket.accept();
  return scripted;
}

/** Lets `attemptCount` attempts fail, and returns the delay before each. */
async function failAttempts(sockets, attemptCount) {
  const delays = [];
  for (let index = 0; index < attemptCount; index += 1) {
    const droppedAt = Date.now();
    await vi.advanceTimersToNextTimerAsync();
    delays.push(sockets.at(-1).openedAt - droppedAt);
    await sockets.at(-1).drop();
  }
  return delays;
}

describe("after a drop", () => {
  it("retries after 1, 2, 4, 8 and 8 s, then fails", async () => {
    const { obs, socket, sockets } = await connect();
    await socket.drop();

    expect(await failAttempts(sockets, 5)).toEqual([1000, 2000, 4000, 8000, 8000]);
    expect(obs.store.getState()).toMatchObject({ status: "failed", failure: "unreachable" });
    expect(vi.getTimerCount()).toBe(0);
  });

  it("does not count attempts made without Wi-Fi", async () => {
    const { obs, sockets, deviceStatus } = await connect();
    deviceStatus.setState({ isOnLocalNetwork: false });

    await failAttempts(sockets, 10);

    expect(obs.store.getState().status).toBe("reconnecting");
  });

  it.each([
    ["Wi-Fi returns", { isOnLocalNetwork: false }, { isOnLocalNetwork: true }],
    ["the app returns to the foreground", { lifecycle: "background" }, { lifecycle: "active" }],
  ])("tries at once when %s, even from failed", async (_, absent, present) => {
    const { socket, sockets, deviceStatus } = await connect();
    await socket.drop();
    await failAttempts(sockets, 5);

    deviceStatus.setState(absent);
    deviceStatus.setState(present);

    expect(sockets).toHaveLength(7);
  });

  it("tries at once when the socket died while the app was suspended", async () => {
    const { socket, sockets, deviceStatus } = await connect();
    deviceStatus.setState({ lifecycle: "background" });
    deviceStatus.setState({ lifecycle: "active" });

    await socket.drop();

    expect(sockets).toHaveLength(2);
  });

  it("rejects pending requests and replays none", async () => {
    const { obs, socket, sockets } = await connect();
    const rejection = expect(obs.request("StartStream")).rejects.toThrow("not connected");

    await socket.drop();
    await vi.advanceTimersByTimeAsync(1000);
    await sockets[1].accept();

    await rejection;
    expect(sockets[1].findRequests("StartStream")).toEqual([]);
  });

  it.each([
    ["kicked", 4011],
    ["wrongPassword", 4009],
  ])("never retries after %s", async (failure, code) => {
    const { obs, socket, sockets, deviceStatus } = await connect();

    await socket.drop(code);
    deviceStatus.setState({ lifecycle: "background", isOnLocalNetwork: false });
    deviceStatus.setState({ lifecycle: "active", isOnLocalNetwork: true });
    await vi.advanceTimersByTimeAsync(60_000);

    expect(sockets).toHaveLength(1);
    expect(obs.store.getState()).toMatchObject({ status: "failed", failure });
  });
});

describe("heartbeat", () => {
  it("sends one request each second", async () => {
    const { socket } = await connect();
    await vi.advanceTimersByTimeAsync(3000);
    expect(socket.findRequests("GetStudioModeEnabled")).toHaveLength(3);
  });

  it("treats 5 s without a message as a drop", async () => {
    const { obs } = await connect();
    await vi.advanceTimersByTimeAsync(4999);
    expect(obs.store.getState().status).toBe("connected");
    await vi.advanceTimersByTimeAsync(1);
    expect(obs.store.getState().status).toBe("reconnecting");
  });

  it("sends nothing and keeps the connection in the background", async () => {
    const { obs, socket, deviceStatus } = await connect();
    deviceStatus.setState({ lifecycle: "background" });

    await vi.advanceTimersByTimeAsync(60_000);

    expect(socket.sent.map(({ op }) => op)).toEqual([1]);
    expect(obs.store.getState().status).toBe("connected");
  });
});

it("leaves no socket or timer after dispose", async () => {
  const { obs, socket } = await connect();
  obs.loadWhenReady(() => obs.request("GetStats"));

  obs.dispose();
  await vi.advanceTimersByTimeAsync(0);

  expect(socket.isClosed).toBe(true);
  expect(vi.getTimerCount()).toBe(0);
});
