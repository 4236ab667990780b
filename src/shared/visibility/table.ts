import type { Database, DatabaseReader } from "../database/database";

/** Which of OBS's named resources a venue hides. A `connection` is the database or an open transaction. */
export interface VisibilityTable {
  listHiddenNames(connection: DatabaseReader, profileId: string): Promise<string[]>;
  saveVisibility(
    connection: DatabaseReader,
    profileId: string,
    name: string,
    isVisible: boolean,
  ): Promise<void>;
  /** Moves the entry of `oldName`. An entry that an earlier resource left under `newName` is discarded. */
  renameEntry(database: Database, profileId: string, oldName: string, newName: string): Promise<void>;
}

/** `tableName` has the columns `profile_id`, `nameColumn` and `is_visible`, in that order. */
export function createVisibilityTable(tableName: string, nameColumn: string): VisibilityTable {
  const entryCondition = `profile_id = ? AND ${nameColumn} = ?`;
  return {
    async listHiddenNames(connection, profileId) {
      const rows = await connection.query<{ name: string }>(
        `SELECT ${nameColumn} AS name FROM ${tableName} WHERE profile_id = ? AND NOT is_visible`,
        [profileId],
      );
      return rows.map((row) => row.name);
    },
    async saveVisibility(connection, profileId, name, isVisible) {
      await connection.query(`INSERT OR REPLACE INTO ${tableName} VALUES (?, ?, ?)`, [
        profileId,
        name,
        Number(isVisible),
      ]);
    },
    renameEntry: (database, profileId, oldName, newName) =>
      database.transact(async ({ query }) => {
        await query(`DELETE FROM ${tableName} WHERE ${entryCondition}`, [profileId, newName]);
        await query(`UPDATE ${tableName} SET ${nameColumn} = ? WHERE ${entryCondition}`, [
          newName,
          profileId,
          oldName,
        ]);
      }),
  };
}
