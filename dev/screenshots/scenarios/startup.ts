import type { Scenario } from "../scenario";

export const captureDatabaseFailure: Scenario = async ({ t, page, openApp, capture }) => {
  // The preview's SQLite runs in a worker.
  await page.addInitScript(() => Reflect.deleteProperty(window, "Worker"));
  await openApp();
  await page.getByText(t("startup.databaseFailedTitle")).waitFor();
  await capture("database-failed");
};

export const captureRenderError: Scenario = async ({ t, page, openVenue, press, capture }) => {
  await openVenue();
  // The Output tab formats numbers while it renders.
  await page.evaluate(() => Reflect.set(Number.prototype, "toLocaleString", null));
  await press(t("tabs.Output"), "tab");
  await page.getByText(t("startup.renderFailedTitle")).waitFor();
  await capture("render-error");
};

export const captureNewerDatabase: Scenario = async ({ t, page, openApp, capture }) => {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source === "PRAGMA user_version") message.data.source = "SELECT 999 AS user_version";
      postMessage.call(this, message);
    };
  });
  await openApp();
  await page.getByText(t("startup.databaseNewerTitle")).waitFor();
  await capture("database-newer");
};
