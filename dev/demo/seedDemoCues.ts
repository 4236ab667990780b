import type { Database } from "../../src/shared/database/database";

export async function seedDemoCues(database: Database, profileId: string): Promise<void> {}
