import { createServices } from "../../src/app/services";
import { createVenueSession } from "../../src/app/venueSession";
import { createI18n } from "../../src/i18n";
import { buildProfile } from "./builders";
import { registerCleanup } from "./cleanup";
import { createTestDevice } from "./testDevice";
import { buildSlideFields } from "./testSlides";
import { waitUntil } from "./waitUntil";

/** The slide controller of a venue that points at `server` and has no OBS connection. */
export async function createSlideSession(server, overrides = {}) {
  const device = await createTestDevice();
  const services = await createServices(device.platform, createI18n("en"));
  const profile = { id: "venue", ...buildProfile(buildSlideFields(server, overrides)) };
  const session = createVenueSession(services, profile);
  registerCleanup(services.dispose);
  registerCleanup(session.dispose);
  return { device, session, slides: session.slides, getState: session.slides.store.getState };
}

/** The same, watched, after its first read has succeeded or failed. */
export async function watchSlides(server, overrides = {}) {
  const context = await createSlideSession(server, overrides);
  context.slides.watch();
  await waitUntil(() => {
    const { isCurrent, failure } = context.getState();
    if (!isCurrent && !failure) throw new Error("The first read has not settled");
  });
  return context;
}
