import { screen } from "@testing-library/react-native";
import { findLiveSlide, openSlides } from "../acceptance/openLpChecks";
import { openVenue, press, waitForRemoval } from "../support/app";
import { OPENLP_PASSWORD, startTestOpenLp, startTestProPresenter } from "../support/testSlides";
import { waitUntil } from "../support/waitUntil";

test("without a slide server, the empty state leads to the venue editor", async () => {
  await openVenue({ tab: "Slides" });
  await screen.findByText("No slide server set");

  await press("Set up slides");

  expect(await screen.findByLabelText("Slide host")).toBeOnTheScreen();
});

test("an unreachable server is named and the controls are disabled", async () => {
  const openLp = await startTestOpenLp();
  await openLp.stop();

  await openSlides(openLp);

  expect(await screen.findByText(new RegExp(`^No answer from 127.0.0.1:${openLp.port}`))).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

test("with nothing live, an item can be chosen from the service", async () => {
  await openSlides(await startTestOpenLp({ isLive: false }));
  await screen.findByText("Nothing is live");

  await press("Choose an item");
  await press(/^Notices/);

  expect(await findLiveSlide(1)).toHaveTextContent(/Tea & café/);
});

test("a wrong password is reported while the slides stay visible", async () => {
  await openSlides(await startTestOpenLp({ password: OPENLP_PASSWORD }), { slidePassword: "incorrect" });

  expect(await screen.findByText("OpenLP login wrong")).toBeOnTheScreen();
  expect(await findLiveSlide(1)).toBeDisabled();
});

test("a tapped slide is marked at once and goes live when the server confirms it", async () => {
  await openSlides(await startTestOpenLp());

  await press(/^Slide 3/);

  expect(screen.getByRole("button", { name: "Slide 3, Through many dangers", busy: true })).toBeOnTheScreen();
  expect(await findLiveSlide(3)).toBeOnTheScreen();
});

test("the button below the slides goes on to the next item", async () => {
  await openSlides(await startTestOpenLp());

  await press("Go to Notices");

  expect(await screen.findByText("Slide 1 of 2 · Up next: Pictures")).toBeOnTheScreen();
});

test("a refused Blank shows a toast and reverts", async () => {
  const openLp = await startTestOpenLp();
  openLp.faults.responses.set("/api/v2/core/display", { status: 500 });
  await openSlides(openLp);

  await press("Blank");

  expect(await screen.findByText("The slide program refused that.")).toBeOnTheScreen();
  await waitForRemoval("Unblank");
});

test("slides work while OBS is away", async () => {
  const { obs } = await openSlides(await startTestOpenLp());
  await obs.stop();

  await press("Next");

  expect(await findLiveSlide(2)).toBeOnTheScreen();
});

test("leaving the tab closes the WebSocket", async () => {
  const openLp = await startTestOpenLp();
  await openSlides(openLp);
  await findLiveSlide(1);

  await press("Settings", "tab");

  await waitUntil(() => expect(openLp.getSocketCount()).toBe(0));
});

test("an unknown ProPresenter order shows only the live and the next text", async () => {
  await openSlides(await startTestProPresenter({ isLegacy: true }));

  expect(await screen.findByLabelText("Now, live, Chorus")).toBeOnTheScreen();
  expect(screen.getByLabelText("Then, Verse one")).toBeOnTheScreen();
});
