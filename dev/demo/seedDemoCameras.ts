import type { Database } from "../../src/shared/database/database";

export async function seedDemoCameras(database: Database, profileId: string): Promise<void> {}
