import type { SqlConnection } from "../../platform/types";
import { MIGRATIONS } from "./migrations";

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`);
  }
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  run: () => Promise<Result>,
): Promise<Result> {
  await connection.execute("BEGIN");
  try {
    const result = await run();
    await connection.execute("COMMIT");
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and refuses ROLLBACK.
    await connection.execute("ROLLBACK").catch(() => {});
    throw error;
  }
}

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>("PRAGMA user_version", []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) throw new NewerDatabaseError(storedVersion);
  if (storedVersion === MIGRATIONS.length) return;

  await runInTransaction(connection, async () => {
    for (const script of MIGRATIONS.slice(storedVersion)) await connection.execute(script);
    await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
