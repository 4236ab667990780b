import { DEMO_HOST, DEMO_PORTS } from "../../demo/addresses";
import { DEMO_CAMERAS } from "../../demo/demoCameras";
import type { Scenario } from "../scenario";

export const captureControls: Scenario = async ({
  t,
  venue,
  page,
  openVenue,
  press,
  longPress,
  fill,
  capture,
}) => {
  await openVenue(t("tabs.Cameras"));
  await press(t("cameras.preset.title", { slot: 3 }));
  await capture("controls");

  await press("Stage left", "radio");
  await page.getByLabel(t("cameras.joystick")).hover();
  const bounds = await page.getByLabel(t("cameras.joystick")).boundingBox();
  await page.mouse.down();
  if (bounds) await page.mouse.move(bounds.x + bounds.width, bounds.y + bounds.height / 2, { steps: 5 });
  await capture("dragging");
  await page.mouse.up();

  await longPress(t("cameras.preset.title", { slot: 3 }));
  await fill(t("common.name"), "Communion tables");
  await capture("preset-editor");
  await press(t("cameras.preset.store"));
  await capture("preset-confirmation");
  await press(t("cameras.preset.confirm"));
  await press(t("cameras.position.title", { slot: 3 }));
  await capture("position-editor");
  await press(t("common.cancel"));

  for (const camera of venue.cameras.devices) camera.quirks.replyStyle = "silent";
  await press(t("cameras.preset.title", { slot: 2 }));
  await page.getByText(t("cameras.notResponding")).waitFor();
  await capture("not-responding");
  await page.evaluate(() => window.device.setWifi(false));
  await capture("no-wifi");
};

export const captureSetup: Scenario = async ({ t, page, openVenue, press, fill, capture }) => {
  const longName = "Rear balcony wide angle above the doors";
  await openVenue(t("tabs.Cameras"));
  await press(t("common.moreFor", { name: "Centre" }));
  await capture("options");
  await press(t("cameras.preset.menuTitle"));
  await capture("slot-choice");
  await press(t("common.cancel"));
  await press(t("cameras.add"));
  await fill(t("cameras.address"), "9");
  await press(t("common.save"));
  await capture("editor-errors");

  await fill(t("common.name"), longName);
  await fill(t("cameras.address"), "1");
  await fill(t("cameras.host"), `${DEMO_HOST}:${DEMO_PORTS.firstCamera}`);
  await press(t("cameras.test"));
  await page.getByText(t("cameras.testPassed")).scrollIntoViewIfNeeded();
  await capture("editor-tested");
  await press(t("cameras.source"));
  await capture("source-choice");
  await press(t("cameras.noSource"));
  await page.getByText(t("cameras.isTiltInverted")).scrollIntoViewIfNeeded();
  await capture("editor-end");
  await press(t("common.save"));
  await page.getByRole("radio", { name: longName }).scrollIntoViewIfNeeded();
  await capture("long-name-unlinked");
  await press(t("tabs.Settings"), "tab");
  await press(t("tabs.Cameras"));
  await capture("list");
};

export const captureEmpty: Scenario = async ({ t, openVenue, press, capture }) => {
  await openVenue(t("tabs.Cameras"));
  for (const { name } of DEMO_CAMERAS) {
    await press(t("common.moreFor", { name }));
    await press(t("cameras.editTitle"));
    await press(t("cameras.delete"));
    if (name === "Centre") await capture("delete");
    await press(t("common.delete"));
  }
  await capture("empty");
};
