import { describe, expect, it } from "vitest";
import { MAX_HTTP_BODY_BYTE_COUNT } from "../../src/platform/sockets";
import { createSlideSession, watchSlides } from "../support/slideSession";
import { OPENLP_PASSWORD, startTestOpenLp, startTestProPresenter } from "../support/testSlides";
import { waitUntil } from "../support/waitUntil";

const LIVE_ITEM_PATH = "/api/v2/controller/live-items";

const FAULTS = [
  ["an HTML page", { status: 200, body: "<html>Sign in</html>" }, "unrecognized"],
  ["truncated JSON", { status: 200, body: '{"slides":[{"text":"Ama' }, "unrecognized"],
  ["binary data", { status: 200, body: Buffer.from("ffd8ffe000", "hex") }, "unrecognized"],
  ["status 500", { status: 500, body: {} }, "unrecognized"],
  ["an oversized body", { status: 200, contentLength: MAX_HTTP_BODY_BYTE_COUNT + 1 }, "unrecognized"],
  ["a connection that closes midway", { status: 200, body: "{", contentLength: 100 }, "unreachable"],
] as const;

describe.each([
  ["OpenLP", "/api/v2/core/system", startTestOpenLp],
  ["OpenLP", LIVE_ITEM_PATH, startTestOpenLp],
  ["OpenLP", "/api/v2/service/items", startTestOpenLp],
  ["ProPresenter", "/version", startTestProPresenter],
  ["ProPresenter", "/v1/presentation/slide_index", startTestProPresenter],
  ["ProPresenter", "/v1/playlist/active", startTestProPresenter],
  ["ProPresenter", "/v1/status/slide", startTestProPresenter],
  ["ProPresenter", "/v1/presentation/active", startTestProPresenter],
])("%s answering %s", (_program, path, startServer) => {
  it.each(FAULTS)("with %s is reported, and a retry recovers", async (_name, response, failure) => {
    const server = await startServer();
    server.faults.responses.set(path, response);

    const { slides, getState } = await watchSlides(server);
    expect(getState()).toMatchObject({ isCurrent: false, failure, snapshot: null });
    server.faults.responses.clear();
    slides.retry();

    await waitUntil(() => expect(getState().snapshot?.item.title).toBe("Amazing Grace"));
  });
});

describe("OpenLP", () => {
  it.each([
    ["truncated", '{"results":{"item":"'],
    ["binary", Buffer.from("fffe00", "hex")],
    [
      "oversized",
      JSON.stringify({ results: { item: "", slide: 0, service: 0, padding: "a".repeat(16_384) } }),
    ],
  ])("keeps its slides through a frame that is %s, and follows again by itself", async (_name, frame) => {
    const openLp = await startTestOpenLp();
    const { getState } = await watchSlides(openLp);
    const { snapshot } = getState();

    openLp.sendFrame(frame);
    await waitUntil(() => expect(getState()).toMatchObject({ failure: "unrecognized", snapshot }));
    openLp.update({ slideIndex: 2 });

    await waitUntil(() => expect(getState()).toMatchObject({ failure: null, snapshot: { liveIndex: 2 } }));
  });

  it.each([
    ["WebSocket port 0", "/api/v2/core/system", { login_required: false, websocket_port: 0 }],
    ["an item id of 257 characters", LIVE_ITEM_PATH, { id: "a".repeat(257), slides: [] }],
    ["100,000 nested arrays", LIVE_ITEM_PATH, "[".repeat(100_000) + "]".repeat(100_000)],
  ])("is not recognized with %s", async (_name, path, body) => {
    const openLp = await startTestOpenLp();
    openLp.faults.responses.set(path, { status: 200, body });

    expect((await watchSlides(openLp)).getState().failure).toBe("unrecognized");
  });

  it("has a slide's text cut at 4,000 characters", async () => {
    const items = [{ title: "Reading", plugin: "custom", slides: [{ text: "a".repeat(1_000_000) }] }];

    const { getState } = await watchSlides(await startTestOpenLp({ items }));

    expect(getState().snapshot.item.slides[0].text).toHaveLength(4000);
  });

  it("accepts the next command after a login token that no header can carry", async () => {
    const openLp = await startTestOpenLp({ password: OPENLP_PASSWORD });
    const { slides } = await createSlideSession(openLp, { slidePassword: OPENLP_PASSWORD });
    openLp.faults.responses.set("/api/v2/core/login", { status: 200, body: { token: "first\nsecond" } });
    await expect(slides.showNextSlide()).rejects.toThrow();
    openLp.faults.responses.clear();

    await slides.showNextSlide();

    expect(openLp.state.slideIndex).toBe(1);
  });
});
