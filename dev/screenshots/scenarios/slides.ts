import { loadItems } from "../../fakes/openlp/service";
import { DEMO_PORTS } from "../../demo/addresses";
import type { Scenario, ScenarioContext } from "../scenario";

const SYSTEM_PATH = "/api/v2/core/system";

async function editServer({ t, fill, press }: ScenarioContext, label: string, text: string): Promise<void> {
  await press(t("common.edit"));
  await fill(label, text);
  await press(t("common.save"));
}

export const captureOpenLp: Scenario = async ({ t, page, venue, openVenue, find, press, capture }) => {
  const { openLp } = venue.slides;
  await openVenue(t("tabs.Slides"));
  await press(t("slides.next"));
  await capture("live");
  openLp.update({ slideIndex: 7 });
  await press(t("slides.blank"));
  await capture("last-slide-blank");
  await press(t("slides.unblank"));
  if (await find(t("slides.service")).isVisible()) {
    await press(t("slides.service"));
    await capture("service");
  }
  await press("Notices");
  await capture("pictures");

  const title = "Responsive reading for the dedication of the new community hall";
  const slides = Array.from({ length: 200 }, (_, index) => ({ text: `${index + 1}. ${title}` }));
  const items = loadItems([{ title, plugin: "custom", slides }, ...openLp.state.items]);
  openLp.update({ items, liveItem: items[0], slideIndex: 149 });
  await capture("long-item");
  openLp.setPassword("demo-password");
  await find(t("slides.problem.loginMissing.title")).waitFor();
  await capture("login-needed");
  openLp.setPassword(null);
  openLp.update({ liveItem: null });
  await find(t("slides.problem.loginMissing.title")).waitFor({ state: "hidden" });
  await page.getByText(t("slides.nothingLiveTitle")).last().waitFor();
  await capture("nothing-live");
  openLp.update({ liveItem: items[1], slideIndex: 0 });
  await find(t("slides.slide", { number: 1 })).waitFor();
  await openLp.stop();
  await capture("connection-lost");
};

export const captureNoServer: Scenario = async (context) => {
  const { t, page, venue, openVenue, capture } = context;
  venue.slides.openLp.faults.unansweredPaths = /./;
  await openVenue(t("tabs.Slides"));
  await capture("connecting");
  await page.getByText(t("slides.problem.unreachable.title")).last().waitFor();
  await capture("unreachable");
  await editServer(context, t("profiles.slideHost"), "");
  await capture("no-server");
};

export const captureProPresenter: Scenario = async (context) => {
  const { t, page, venue, openVenue, capture } = context;
  const { openLp, proPresenter } = venue.slides;
  openLp.faults.responses.set(SYSTEM_PATH, { status: 404 });
  await openVenue(t("tabs.Slides"));
  await capture("unrecognized");
  proPresenter.state.cueIndex = 2;
  await editServer(context, t("profiles.slidePort"), String(DEMO_PORTS.proPresenter));
  await capture("propresenter");
  proPresenter.faults.responses.set("/v1/presentation/active", { status: 200, body: { presentation: null } });
  proPresenter.state.isInPlaylist = false;
  await page.getByText(t("slides.excerptTitle")).last().waitFor();
  await capture("propresenter-excerpt");
};
