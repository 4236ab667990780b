import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { createScriptedConnection } from "../../support/scriptedObs";

const AUTHENTICATION = {
  salt: "lM1GncleQOaCu9lT1yeUZhFYnqhsLLP1G5lAGo3ixaI=",
  challenge: "+IxH4CnCiqpX1rM9scsNynZzbOe4KhDeYcTNS3PDaeY=",
};

describe("handshake", () => {
  it("answers the challenge from the protocol's example", async () => {
    const { socket } = createScriptedConnection("supersecretpassword");
    await socket.sendHello({ authentication: AUTHENTICATION });
    expect(socket.sent[0].d.authentication).toBe("1Ct943GAT+6YQUUX47Ia/ncufilbe6+oD6lY+5kaCu4=");
  });

  it("reports a host that does not answer within 5 s as unreachable", async () => {
    const { obs } = createScriptedConnection();
    await vi.advanceTimersByTimeAsync(5000);
    expect(obs.store.getState().failure).toBe("unreachable");
  });

  it("reports a server that sends no Hello as unsupported", async () => {
    const { obs, socket } = createScriptedConnection();
    socket.handlers.onOpen();
    await vi.advanceTimersByTimeAsync(5000);
    expect(obs.store.getState().failure).toBe("unsupportedVersion");
  });

  it.each([
    [4009, "wrongPassword"],
    [1001, "wrongPassword"],
    [4010, "unsupportedVersion"],
    [1006, "unreachable"],
  ])("reports close code %i after the password as %s", async (code, expectedFailure) => {
    const { obs, socket } = createScriptedConnection("secret");
    await socket.sendHello({ authentication: AUTHENTICATION });
    await socket.drop(code);
    expect(obs.store.getState().failure).toBe(expectedFailure);
  });
});

describe("requests", () => {
  it("times out after 5 s while other messages keep the link alive", async () => {
    const { obs, socket } = createScriptedConnection();
    await socket.accept();
    const rejection = expect(obs.request("GetStats")).rejects.toThrow("no response within 5000 ms");

    await vi.advanceTimersByTimeAsync(3000);
    await socket.emit("EventFromANewerVersion", { unknownField: true });
    await vi.advanceTimersByTimeAsync(2000);

    await rejection;
    expect(obs.store.getState().status).toBe("connected");
  });

  it("sends a request again after status 207", async () => {
    const { obs, socket } = createScriptedConnection();
    await socket.accept();
    const response = obs.request("GetStats");

    await socket.respond(socket.findRequests("GetStats")[0], undefined, 207);
    await vi.advanceTimersByTimeAsync(250);
    await socket.respond(socket.findRequests("GetStats")[1], { cpuUsage: 4 });

    expect(await response).toEqual({ cpuUsage: 4 });
  });

  it("never throws on an arbitrary message", async () => {
    const message = fc
      .record({ op: fc.integer({ min: 0, max: 9 }), d: fc.jsonValue() })
      .map((value) => JSON.stringify(value));
    await fc.assert(
      fc.asyncProperty(fc.oneof(message, fc.string()), async (text) => {
        const { obs, socket } = createScriptedConnection();
        await socket.accept();
        expect(() => socket.handlers.onMessage(text)).not.toThrow();
        obs.dispose();
      }),
      { seed: 1 },
    );
  });
});

describe("scene collection switch", () => {
  async function beginSwitch() {
    const scripted = createScriptedConnection();
    await scripted.socket.accept();
    await scripted.socket.emit("CurrentSceneCollectionChanging");
    return scripted;
  }

  it("sends nothing until the switch ends", async () => {
    const { obs, socket } = await beginSwitch();

    obs.subscribeToMeters();
    await expect(obs.request("GetSceneList")).rejects.toThrow("switching scene collection");
    await vi.advanceTimersByTimeAsync(30_000);

    expect(socket.sent.map(({ op }) => op)).toEqual([1]);
  });

  it("tolerates 60 s of silence", async () => {
    const { obs } = await beginSwitch();
    await vi.advanceTimersByTimeAsync(59_999);
    expect(obs.store.getState().status).toBe("connected");
    await vi.advanceTimersByTimeAsync(1);
    expect(obs.store.getState().status).toBe("reconnecting");
  });

  it("withholds the removal events from features", async () => {
    const { obs, socket } = await beginSwitch();
    const listener = vi.fn();
    obs.onEvent("InputRemoved", listener);

    await socket.emit("InputRemoved", { inputName: "Pulpit Mic" });

    expect(listener).not.toHaveBeenCalled();
  });
});
