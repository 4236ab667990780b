import { listProfiles, saveProfile } from "../../src/features/profiles/storage";
import type { Database } from "../../src/shared/database/database";
import { DEMO_HOST, DEMO_OBS_PASSWORD, DEMO_PORTS } from "./addresses";
import { seedDemoCameras } from "./seedDemoCameras";
import { seedDemoCues } from "./seedDemoCues";
import { seedDemoProjectors } from "./seedDemoProjectors";

export const DEMO_VENUE_NAME = "Main Hall";

/** Adds the venue that points at the stand-in devices, unless the database already has a venue. */
export async function seedDemoVenue(database: Database): Promise<void> {
  if ((await listProfiles(database)).length > 0) return;
  const profileId = await saveProfile(database, {
    name: DEMO_VENUE_NAME,
    host: DEMO_HOST,
    port: DEMO_PORTS.obs,
    password: DEMO_OBS_PASSWORD,
    slideHost: DEMO_HOST,
    slidePort: DEMO_PORTS.slides,
    slideUsername: null,
    slidePassword: null,
    lockPin: null,
  });
  await seedDemoCameras(database, profileId);
  await seedDemoProjectors(database, profileId);
  await seedDemoCues(database, profileId);
}
