import type { DatabaseReader, Transaction } from "../../shared/database/database";
import { assertValidSlot } from "./slots";
import type { Camera, CameraInput, CameraKey, CameraPreset, ShotKind, UserPosition } from "./types";

type CameraRow = Omit<Camera, "presets" | "positions" | "isPanInverted" | "isTiltInverted"> &
  Record<"isPanInverted" | "isTiltInverted", number>;

type ShotRow<Shot> = Shot & { cameraId: string };

export function getCamerasQueryKey(profileId: string): readonly string[] {
  return ["cameras", profileId];
}

function selectShots<Shot>(rows: ShotRow<Shot>[], id: string): Omit<ShotRow<Shot>, "cameraId">[] {
  return rows.flatMap(({ cameraId, ...shot }) => (cameraId === id ? [shot] : []));
}

/** The venue's cameras in their display order, with their presets and positions. */
export async function listCameras(database: DatabaseReader, profileId: string): Promise<Camera[]> {
  const cameras = await database.query<CameraRow>(
    `SELECT id, name, host, port, address, transport, first_preset_number AS firstPresetNumber,
            is_pan_inverted AS isPanInverted, is_tilt_inverted AS isTiltInverted,
            source_name AS sourceName, pan_speed AS panSpeed
     FROM cameras WHERE profile_id = ? ORDER BY sort_order`,
    [profileId],
  );
  const presets = await database.query<ShotRow<CameraPreset>>(
    `SELECT camera_id AS cameraId, slot, label, stored_at AS storedAt
     FROM camera_presets WHERE profile_id = ? ORDER BY slot`,
    [profileId],
  );
  const positions = await database.query<ShotRow<UserPosition>>(
    `SELECT camera_id AS cameraId, slot, label, pan, tilt, zoom, encoding, saved_at AS savedAt
     FROM camera_positions WHERE profile_id = ? ORDER BY slot`,
    [profileId],
  );
  return cameras.map((row) => ({
    ...row,
    isPanInverted: row.isPanInverted === 1,
    isTiltInverted: row.isTiltInverted === 1,
    presets: selectShots<CameraPreset>(presets, row.id),
    positions: selectShots<UserPosition>(positions, row.id),
  }));
}

/** Updates the camera with `cameraId`, or appends one if there is none. Returns its id. */
export async function writeCamera(
  transaction: Transaction,
  profileId: string,
  input: CameraInput,
  cameraId: string = transaction.createId(),
): Promise<string> {
  const { name, host, port, address, transport, firstPresetNumber, sourceName, panSpeed } = input;
  const connection = [host, port, address, transport, firstPresetNumber];
  const inversions = [Number(input.isPanInverted), Number(input.isTiltInverted)];
  await transaction.query(
    `INSERT INTO cameras (profile_id, id, name, host, port, address, transport, first_preset_number,
                          is_pan_inverted, is_tilt_inverted, source_name, pan_speed, sort_order)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, (SELECT coalesce(max(sort_order), 0) + 1 FROM cameras))
     ON CONFLICT (profile_id, id) DO UPDATE SET
       name = excluded.name, host = excluded.host, port = excluded.port, address = excluded.address,
       transport = excluded.transport, first_preset_number = excluded.first_preset_number,
       is_pan_inverted = excluded.is_pan_inverted, is_tilt_inverted = excluded.is_tilt_inverted,
       source_name = excluded.source_name, pan_speed = excluded.pan_speed`,
    [profileId, cameraId, name, ...connection, ...inversions, sourceName, panSpeed],
  );
  return cameraId;
}

export async function writePreset(
  transaction: Transaction,
  { profileId, cameraId }: CameraKey,
  { slot, label, storedAt }: CameraPreset,
): Promise<void> {
  assertValidSlot("preset", slot);
  await transaction.query(
    "REPLACE INTO camera_presets (profile_id, camera_id, slot, label, stored_at) VALUES (?, ?, ?, ?, ?)",
    [profileId, cameraId, slot, label, storedAt],
  );
}

export async function writePosition(
  transaction: Transaction,
  { profileId, cameraId }: CameraKey,
  { slot, label, pan, tilt, zoom, encoding, savedAt }: UserPosition,
): Promise<void> {
  assertValidSlot("position", slot);
  await transaction.query(
    `REPLACE INTO camera_positions (profile_id, camera_id, slot, label, pan, tilt, zoom, encoding, saved_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [profileId, cameraId, slot, label, pan, tilt, zoom, encoding, savedAt],
  );
}

/** A preset can be named without having been stored from this app; an empty position cannot. */
export async function writeShotLabel(
  transaction: Transaction,
  { profileId, cameraId }: CameraKey,
  { kind, slot, label }: { kind: ShotKind; slot: number; label: string | null },
): Promise<void> {
  assertValidSlot(kind, slot);
  await transaction.query(
    kind === "preset"
      ? `INSERT INTO camera_presets (label, profile_id, camera_id, slot) VALUES (?, ?, ?, ?)
         ON CONFLICT (profile_id, camera_id, slot) DO UPDATE SET label = excluded.label`
      : "UPDATE camera_positions SET label = ? WHERE profile_id = ? AND camera_id = ? AND slot = ?",
    [label, profileId, cameraId, slot],
  );
}

export async function writePanSpeed(
  transaction: Transaction,
  key: CameraKey,
  panSpeed: number,
): Promise<void> {
  const parameters = [panSpeed, key.profileId, key.cameraId];
  await transaction.query("UPDATE cameras SET pan_speed = ? WHERE profile_id = ? AND id = ?", parameters);
}

export async function renameLinkedSource(
  transaction: Transaction,
  profileId: string,
  oldName: string,
  newName: string,
): Promise<void> {
  await transaction.query("UPDATE cameras SET source_name = ? WHERE profile_id = ? AND source_name = ?", [
    newName,
    profileId,
    oldName,
  ]);
}

/** Foreign keys cascade to the camera's presets and positions. */
export async function deleteCamera(
  transaction: Transaction,
  { profileId, cameraId }: CameraKey,
): Promise<void> {
  await transaction.query("DELETE FROM cameras WHERE profile_id = ? AND id = ?", [profileId, cameraId]);
}
