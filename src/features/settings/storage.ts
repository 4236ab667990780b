import type { LanguagePreference } from "../../i18n";
import type { Database } from "../../shared/database/database";

export interface Settings {
  appearance: "system" | "light" | "dark";
  language: LanguagePreference;
  isKeepAwakeEnabled: boolean;
  /** Refresh interval of the program picture, from 500 to 5000. */
  pictureIntervalMs: number;
}

export const DEFAULT_SETTINGS: Settings = {
  appearance: "system",
  language: "system",
  isKeepAwakeEnabled: true,
  pictureIntervalMs: 1000,
};

export async function loadSettings(database: Database): Promise<Settings> {
  const rows = await database.query<{ name: string; json_value: string }>(
    "SELECT name, json_value FROM settings",
  );
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.json_value)])),
  };
}

export async function saveSetting<Name extends keyof Settings>(
  database: Database,
  name: Name,
  value: Settings[Name],
): Promise<void> {
  await database.query("INSERT OR REPLACE INTO settings VALUES (?, ?)", [name, JSON.stringify(value)]);
}

/** Foreign keys cascade from `profiles` to every row and secret of every venue. */
export function deleteAllData(database: Database): Promise<void> {
  return database.transact(async (transaction) => {
    await transaction.query("DELETE FROM profiles");
    await transaction.query("DELETE FROM settings");
  });
}
