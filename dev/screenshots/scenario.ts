import type { TFunction } from "i18next";
import type { Locator, Page } from "playwright-core";
import { createI18n } from "../../src/i18n";
import type { Language } from "../../src/i18n/resources";
import { PREVIEW_URL } from "../demo/addresses";
import { DEMO_VENUE_NAME } from "../demo/seedDemoVenue";
import type { DemoVenue } from "../demo/startDemoVenue";

type Role = Parameters<Page["getByRole"]>[0];

/** Long enough for fades and for the first pictures. */
const SETTLE_DELAY_MS = 700;
const LONG_PRESS_MS = 700;

export interface ScenarioContext {
  page: Page;
  /** Freshly started for each scenario. */
  venue: DemoVenue;
  t: TFunction;
  /** Loads the preview; `query` is for example "?empty". */
  openApp(query?: string): Promise<void>;
  /** Loads the preview and enters the demo venue, optionally on the tab with this title. */
  openVenue(tabTitle?: string): Promise<void>;
  /** The topmost visible control whose accessible name starts with `name`. */
  find(name: string, role?: Role): Locator;
  press(name: string, role?: Role): Promise<void>;
  longPress(name: string): Promise<void>;
  fill(label: string, text: string): Promise<void>;
  capture(stateName: string): Promise<void>;
}

/** Each file in scenarios/ exports functions of this type. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

export function createScenarioContext(
  page: Page,
  venue: DemoVenue,
  language: Language,
  saveScreenshot: (stateName: string) => Promise<void>,
): ScenarioContext {
  const { t } = createI18n(language);

  function find(name: string, role: Role = "button"): Locator {
    const prefix = new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, "\\$&")}`);
    return page.getByRole(role, { name: prefix }).last();
  }

  async function openApp(query = ""): Promise<void> {
    await page.goto(PREVIEW_URL + query);
  }

  return {
    page,
    venue,
    t,
    find,
    openApp,
    async openVenue(tabTitle = t("tabs.Control")) {
      await openApp();
      await find(DEMO_VENUE_NAME).click();
      await find(tabTitle, "tab").click();
    },
    press: (name, role) => find(name, role).click(),
    longPress: (name) => find(name).click({ delay: LONG_PRESS_MS }),
    fill: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
    async capture(stateName) {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await saveScreenshot(stateName);
    },
  };
}
