import { createHash, randomUUID } from "node:crypto";
import type { Page } from "playwright-core";
import { encodeVenueLink } from "../../../src/features/sharing/venueLink";
import { DEMO_HOST, DEMO_OBS_PASSWORD, DEMO_PORTS } from "../../demo/addresses";
import { DEMO_VENUE_NAME } from "../../demo/seedDemoVenue";
import type { Scenario } from "../scenario";

function openLink(page: Page, link: string): Promise<void> {
  return page.evaluate((url) => window.device.openLink(url), link);
}

export const captureShareAndImport: Scenario = async ({
  t,
  page,
  openApp,
  press,
  longPress,
  fill,
  capture,
}) => {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await openApp();
  await longPress(DEMO_VENUE_NAME);
  await press(t("sharing.shareVenue"));
  await capture("share");
  await press(t("sharing.sendLink"));
  await press(t("common.done"));
  await press(t("profiles.add"));
  await press(t("sharing.pasteLink"));
  await press(t("sharing.next"));
  await capture("paste-error");
  await fill(t("sharing.linkLabel"), await page.evaluate(() => navigator.clipboard.readText()));
  await press(t("sharing.next"));
  await capture("review");
  await page.getByText(t("sharing.summaryTitle")).evaluate((heading) => heading.scrollIntoView());
  await capture("review-summary");
  await press(t("sharing.add"));
  await capture("added");
};

export const captureLinks: Scenario = async ({ page, openApp, capture }) => {
  await openApp("?empty");
  await openLink(page, `obsws://${DEMO_HOST}:${DEMO_PORTS.obs}/${DEMO_OBS_PASSWORD}`);
  await capture("obs-link");
  await openLink(page, "boothless://venue/1/truncated");
  await capture("damaged");
  await openLink(page, "boothless://venue/2/future");
  await capture("newer-version");
};

export const captureLargeVenue: Scenario = async ({ t, page, openApp, press, longPress, capture }) => {
  const name = "North Campus Youth and Family Auditorium";
  const link = await encodeVenueLink(
    { computeDigest: async (_, text) => createHash("sha256").update(text).digest("hex") },
    {
      name,
      host: "production-computer-north-campus.local",
      port: 4456,
      slideHost: null,
      slidePort: null,
      slideUsername: null,
      hasPassword: true,
      hasSlidePassword: false,
      hasLockPin: true,
      cameras: [],
      projectors: [
        { name: "Balcony overflow projector, stage left", host: DEMO_HOST, port: 4352, hasPassword: true },
      ],
      cues: [],
      hiddenInputNames: Array.from({ length: 80 }, () => `Input ${randomUUID()}`),
      hiddenSceneNames: [],
    },
  );
  await openApp("?empty");
  await openLink(page, link);
  await capture("review-long-names");
  await press(t("sharing.add"));
  await longPress(name);
  await press(t("sharing.shareVenue"));
  await capture("share-without-code");
};
