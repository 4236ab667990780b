import type { Database, DatabaseReader, Transaction } from "../../shared/database/database";
import type { Projector, ProjectorInput, ProjectorWithPassword } from "./types";

const SECRET_NAME_PREFIX = "projectorPassword.";

/** In the order in which they were added. */
export async function listProjectors(database: DatabaseReader, profileId: string): Promise<Projector[]> {
  const rows = await database.query<Omit<Projector, "hasPassword"> & { hasPassword: number }>(
    `SELECT id, projectors.name, host, port, secrets.name IS NOT NULL AS hasPassword
     FROM projectors
     LEFT JOIN secrets ON secrets.profile_id = projectors.profile_id AND secrets.name = ? || id
     WHERE projectors.profile_id = ? ORDER BY sort_index`,
    [SECRET_NAME_PREFIX, profileId],
  );
  return rows.map((row) => ({ ...row, hasPassword: row.hasPassword === 1 }));
}

export async function listProjectorsWithPasswords(
  database: DatabaseReader,
  profileId: string,
): Promise<ProjectorWithPassword[]> {
  const projectors = await listProjectors(database, profileId);
  return Promise.all(
    projectors.map(async (projector) => ({
      ...projector,
      password: projector.hasPassword
        ? await database.getSecret(profileId, SECRET_NAME_PREFIX + projector.id)
        : null,
    })),
  );
}

/** Updates the projector with `projectorId`, or appends one, with that id if given. Returns its id. */
export async function writeProjector(
  transaction: Transaction,
  profileId: string,
  { name, host, port, password }: ProjectorInput,
  projectorId?: string,
): Promise<string> {
  const id = projectorId ?? transaction.createId();
  await transaction.query(
    `INSERT INTO projectors (profile_id, id, name, host, port, sort_index)
     VALUES (?, ?, ?, ?, ?, (SELECT COALESCE(MAX(sort_index) + 1, 0) FROM projectors WHERE profile_id = ?))
     ON CONFLICT (profile_id, id) DO UPDATE SET name = excluded.name, host = excluded.host, port = excluded.port`,
    [profileId, id, name, host, port, profileId],
  );
  await transaction.setSecret(profileId, SECRET_NAME_PREFIX + id, password);
  return id;
}

export function saveProjector(
  database: Database,
  profileId: string,
  input: ProjectorInput,
  projectorId?: string,
): Promise<string> {
  return database.transact((transaction) => writeProjector(transaction, profileId, input, projectorId));
}

export function deleteProjector(database: Database, profileId: string, projectorId: string): Promise<void> {
  return database.transact(async (transaction) => {
    await transaction.query("DELETE FROM projectors WHERE profile_id = ? AND id = ?", [
      profileId,
      projectorId,
    ]);
    await transaction.setSecret(profileId, SECRET_NAME_PREFIX + projectorId, null);
  });
}
