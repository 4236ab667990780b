import type { Scenario } from "../scenario";

const LONG_NAME = "Baptistry wireless lapel microphone, left side";
const DRAG_DISTANCE = 80;

export const captureMixer: Scenario = async ({ t, page, venue, openVenue, find, press, capture }) => {
  await openVenue(t("tabs.Audio"));
  await capture("mixer");
  await venue.obs.execute("SetInputName", { inputName: "Band Mix", newInputName: LONG_NAME });
  await find(LONG_NAME).waitFor();
  const thumb = await page
    .getByTestId(`thumb ${t("audio.volume", { name: "Desktop Audio" })}`)
    .last()
    .boundingBox();
  if (!thumb) throw new Error("The fader of Desktop Audio is not visible");
  const centerY = thumb.y + thumb.height / 2;
  await page.mouse.move(thumb.x + thumb.width / 2, centerY);
  await page.mouse.down();
  await page.mouse.move(thumb.x + thumb.width / 2 + DRAG_DISTANCE, centerY, { steps: 10 });
  await capture("drag-and-long-name");
  await page.mouse.up();
  await press("Pulpit Mic");
  await capture("filters");
  await page.evaluate(() => window.device.setWifi(false));
  await capture("filters-disconnected");
  await press(t("common.done"));
  await capture("disconnected");
};

export const captureVisibility: Scenario = async ({ t, venue, openVenue, press, capture }) => {
  await venue.obs.execute("SetInputName", { inputName: "Band Mix", newInputName: LONG_NAME });
  await openVenue(t("tabs.Audio"));
  await press(t("audio.visibility.edit"));
  await press("Desktop Audio", "checkbox");
  await capture("visibility");
  for (const name of [LONG_NAME, "Handheld 1", "Playback", "Pulpit Mic", "Room"])
    await press(name, "checkbox");
  await press(t("common.done"));
  await capture("all-hidden");
};

export const captureEmptyStates: Scenario = async ({ t, venue, openVenue, press, capture }) => {
  await openVenue(t("tabs.Audio"));
  await press("Band Mix");
  await capture("no-filters");
  venue.obs.inputs.load([]);
  await capture("source-removed");
  await press(t("common.done"));
  await capture("no-sources");
};
