import type { Database } from "../../shared/database/database";

export async function listHiddenInputNames(database: Database, profileId: string): Promise<string[]> {
  const rows = await database.query<{ input_name: string }>(
    "SELECT input_name FROM audio_visibility WHERE profile_id = ? AND NOT is_visible",
    [profileId],
  );
  return rows.map((row) => row.input_name);
}

export async function saveInputVisibility(
  database: Database,
  profileId: string,
  inputName: string,
  isVisible: boolean,
): Promise<void> {
  await database.query("INSERT OR REPLACE INTO audio_visibility VALUES (?, ?, ?)", [
    profileId,
    inputName,
    Number(isVisible),
  ]);
}

/** Moves the entry of `oldName`. An entry that an earlier input left under `newName` is discarded. */
export function renameVisibilityEntry(
  database: Database,
  profileId: string,
  oldName: string,
  newName: string,
): Promise<void> {
  return database.transact(async ({ query }) => {
    await query("DELETE FROM audio_visibility WHERE profile_id = ? AND input_name = ?", [profileId, newName]);
    await query("UPDATE audio_visibility SET input_name = ? WHERE profile_id = ? AND input_name = ?", [
      newName,
      profileId,
      oldName,
    ]);
  });
}
