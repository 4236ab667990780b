import { fireEvent, screen } from "@testing-library/react-native";
import { openVenue, press, typeText } from "../support/app";
import { readPushState } from "../support/openLpOperator";
import { buildSlideFields, OPENLP_PASSWORD } from "../support/testSlides";
import { waitUntil } from "../support/waitUntil";

export function openSlides(server, overrides = {}) {
  return openVenue({ profile: buildSlideFields(server, overrides), tab: "Slides" });
}

export function findLiveSlide(slideNumber: number, role = "live") {
  return screen.findByRole("button", { name: new RegExp(`^Slide ${slideNumber}, ${role}`), selected: true });
}

/** The checks that run against both the stand-in and real OpenLP. */
export function defineOpenLpChecks(startOpenLp) {
  test("check 12: Next advances the live slide highlight", async () => {
    const openLp = await startOpenLp();
    await openSlides(openLp);
    await findLiveSlide(1);

    await press("Next");

    expect(await findLiveSlide(2)).toHaveTextContent(/Praise God/);
    expect(await readPushState(openLp.port)).toMatchObject({ slide: 1 });
  });

  test("three quick taps on Next advance exactly three slides", async () => {
    const openLp = await startOpenLp();
    await openSlides(openLp);
    const nextButton = await screen.findByRole("button", { name: "Next", disabled: false });

    for (let tapCount = 0; tapCount < 3; tapCount += 1) fireEvent.press(nextButton);

    await findLiveSlide(4);
    expect(await readPushState(openLp.port)).toMatchObject({ slide: 3 });
  });

  test("Blank shows its state and can be undone", async () => {
    const openLp = await startOpenLp();
    await openSlides(openLp);

    await press("Blank");
    await findLiveSlide(1, "blanked");
    await waitUntil(async () => expect(await readPushState(openLp.port)).toMatchObject({ blank: true }));
    await press("Unblank");

    await waitUntil(async () => expect(await readPushState(openLp.port)).toMatchObject({ blank: false }));
    expect(await findLiveSlide(1)).toBeOnTheScreen();
  });

  test("a server that needs a login is controlled once the login has been entered", async () => {
    await openSlides(await startOpenLp({ password: OPENLP_PASSWORD }));

    await press(/^Login needed/);
    await typeText("OpenLP password", OPENLP_PASSWORD);
    await press("Save");
    await press("Next");

    expect(await findLiveSlide(2)).toBeOnTheScreen();
  });

  test("the service list sends an image item live, with its pictures", async () => {
    await openSlides(await startOpenLp());

    await press("Service");
    await press(/^Pictures/);

    const picture = await screen.findByTestId("slide picture 2");
    expect(picture.props.source[0].uri).toMatch(/^data:image\/png;base64,/);
  });
}
