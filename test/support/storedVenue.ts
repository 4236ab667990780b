import { writePosition, writePreset, listCameras } from "../../src/features/cameras/storage";
import { verifyCredential } from "../../src/features/lock/storage";
import { recordConnection } from "../../src/features/profiles/storage";
import { saveSetting } from "../../src/features/settings/storage";
import { importVenue } from "../../src/features/sharing/storage";
import { buildSharedVenue } from "./sharedVenue";

export const VENUE_SECRETS = {
  password: "obs-secret",
  slidePassword: "slide-secret",
  lockPin: "2468",
  projectorPasswords: [null, "projector-secret"],
};

/** Saves a venue with a row in every venue table and a secret of every kind, and every setting. Returns its id. */
export async function saveCompleteVenue(database, name = "Capilla Peñón") {
  const profileId = await importVenue(database, buildSharedVenue(), { ...VENUE_SECRETS, name });
  const [{ id: cameraId, presets, positions }] = await listCameras(database, profileId);
  const timestamp = "2027-01-10T09:30:00.000Z";
  await database.transact(async (transaction) => {
    await writePreset(transaction, { profileId, cameraId }, { ...presets[0], storedAt: timestamp });
    await writePosition(transaction, { profileId, cameraId }, { ...positions[0], savedAt: timestamp });
  });
  await recordConnection(database, profileId);
  await verifyCredential(database, profileId, "lockPin", "0000");
  await saveSetting(database, "appearance", "dark");
  await saveSetting(database, "language", "es");
  await saveSetting(database, "isKeepAwakeEnabled", false);
  await saveSetting(database, "pictureIntervalMs", 2000);
  return profileId;
}

/** The rows of every table by table name. A secret's row holds its value instead of its key. */
export async function readTables({ connection, secrets }) {
  const tables = {};
  const tableQuery = "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'obsolete_secret_keys'";
  for (const { name } of await connection.query(tableQuery, [])) {
    tables[name] = await connection.query(`SELECT * FROM ${name} ORDER BY rowid`, []);
  }
  tables.secrets = tables.secrets.map(({ store_key, ...row }) => ({ ...row, value: secrets.get(store_key) }));
  return tables;
}

/** The keys in the secret store that no venue refers to. */
export async function listOrphanedKeys({ connection, secrets }) {
  const rows = await connection.query("SELECT store_key FROM secrets", []);
  return [...secrets.keys()].filter((key) => !rows.some((row) => row.store_key === key));
}
