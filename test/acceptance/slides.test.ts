import { press } from "../support/app";
import { startTestOpenLp, startTestProPresenter } from "../support/testSlides";
import { defineOpenLpChecks, findLiveSlide, openSlides } from "./openLpChecks";

defineOpenLpChecks(startTestOpenLp);

test("check 12: Next advances the highlight through ProPresenter's live arrangement", async () => {
  await openSlides(await startTestProPresenter());
  expect(await findLiveSlide(1)).toHaveTextContent(/Chorus/);

  await press("Next");

  expect(await findLiveSlide(2)).toHaveTextContent(/Verse one/);
});
