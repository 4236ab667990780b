import { registerRootComponent } from "expo";
import App from "../../App";
import { openDatabase } from "../../src/shared/database/database";
import { seedBenchmarkVenue } from "../benchmark/seedBenchmarkVenue";
import { isVenueName, VENUE_SIZES } from "../benchmark/venues";
import { seedDemoVenue } from "../demo/seedDemoVenue";
import type { DeviceControls } from "../sockets/simulatedDevice";
import { createPreviewPlatform } from "./previewPlatform";

declare global {
  interface Window {
    /** For the browser console, screenshots and the benchmark, for example `device.setWifi(false)`. */
    device: DeviceControls;
  }
}

const query = new URLSearchParams(location.search);
const benchmarkVenueName = query.get("benchmark");
const isDemo = !query.has("empty") && benchmarkVenueName === null;
const { platform, controls } = createPreviewPlatform(isDemo);
window.device = controls;

async function openSeededDatabase(): ReturnType<typeof platform.openDatabase> {
  if (isDemo) await seedDemoVenue(await openDatabase(platform));
  if (isVenueName(benchmarkVenueName)) {
    await seedBenchmarkVenue(await openDatabase(platform), VENUE_SIZES[benchmarkVenueName]);
  }
  return platform.openDatabase();
}

const seededPlatform = { ...platform, openDatabase: openSeededDatabase };

registerRootComponent(() => <App platform={seededPlatform} />);
