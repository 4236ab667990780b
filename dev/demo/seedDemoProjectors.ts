import type { Database } from "../../src/shared/database/database";

export async function seedDemoProjectors(database: Database, profileId: string): Promise<void> {}
