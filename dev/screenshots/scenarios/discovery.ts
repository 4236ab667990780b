import { DEMO_HOST } from "../../demo/addresses";
import type { Scenario } from "../scenario";

export const captureSearch: Scenario = async ({ t, page, openApp, press, capture }) => {
  // Loopback refuses a connection at once, whereas an unused address on Wi-Fi stays silent.
  const isSilentHost = ({ hostname }: URL): boolean => /\.\d{3}$/.test(hostname);
  await page.route(isSilentHost, () => {});
  await page.routeWebSocket(isSilentHost, () => {});
  await openApp("?empty");
  await capture("first-run");
  await press(t("discovery.find"));
  await page.getByText(DEMO_HOST).waitFor();
  await capture("scanning");
  await press(t("discovery.stop"));
  await capture("stopped");
  await press(DEMO_HOST);
  await capture("editor");
};

export const captureFailures: Scenario = async ({ t, page, venue, openApp, press, capture }) => {
  await venue.obs.stop();
  await openApp("?empty");
  await press(t("discovery.find"));
  await page.getByText(t("discovery.emptyTitle")).waitFor();
  await capture("none-found");
  await page.evaluate(() => window.device.setWifi(false));
  await press(t("discovery.searchAgain"));
  await capture("no-wifi");
  await page.evaluate(() => window.device.setLocalNetworkPermission(false));
  await press(t("discovery.searchAgain"));
  await capture("denied");
};
