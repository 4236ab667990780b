import { DEMO_PROJECTORS } from "../../demo/seedDemoProjectors";
import type { Scenario } from "../scenario";

const { frontLeft, rearWall } = DEMO_PROJECTORS;
const LONG_NAME = "Overflow room and family lounge, by door";

export const captureControls: Scenario = async ({ t, page, openVenue, press, capture }) => {
  await openVenue(t("tabs.Projectors"));
  await capture("cards");
  await press(`${t("projectors.powerOn")}, ${rearWall.name}`);
  await press(`${t("projectors.powerOff")}, ${rearWall.name}`);
  await capture("warming-refusal");
  await press(t("projectors.allOff"));
  await capture("confirm-off");
  await press(t("common.cancel"));
  await page.evaluate(() => window.device.setWifi(false));
  await capture("no-wifi");
};

export const captureFailures: Scenario = async ({ t, venue, openVenue, find, capture }) => {
  venue.projectors.frontLeft.state.errorStatus = "000010";
  venue.projectors.frontRight.authentication.password = "changed";
  venue.projectors.rearWall.deviations.isSilent = true;
  await openVenue(t("tabs.Projectors"));
  await capture("warning-password-checking");
  await find(`${t("common.retry")}, ${rearWall.name}`).waitFor();
  await find(t("projectors.manage")).scrollIntoViewIfNeeded();
  await capture("unreachable");
};

export const captureSetup: Scenario = async ({ t, page, openVenue, press, fill, capture }) => {
  await openVenue(t("tabs.Projectors"));
  await press(t("projectors.manage"));
  await capture("list");
  await press(frontLeft.name);
  await capture("editor");
  await fill(t("common.name"), LONG_NAME);
  await press(t("common.save"));
  await press(t("common.done"));
  await page.getByText(LONG_NAME).first().scrollIntoViewIfNeeded();
  await capture("long-name");
  await press(t("projectors.add"));
  await fill(t("projectors.host"), "192.168.1.400");
  await press(t("common.save"));
  await capture("editor-errors");
};

export const captureDeletion: Scenario = async ({ t, openVenue, press, capture }) => {
  await openVenue(t("tabs.Projectors"));
  await press(t("projectors.manage"));
  for (const { name } of Object.values(DEMO_PROJECTORS)) {
    await press(name);
    await press(t("projectors.delete"));
    if (name === frontLeft.name) await capture("delete");
    await press(t("common.delete"));
  }
  await press(t("common.done"));
  await capture("empty");
};
