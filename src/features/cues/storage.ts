import type { DatabaseReader, Transaction } from "../../shared/database/database";
import { applyRename, type Rename } from "./renames";
import type { Cue, CueInput, CueStep } from "./types";

export function getCuesQueryKey(profileId: string): readonly string[] {
  return ["cues", profileId];
}

/** The venue's cues in their display order. */
export async function listCues(database: DatabaseReader, profileId: string): Promise<Cue[]> {
  const rows = await database.query<Omit<Cue, "steps"> & { steps: string }>(
    "SELECT id, name, icon, steps FROM cues WHERE profile_id = ? ORDER BY sort_index",
    [profileId],
  );
  return rows.map((row) => ({ ...row, steps: JSON.parse(row.steps) as CueStep[] }));
}

/** Updates the cue with `cueId`, or appends one if there is none. Returns its id. */
export async function writeCue(
  transaction: Transaction,
  profileId: string,
  { name, icon, steps }: CueInput,
  cueId: string = transaction.createId(),
): Promise<string> {
  await transaction.query(
    `INSERT INTO cues (profile_id, id, name, icon, steps, sort_index)
     VALUES (?, ?, ?, ?, ?, (SELECT COALESCE(MAX(sort_index) + 1, 0) FROM cues WHERE profile_id = ?))
     ON CONFLICT (profile_id, id) DO UPDATE SET name = excluded.name, icon = excluded.icon, steps = excluded.steps`,
    [profileId, cueId, name, icon, JSON.stringify(steps), profileId],
  );
  return cueId;
}

export async function writeCueOrder(
  transaction: Transaction,
  profileId: string,
  cueIds: readonly string[],
): Promise<void> {
  for (const [sortIndex, cueId] of cueIds.entries()) {
    await transaction.query("UPDATE cues SET sort_index = ? WHERE profile_id = ? AND id = ?", [
      sortIndex,
      profileId,
      cueId,
    ]);
  }
}

export async function deleteCue(transaction: Transaction, profileId: string, cueId: string): Promise<void> {
  await transaction.query("DELETE FROM cues WHERE profile_id = ? AND id = ?", [profileId, cueId]);
}

export async function renameStepTargets(
  transaction: Transaction,
  profileId: string,
  rename: Rename,
): Promise<void> {
  for (const cue of await listCues(transaction, profileId)) {
    const steps = cue.steps.map((step) => applyRename(step, rename));
    const isChanged = steps.some((step, index) => step !== cue.steps[index]);
    if (isChanged) await writeCue(transaction, profileId, { ...cue, steps }, cue.id);
  }
}
