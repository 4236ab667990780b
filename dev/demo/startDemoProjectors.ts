import { startFakeProjector, type FakeProjector } from "../fakes/projector/fakeProjector";
import { DEMO_PROJECTORS } from "./seedDemoProjectors";

export interface DemoProjectors extends Record<keyof typeof DEMO_PROJECTORS, FakeProjector> {
  stop(): Promise<void>;
}

export async function startDemoProjectors(host: string): Promise<DemoProjectors> {
  const { frontLeft, frontRight, rearWall } = DEMO_PROJECTORS;
  const projectors = {
    frontLeft: await startFakeProjector({ ...frontLeft, host, lampHours: [1240] }),
    frontRight: await startFakeProjector({
      ...frontRight,
      host,
      method: "sha256",
      mute: "31",
      lampHours: [1236],
    }),
    rearWall: await startFakeProjector({ port: rearWall.port, host, power: "off", lampHours: [] }),
  };
  return {
    ...projectors,
    async stop() {
      await Promise.all(Object.values(projectors).map((projector) => projector.stop()));
    },
  };
}
