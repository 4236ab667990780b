import { once } from "node:events";
import { describe, expect, it } from "vitest";
import WebSocket from "ws";
import { registerCleanup } from "../support/cleanup";
import { isRealPeer } from "../support/contractPeer";
import { callOpenLp, readPushState } from "../support/openLpOperator";
import { startRealOpenLp } from "../support/realOpenLp";
import { OPENLP_PASSWORD, startTestOpenLp } from "../support/testSlides";
import { waitUntil } from "../support/waitUntil";

async function startOpenLp(options = {}) {
  const { port } = await (isRealPeer() ? startRealOpenLp(options) : startTestOpenLp(options));
  return {
    call: (route, body = undefined, token = "") => callOpenLp(port, route, body, token),
    waitForState: (expected) =>
      waitUntil(async () => expect(await readPushState(port)).toMatchObject(expected)),
  };
}

describe("OpenLP reads", () => {
  it("lists every slide of the live item, with one selected", async () => {
    const { call } = await startOpenLp();
    expect((await call("controller/live-items")).json).toMatchObject({
      title: "Amazing Grace",
      name: "songs",
      slides: [
        { tag: "V1", text: "Amazing grace\nHow sweet the sound", selected: true },
        ...["C1", "V2", "C1", "V3"].map((tag) => ({ tag, selected: false })),
      ],
    });
  });

  it("reports an empty item while nothing is live", async () => {
    const { call, waitForState } = await startOpenLp({ isLive: false });
    expect((await call("controller/live-items")).json).toEqual({});
    await waitForState({ item: "" });
  });

  it("inlines the pictures of an image item that was shown by its id", async () => {
    const { call, waitForState } = await startOpenLp();
    const { id } = (await call("service/items")).json.find(({ plugin }) => plugin === "images");

    await call("service/show", { id });

    await waitForState({ item: id, slide: 0 });
    expect((await call("controller/live-items")).json.slides[1]).toMatchObject({
      tag: 2,
      text: "second.png",
      img: expect.stringMatching(/^data:image\/png;base64,/),
    });
  });

  it("pushes a slide change as a binary frame on the port that core/system names", async () => {
    const { call } = await startOpenLp();
    const socket = new WebSocket(`ws://127.0.0.1:${(await call("core/system")).json.websocket_port}`);
    registerCleanup(() => socket.terminate());
    await once(socket, "message");
    const frames = [];
    socket.on("message", (frame, isBinary) =>
      frames.push({ ...JSON.parse(String(frame)).results, isBinary }),
    );

    await call("controller/progress", { action: "next" });

    await waitUntil(() => expect(frames.at(-1)).toMatchObject({ slide: 1, isBinary: true }));
  });
});

describe("OpenLP commands", () => {
  it("stays on the last slide after next", async () => {
    const { call, waitForState } = await startOpenLp();
    const { id } = (await call("controller/live-items")).json;

    await call("controller/show", { id: 4 });
    await call("controller/progress", { action: "next" });
    await call("controller/progress", { action: "previous" });

    await waitForState({ item: id, slide: 3 });
  });

  it("stays blank across a slide change", async () => {
    const { call, waitForState } = await startOpenLp();

    await call("core/display", { display: "blank" });
    await call("controller/progress", { action: "next" });

    await waitForState({ slide: 1, blank: true });
  });

  it("reports the desktop as display", async () => {
    const { call, waitForState } = await startOpenLp();
    await call("core/display", { display: "desktop" });
    await waitForState({ blank: false, theme: false, display: true });
  });
});

describe("OpenLP with a login", () => {
  it("allows reads but refuses commands and a wrong password", async () => {
    const { call } = await startOpenLp({ password: OPENLP_PASSWORD });

    expect((await call("core/system")).json.login_required).toBe(true);
    expect((await call("controller/progress", { action: "next" })).status).toBe(401);
    expect((await call("core/login", { username: "openlp", password: "incorrect" })).status).toBe(401);
  });

  it("accepts the token only without a Bearer prefix", async () => {
    const { call } = await startOpenLp({ password: OPENLP_PASSWORD });
    const { token } = (await call("core/login", { username: "openlp", password: OPENLP_PASSWORD })).json;

    expect((await call("controller/progress", { action: "next" }, `Bearer ${token}`)).status).toBe(401);
    expect((await call("controller/progress", { action: "next" }, token)).status).toBe(204);
  });
});
