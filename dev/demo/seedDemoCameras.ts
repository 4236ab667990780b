import { writeCamera, writePosition, writePreset } from "../../src/features/cameras/storage";
import type { Database } from "../../src/shared/database/database";
import { DEMO_HOST } from "./addresses";
import { DEMO_CAMERAS, DEMO_SHOTS } from "./demoCameras";

const DEMO_POSITIONS = [
  { slot: 1, label: "Guest", pan: 600, tilt: -250, zoom: 12000 },
  { slot: 2, label: "Solo", pan: -1500, tilt: -250, zoom: 16000 },
];

export async function seedDemoCameras(database: Database, profileId: string): Promise<void> {
  const now = new Date().toISOString();
  const defaults = { host: DEMO_HOST, address: 1, isPanInverted: false, isTiltInverted: false, panSpeed: 12 };
  await database.transact(async (transaction) => {
    for (const camera of DEMO_CAMERAS) {
      const key = {
        profileId,
        cameraId: await writeCamera(transaction, profileId, { ...defaults, ...camera }),
      };
      for (const [index, label] of Object.keys(DEMO_SHOTS).entries()) {
        await writePreset(transaction, key, { slot: index + 1, label, storedAt: now });
      }
      for (const position of DEMO_POSITIONS) {
        await writePosition(transaction, key, { ...position, encoding: "4+4", savedAt: now });
      }
    }
  });
}
