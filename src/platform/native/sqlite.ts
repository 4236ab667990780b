import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "../types";

export async function openSqlite(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    execute: (sql) => database.execAsync(sql),
    query: (sql, parameters) => database.getAllAsync(sql, parameters),
  };
}
