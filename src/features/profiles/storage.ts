import type { Database, DatabaseReader, Transaction } from "../../shared/database/database";
import { createUniqueName } from "../../shared/validation/name";
import type { Profile, ProfileInput, ProfileSecrets, ProfileWithSecrets } from "./types";

export const PROFILES_QUERY_KEY = ["profiles"] as const;

export async function listProfiles(database: DatabaseReader): Promise<Profile[]> {
  const rows = await database.query<Omit<Profile, "isLocked"> & { isLocked: number }>(
    `SELECT id, name, host, port, slide_host AS slideHost, slide_port AS slidePort,
            slide_username AS slideUsername, last_connected_at AS lastConnectedAt, created_at AS createdAt,
            EXISTS (SELECT 1 FROM secrets WHERE profile_id = profiles.id AND secrets.name = 'lockPin') AS isLocked
     FROM profiles ORDER BY created_at, rowid`,
  );
  return rows.map((row) => ({ ...row, isLocked: row.isLocked === 1 }));
}

export async function getProfile(database: DatabaseReader, profileId: string): Promise<Profile> {
  const profile = (await listProfiles(database)).find(({ id }) => id === profileId);
  if (!profile) throw new Error(`No profile has id ${profileId}`);
  return profile;
}

export async function getProfileWithSecrets(
  database: DatabaseReader,
  profileId: string,
): Promise<ProfileWithSecrets> {
  return {
    ...(await getProfile(database, profileId)),
    password: await database.getSecret(profileId, "password"),
    slidePassword: await database.getSecret(profileId, "slidePassword"),
    lockPin: await database.getSecret(profileId, "lockPin"),
  };
}

/** True when the secret was set, whether or not the secret store still has its value. */
export async function hasSecret(
  database: DatabaseReader,
  profileId: string,
  name: keyof ProfileSecrets,
): Promise<boolean> {
  const rows = await database.query("SELECT 1 FROM secrets WHERE profile_id = ? AND name = ?", [
    profileId,
    name,
  ]);
  return rows.length > 0;
}

/** Creates a profile, or updates the one with `profileId`. Returns its id. */
export async function writeProfile(
  transaction: Transaction,
  input: ProfileInput,
  profileId?: string,
): Promise<string> {
  const id = profileId ?? transaction.createId();
  const { name, host, port, slideHost, slidePort, slideUsername } = input;
  await transaction.query(
    `INSERT INTO profiles (id, name, host, port, slide_host, slide_port, slide_username, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, host = excluded.host, port = excluded.port, slide_host = excluded.slide_host,
       slide_port = excluded.slide_port, slide_username = excluded.slide_username`,
    [id, name, host, port, slideHost, slidePort, slideUsername, new Date().toISOString()],
  );
  await transaction.setSecret(id, "password", input.password);
  await transaction.setSecret(id, "slidePassword", input.slidePassword);
  // A PIN that the secret store has lost reads as null. Writing that null back would remove the lock.
  if (input.lockPin !== (await transaction.getSecret(id, "lockPin"))) {
    await transaction.setSecret(id, "lockPin", input.lockPin);
  }
  return id;
}

export function saveProfile(database: Database, input: ProfileInput, profileId?: string): Promise<string> {
  return database.transact((transaction) => writeProfile(transaction, input, profileId));
}

export async function recordConnection(database: Database, profileId: string): Promise<void> {
  await database.query("UPDATE profiles SET last_connected_at = ? WHERE id = ?", [
    new Date().toISOString(),
    profileId,
  ]);
}

/** Foreign keys cascade to every row and secret of the venue. */
export async function deleteProfile(database: Database, profileId: string): Promise<void> {
  await database.transact((transaction) =>
    transaction.query("DELETE FROM profiles WHERE id = ?", [profileId]),
  );
}

/** Copies the rows of every table that has a `profile_id` column, parent tables first. */
async function copyVenueRows(transaction: Transaction, sourceId: string, copyId: string): Promise<void> {
  const tables = await transaction.query<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'secrets' ORDER BY rowid",
  );
  for (const table of tables) {
    const columns = await transaction.query<{ name: string }>("SELECT name FROM pragma_table_info(?)", [
      table.name,
    ]);
    if (!columns.some((column) => column.name === "profile_id")) continue;
    const values = columns.map((column) => (column.name === "profile_id" ? "?" : `"${column.name}"`));
    await transaction.query(
      `INSERT INTO "${table.name}" SELECT ${values.join(", ")} FROM "${table.name}" WHERE profile_id = ?`,
      [copyId, sourceId],
    );
  }
}

async function copySecrets(transaction: Transaction, sourceId: string, copyId: string): Promise<void> {
  const secrets = await transaction.query<{ name: string }>("SELECT name FROM secrets WHERE profile_id = ?", [
    sourceId,
  ]);
  for (const { name } of secrets) {
    const value = await transaction.getSecret(sourceId, name);
    if (value !== null) {
      await transaction.setSecret(copyId, name, value);
    } else {
      // A lost secret is copied as a row without a value, so the copy of a locked venue stays locked.
      await transaction.query("INSERT INTO secrets VALUES (?, ?, ?)", [copyId, name, transaction.createId()]);
    }
  }
}

/** Copies a venue with everything in it, under a numbered name. Returns the id of the copy. */
export function duplicateProfile(database: Database, sourceId: string): Promise<string> {
  return database.transact(async (transaction) => {
    const source = await getProfile(transaction, sourceId);
    const siblingNames = (await listProfiles(transaction)).map((profile) => profile.name);
    const name = createUniqueName(source.name, siblingNames);
    const input = { ...source, name, password: null, slidePassword: null, lockPin: null };
    const copyId = await writeProfile(transaction, input);
    await copyVenueRows(transaction, sourceId, copyId);
    await copySecrets(transaction, sourceId, copyId);
    return copyId;
  });
}
