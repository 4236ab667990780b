import type { FakeObs } from "../fakes/obs/fakeObs";
import { startDemoObs } from "./startDemoObs";

export interface DemoVenue {
  obs: FakeObs;
  stop(): Promise<void>;
}

/** Starts every stand-in device on its demo port of `host`. */
export async function startDemoVenue(host: string): Promise<DemoVenue> {
  const obs = await startDemoObs(host);
  return { obs, stop: obs.stop };
}
