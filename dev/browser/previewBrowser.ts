import { createServer } from "node:http";
import { chromium, type Browser } from "playwright-core";
import sirv from "sirv";
import which from "which";
import { DEMO_PORTS, PREVIEW_ORIGINS } from "../demo/addresses";
import { PREVIEW_OUTPUT_DIRECTORY } from "../expoCli";
import { listen } from "../fakes/listen";
import { startRelay } from "../relay/server";

export interface PreviewBrowser {
  browser: Browser;
  stop(): Promise<void>;
}

/** Serves the exported preview with its relay, and starts Chromium from `CHROMIUM_PATH` or the PATH. */
export async function startPreviewBrowser(): Promise<PreviewBrowser> {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which("chromium"));
  const server = createServer(sirv(PREVIEW_OUTPUT_DIRECTORY));
  await listen(server, { port: DEMO_PORTS.preview });
  const relay = await startRelay(DEMO_PORTS.relay, PREVIEW_ORIGINS);
  const browser = await chromium.launch({
    executablePath,
    args: ["--disable-quic", "--font-render-hinting=none"],
  });
  return {
    browser,
    async stop() {
      await browser.close();
      await relay.stop();
      server.close();
    },
  };
}
