import type { Scenario, ScenarioContext } from "../scenario";

const DROP_DELAY_MS = 1500;

async function openCueList({ t, openVenue, press }: ScenarioContext): Promise<void> {
  await openVenue(t("tabs.Settings"));
  await press(t("settings.cues"));
}

async function dragLastRowUp({ page, capture }: ScenarioContext, stateName: string): Promise<void> {
  const handle = page.getByTestId("drag-handle").last();
  await handle.hover();
  const { x = 0, y = 0 } = (await handle.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(x + 20, y - 120, { steps: 20 });
  await capture(stateName);
  await page.mouse.up();
  await page.waitForTimeout(DROP_DELAY_MS);
}

export const captureRun: Scenario = async ({ t, page, venue, openVenue, press, longPress, capture }) => {
  await openVenue();
  await capture("buttons");
  await venue.obs.execute("SetStudioModeEnabled", { studioModeEnabled: true });
  await venue.obs.execute("RemoveInput", { inputName: "Band Mix" });
  await capture("missing-target-studio");
  await longPress(t("cues.runLabel", { name: "Sermon" }));
  await capture("steps");
  await press(t("common.close"));
  await press(t("cues.runLabel", { name: "Sermon" }));
  await capture("running");
  await press("Sermon ·");
  await page.getByText(t("cues.run.failed", { count: 1 }), { exact: true }).waitFor();
  await capture("failed-card");
  await press(t("common.close"));
  await capture("failed");
};

export const captureEditor: Scenario = async (context) => {
  const { t, venue, find, press, fill, capture } = context;
  await openCueList(context);
  await dragLastRowUp(context, "list-dragging");
  await capture("list-reordered");
  await venue.obs.execute("RemoveInput", { inputName: "Band Mix" });
  await press("Sermon");
  await fill(t("common.name"), "Sermon, with the visiting speaker's deck");
  await capture("editor");
  await press(t("cues.addStep"));
  await capture("step-types");
  await press(t("cues.stepType.volume"));
  await press("Room");
  await capture("volume");
  await press(t("common.done"));
  await find(t("cues.delete")).scrollIntoViewIfNeeded();
  await capture("editor-end");
  await press(t("cues.slideAction.blank"));
  await capture("step-menu");
  await press(t("cues.removeStep"));
  await press(t("common.save"));
  await find(t("common.save")).waitFor({ state: "hidden" });
  await press(t("common.done"));
  await press(t("tabs.Control"), "tab");
  await capture("long-name");
};

export const captureEmpty: Scenario = async (context) => {
  const { t, press, capture } = context;
  await openCueList(context);
  for (const name of ["Open", "Worship", "Sermon"]) {
    await press(name);
    await press(t("cues.delete"));
    await press(t("common.delete"));
  }
  await capture("empty");
  await press(t("cues.add"));
  await press(t("common.save"));
  await capture("editor-errors");
};
