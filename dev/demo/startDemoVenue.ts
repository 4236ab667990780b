import type { FakeObs } from "../fakes/obs/fakeObs";
import { startDemoCameras, type DemoCameras } from "./startDemoCameras";
import { startDemoObs } from "./startDemoObs";
import { startDemoProjectors, type DemoProjectors } from "./startDemoProjectors";
import { startDemoSlides, type DemoSlides } from "./startDemoSlides";

export interface DemoVenue {
  obs: FakeObs;
  cameras: DemoCameras;
  slides: DemoSlides;
  projectors: DemoProjectors;
  stop(): Promise<void>;
}

/** Starts every stand-in device on its demo port of `host`. */
export async function startDemoVenue(host: string): Promise<DemoVenue> {
  const obs = await startDemoObs(host);
  const devices = {
    obs,
    cameras: await startDemoCameras(host, obs),
    slides: await startDemoSlides(host),
    projectors: await startDemoProjectors(host),
  };
  return {
    ...devices,
    async stop() {
      await Promise.all(Object.values(devices).map((device) => device.stop()));
    },
  };
}
