import { describe, expect, it } from "vitest";
import { createSlideSession, watchSlides } from "../../support/slideSession";
import {
  countRequests,
  OPENLP_PASSWORD,
  startTestOpenLp,
  startTestProPresenter,
} from "../../support/testSlides";
import { waitUntil } from "../../support/waitUntil";

describe("following OpenLP", () => {
  it("follows a slide change without downloading or replacing the slides", async () => {
    const openLp = await startTestOpenLp();
    const { getState } = await watchSlides(openLp);
    const { item } = getState().snapshot;

    openLp.update({ slideIndex: 2 });

    await waitUntil(() => expect(getState().snapshot.liveIndex).toBe(2));
    expect(getState().snapshot.item).toBe(item);
    expect(countRequests(openLp, "live-items")).toBe(1);
  });

  it("follows an edit of the live item", async () => {
    const openLp = await startTestOpenLp();
    const { getState } = await watchSlides(openLp);
    const liveItem = { ...openLp.state.liveItem, slides: [{ text: "Corrected" }] };

    openLp.update({ items: [liveItem], liveItem });

    await waitUntil(() => expect(getState().snapshot.item.slides).toMatchObject([{ text: "Corrected" }]));
  });

  it.each(["theme", "desktop"])("treats the %s display mode as blank", async (displayMode) => {
    const openLp = await startTestOpenLp();
    const { getState } = await watchSlides(openLp);

    openLp.update({ displayMode });

    await waitUntil(() => expect(getState().snapshot.isBlank).toBe(true));
  });

  it("notices a server that goes silent, and recovers with it", async () => {
    const openLp = await startTestOpenLp();
    const { getState } = await watchSlides(openLp);

    openLp.faults.unansweredPaths = /./;
    await waitUntil(() => expect(getState()).toMatchObject({ isCurrent: false, failure: "timeout" }));
    openLp.faults.unansweredPaths = null;

    await waitUntil(() => expect(getState()).toMatchObject({ isCurrent: true, failure: null }));
  });

  it("reports a closed WebSocket port as such", async () => {
    const openLp = await startTestOpenLp();
    await openLp.stopWebSocket();

    expect((await watchSlides(openLp)).getState().failure).toBe("updatesBlocked");
  });

  it.each([
    ["Wi-Fi", (device, isOn) => device.setWifi(isOn)],
    ["the foreground", (device, isOn) => device.setLifecycle(isOn ? "active" : "background")],
  ])("disconnects without %s and catches up when it returns", async (_name, setCondition) => {
    const openLp = await startTestOpenLp();
    const { device, getState } = await watchSlides(openLp);

    setCondition(device, false);
    await waitUntil(() => expect(openLp.getSocketCount()).toBe(0));
    openLp.update({ slideIndex: 3 });
    setCondition(device, true);

    await waitUntil(() => expect(getState()).toMatchObject({ isCurrent: true, snapshot: { liveIndex: 3 } }));
  });

  it("moves to the server that an edited profile names", async () => {
    const { session, getState } = await watchSlides(await startTestOpenLp());

    session.profile.setState({ slidePort: (await startTestProPresenter()).port });

    await waitUntil(() => expect(getState().snapshot.program).toBe("ProPresenter"));
  });

  it("closes its socket when the venue closes", async () => {
    const openLp = await startTestOpenLp();
    const { session } = await watchSlides(openLp);

    session.dispose();

    await waitUntil(() => expect(openLp.getSocketCount()).toBe(0));
  });
});

describe("OpenLP commands", () => {
  it("need no watcher and download no slides", async () => {
    const openLp = await startTestOpenLp();
    const { slides } = await createSlideSession(openLp);

    await slides.showNextSlide();

    expect(openLp.requests.map(({ path }) => path)).toEqual([
      "/api/v2/core/system",
      "/api/v2/controller/progress",
    ]);
  });

  it("are not resent after a timeout, and those queued behind are dropped", async () => {
    const openLp = await startTestOpenLp();
    const { slides } = await watchSlides(openLp);
    openLp.faults.unansweredPaths = /progress/;

    const results = await Promise.allSettled([slides.showNextSlide(), slides.showNextSlide()]);

    expect(results).toMatchObject([{ reason: { failure: "timeout" } }, { reason: { failure: "timeout" } }]);
    expect(countRequests(openLp, "progress")).toBe(1);
  });

  it("log in again when the token has changed", async () => {
    const openLp = await startTestOpenLp({ password: OPENLP_PASSWORD });
    const { slides } = await watchSlides(openLp, { slidePassword: OPENLP_PASSWORD });
    openLp.setPassword(OPENLP_PASSWORD);

    await slides.showNextSlide();

    expect(openLp.state.slideIndex).toBe(1);
  });

  it("reject when no server is set", async () => {
    const { slides } = await createSlideSession({ port: null }, { slideHost: null });
    await expect(slides.setBlank(true)).rejects.toMatchObject({ failure: "notConfigured" });
  });
});

describe("the probe", () => {
  it.each([
    [null, "missing"],
    ["incorrect", "rejected"],
    [OPENLP_PASSWORD, "accepted"],
  ])("reports the password %s as %s", async (slidePassword, login) => {
    const openLp = await startTestOpenLp({ password: OPENLP_PASSWORD });
    const { slides } = await createSlideSession(openLp, { slidePassword });

    expect(await slides.probeServer()).toEqual({ failure: null, program: "OpenLP", login });
  });

  it("sends ProPresenter no credentials", async () => {
    const proPresenter = await startTestProPresenter();
    const { slides } = await createSlideSession(proPresenter, { slidePassword: OPENLP_PASSWORD });

    expect(await slides.probeServer()).toEqual({
      failure: null,
      program: "ProPresenter",
      login: "notRequired",
    });
    expect(proPresenter.requests.map(({ method }) => method)).toEqual(["GET", "GET"]);
  });

  it("does not recognize another web server", async () => {
    const openLp = await startTestOpenLp();
    openLp.faults.responses.set("/api/v2/core/system", { status: 200, body: "<html>Router</html>" });
    const { slides } = await createSlideSession(openLp);

    expect(await slides.probeServer()).toEqual({ failure: "unrecognized" });
  });
});
