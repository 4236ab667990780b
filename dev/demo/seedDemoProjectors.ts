import { saveProjector } from "../../src/features/projectors/storage";
import type { Database } from "../../src/shared/database/database";
import { DEMO_HOST, DEMO_PORTS } from "./addresses";

export const DEMO_PROJECTORS = {
  frontLeft: { name: "Front left", port: DEMO_PORTS.firstProjector, password: "demo-projector" },
  frontRight: { name: "Front right", port: DEMO_PORTS.firstProjector + 1, password: "demo-projector" },
  rearWall: { name: "Rear wall", port: DEMO_PORTS.firstProjector + 2, password: null },
};

export async function seedDemoProjectors(database: Database, profileId: string): Promise<void> {
  for (const projector of Object.values(DEMO_PROJECTORS)) {
    await saveProjector(database, profileId, { ...projector, host: DEMO_HOST });
  }
}
