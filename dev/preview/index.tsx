import { registerRootComponent } from "expo";
import App from "../../App";
import { openDatabase } from "../../src/shared/database/database";
import { seedDemoVenue } from "../demo/seedDemoVenue";
import type { DeviceControls } from "../sockets/simulatedDevice";
import { createPreviewPlatform } from "./previewPlatform";

declare global {
  interface Window {
    /** For the browser console, screenshots and the benchmark, for example `device.setWifi(false)`. */
    device: DeviceControls;
  }
}

const isFreshInstall = new URLSearchParams(location.search).has("empty");
const { platform, controls } = createPreviewPlatform(!isFreshInstall);
window.device = controls;

async function openSeededDatabase(): ReturnType<typeof platform.openDatabase> {
  if (!isFreshInstall) await seedDemoVenue(await openDatabase(platform));
  return platform.openDatabase();
}

const seededPlatform = { ...platform, openDatabase: openSeededDatabase };

registerRootComponent(() => <App platform={seededPlatform} />);
