import { Mutex } from "async-mutex";
import type { DevicePlatform, SqlValue } from "../../platform/types";
import { migrateDatabase, runInTransaction } from "./migrate";

export interface DatabaseReader {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Resolves to null when the secret is not set, or when the secret store has lost its value. */
  getSecret(profileId: string, name: string): Promise<string | null>;
}

export interface Transaction extends DatabaseReader {
  /** Null or an empty string deletes the secret. */
  setSecret(profileId: string, name: string, value: string | null): Promise<void>;
  createId(): string;
}

export interface Database extends DatabaseReader {
  /**
   * Commits every row and secret that `write` changes, or none of them.
   * Inside `write`, use only its transaction: a call on the database would wait for the same lock.
   */
  transact<Result>(write: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

type StoragePlatform = Pick<DevicePlatform, "openDatabase" | "secrets" | "crypto">;

export async function openDatabase(platform: StoragePlatform): Promise<Database> {
  const { secrets, crypto } = platform;
  const connection = await platform.openDatabase();
  await connection.execute("PRAGMA foreign_keys = ON");
  await migrateDatabase(connection);

  // One connection serves the whole app, so a read must not run inside another caller's transaction.
  const lock = new Mutex();

  function query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return connection.query<Row>(sql, parameters);
  }

  async function getSecret(profileId: string, name: string): Promise<string | null> {
    const [row] = await query<{ store_key: string }>(
      "SELECT store_key FROM secrets WHERE profile_id = ? AND name = ?",
      [profileId, name],
    );
    return row ? secrets.get(row.store_key) : null;
  }

  async function deleteObsoleteSecrets(): Promise<void> {
    try {
      for (const row of await query<{ store_key: string }>("SELECT store_key FROM obsolete_secret_keys")) {
        await secrets.delete(row.store_key);
        await query("DELETE FROM obsolete_secret_keys WHERE store_key = ?", [row.store_key]);
      }
    } catch {
      // The remaining keys stay listed; the next transaction or launch deletes them.
    }
  }

  /** A key that the secret store refuses to delete is listed for `deleteObsoleteSecrets`. */
  async function discardSecret(storeKey: string): Promise<void> {
    await secrets
      .delete(storeKey)
      .catch(() => query("INSERT INTO obsolete_secret_keys VALUES (?)", [storeKey]));
  }

  // The secret store has no transactions. Each value gets a new key, so a rollback finds the old value intact.
  async function transact<Result>(write: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const createdKeys: string[] = [];

    async function setSecret(profileId: string, name: string, value: string | null): Promise<void> {
      await query("DELETE FROM secrets WHERE profile_id = ? AND name = ?", [profileId, name]);
      if (!value) return;
      const storeKey = crypto.createUuid();
      createdKeys.push(storeKey);
      await secrets.set(storeKey, value);
      await query("INSERT INTO secrets VALUES (?, ?, ?)", [profileId, name, storeKey]);
    }

    try {
      const transaction = { query, getSecret, setSecret, createId: () => crypto.createUuid() };
      const result = await runInTransaction(connection, () => write(transaction));
      // Only after a commit: if a rollback fails, the list still holds the keys of values that are in use.
      await deleteObsoleteSecrets();
      return result;
    } catch (error) {
      await Promise.allSettled(createdKeys.map(discardSecret));
      throw error;
    }
  }

  await deleteObsoleteSecrets();

  return {
    query: (sql, parameters) => lock.runExclusive(() => query(sql, parameters)),
    getSecret: (profileId, name) => lock.runExclusive(() => getSecret(profileId, name)),
    transact: (write) => lock.runExclusive(() => transact(write)),
  };
}
