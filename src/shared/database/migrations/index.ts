import { createProfileTables } from "./001-profiles";
import { createAudioTables } from "./002-audio";
import { createCameraTables } from "./003-cameras";
import { createProjectorTables } from "./004-projectors";
import { createCueTables } from "./005-cues";
import { createSceneTables } from "./006-scenes";

/**
 * The script at index N raises `PRAGMA user_version` from N to N + 1. A released script never changes.
 *
 * A table that belongs to a venue has a `profile_id` column that starts its primary key and cascades from
 * `profiles`. Duplicating and deleting a venue rely on that and need no code per table.
 */
export const MIGRATIONS: readonly string[] = [
  createProfileTables,
  createAudioTables,
  createCameraTables,
  createProjectorTables,
  createCueTables,
  createSceneTables,
];
