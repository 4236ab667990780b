import { describe, expect, it } from "vitest";
import { createSlideSession, watchSlides } from "../../support/slideSession";
import { countRequests, startTestProPresenter, TEST_SONG } from "../../support/testSlides";
import { waitUntil } from "../../support/waitUntil";

function listTexts({ snapshot }) {
  return snapshot.item.slides.map(({ text }) => text);
}

describe("ProPresenter's slide order", () => {
  it("is the playlist item's arrangement, repeats included", async () => {
    const { getState } = await watchSlides(await startTestProPresenter());
    expect(listTexts(getState())).toEqual(["Chorus", "Verse one", "Verse two", "Chorus", "Bridge"]);
  });

  it("is the stored order for a playlist item without an arrangement", async () => {
    const { getState } = await watchSlides(
      await startTestProPresenter({ playlist: [{ document: TEST_SONG }] }),
    );
    expect(listTexts(getState())).toEqual(["Verse one", "Verse two", "Chorus", "Bridge"]);
  });

  it("is the library's arrangement outside a playlist", async () => {
    const proPresenter = await startTestProPresenter();
    proPresenter.state.isInPlaylist = false;

    expect(listTexts((await watchSlides(proPresenter)).getState())).toEqual(["Bridge", "Chorus"]);
  });

  it("is rebuilt when the same song follows in another arrangement", async () => {
    const playlist = ["Full", "Short"].map((arrangement) => ({ document: TEST_SONG, arrangement }));
    const proPresenter = await startTestProPresenter({ playlist });
    const { getState } = await watchSlides(proPresenter);

    proPresenter.state.entryIndex = 1;

    await waitUntil(() => expect(listTexts(getState())).toEqual(["Bridge", "Chorus"]));
  });

  it("is downloaded once for all slides of an item", async () => {
    const proPresenter = await startTestProPresenter();
    const { getState } = await watchSlides(proPresenter);

    proPresenter.state.cueIndex = 3;

    await waitUntil(() => expect(getState().snapshot.liveIndex).toBe(3));
    expect(countRequests(proPresenter, "presentation/active")).toBe(1);
  });

  it("includes a thumbnail from the server for a slide without text", async () => {
    const document = { name: "Notices", groups: { Pictures: [{ text: " \r" }] } };
    const proPresenter = await startTestProPresenter({ playlist: [{ document }] });

    expect((await watchSlides(proPresenter)).getState().snapshot.item.slides[0].pictureUri).toBe(
      `http://127.0.0.1:${proPresenter.port}/v1/playlist/Sunday/0/thumbnail/0?quality=400`,
    );
  });
});

describe("ProPresenter commands", () => {
  it("advance three slides for three quick calls", async () => {
    const proPresenter = await startTestProPresenter();
    const { slides } = await watchSlides(proPresenter);

    await Promise.all([slides.showNextSlide(), slides.showNextSlide(), slides.showNextSlide()]);

    expect(proPresenter.state.cueIndex).toBe(3);
  });

  it("jump without leaving the playlist", async () => {
    const proPresenter = await startTestProPresenter();
    const { slides } = await createSlideSession(proPresenter);

    await slides.showSlide(4);

    expect(proPresenter.state).toMatchObject({ cueIndex: 4, isInPlaylist: true });
  });

  it("jump on a version without the playlist route", async () => {
    const proPresenter = await startTestProPresenter({ isLegacy: true, playlist: [{ document: TEST_SONG }] });
    const { slides } = await watchSlides(proPresenter);

    await slides.showSlide(2);

    expect(proPresenter.state.cueIndex).toBe(2);
  });

  it("keep the slides listed while blank", async () => {
    const { slides, getState } = await watchSlides(await startTestProPresenter());

    await slides.setBlank(true);

    expect(getState().snapshot).toMatchObject({
      isBlank: true,
      liveIndex: 0,
      item: { title: "Amazing Grace" },
    });
  });

  it("restore the blanked slide without a watcher", async () => {
    const proPresenter = await startTestProPresenter();
    proPresenter.state.cueIndex = 2;
    const { slides } = await createSlideSession(proPresenter);

    await slides.setBlank(true);
    await slides.setBlank(false);

    expect(countRequests(proPresenter, "/v1/playlist/Sunday/0/2/trigger")).toBe(1);
  });

  it("go on from the blanked slide", async () => {
    const proPresenter = await startTestProPresenter();
    const { slides } = await watchSlides(proPresenter);
    await slides.setBlank(true);

    await Promise.all([slides.showNextSlide(), slides.showNextSlide()]);

    expect(proPresenter.state).toMatchObject({ cueIndex: 2, isCleared: false });
  });

  it("report a slide that cannot be restored", async () => {
    const { slides } = await watchSlides(await startTestProPresenter({ isLegacy: true }));
    await slides.setBlank(true);

    await expect(slides.setBlank(false)).rejects.toMatchObject({ failure: "restoreFailed" });
  });
});
