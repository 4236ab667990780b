import type { FakeObs } from "../fakes/obs/fakeObs";

export interface DemoCameras {
  stop(): Promise<void>;
}

export async function startDemoCameras(host: string, obs: FakeObs): Promise<DemoCameras> {
  return { stop: async () => {} };
}
