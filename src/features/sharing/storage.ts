import type { Database, DatabaseReader, Transaction } from "../../shared/database/database";
import { createUniqueName } from "../../shared/validation/name";
import { listHiddenInputNames, saveInputVisibility } from "../audio/storage";
import { listCameras, writeCamera, writePosition, writePreset } from "../cameras/storage";
import type { Camera } from "../cameras/types";
import { listCues, writeCue } from "../cues/storage";
import type { CueInput, CueStep } from "../cues/types";
import { getProfile, hasSecret, listProfiles, writeProfile } from "../profiles/storage";
import { listProjectors, writeProjector } from "../projectors/storage";
import { listHiddenSceneNames, saveSceneVisibility } from "../scenes/storage";
import type { ImportInput, SharedCamera, SharedVenue } from "./types";

/** Matches no device, so a step whose device was deleted is also marked as broken on the other phone. */
const MISSING_DEVICE_ID = "missing";

type IdMap = Map<string, string>;

function replaceDeviceIds({ name, icon, steps }: CueInput, cameraIds: IdMap, projectorIds: IdMap): CueInput {
  function replaceDeviceId(step: CueStep): CueStep {
    switch (step.type) {
      case "camera":
        return { ...step, cameraId: cameraIds.get(step.cameraId) ?? MISSING_DEVICE_ID };
      case "projector":
        return { ...step, projectorId: projectorIds.get(step.projectorId) ?? MISSING_DEVICE_ID };
      default:
        return step;
    }
  }
  return { name, icon, steps: steps.map(replaceDeviceId) };
}

function mapIdsToIndexes(devices: { id: string }[]): IdMap {
  return new Map(devices.map(({ id }, index) => [id, String(index)]));
}

function toSharedCamera({ id, presets, positions, ...camera }: Camera): SharedCamera {
  return {
    ...camera,
    presets: presets.map(({ storedAt, ...preset }) => preset),
    positions: positions.map(({ savedAt, ...position }) => position),
  };
}

/** Reads whether each secret is set, never its value. */
export async function readSharedVenue(database: DatabaseReader, profileId: string): Promise<SharedVenue> {
  const { name, host, port, slideHost, slidePort, slideUsername, isLocked } = await getProfile(
    database,
    profileId,
  );
  const cameras = await listCameras(database, profileId);
  const projectors = await listProjectors(database, profileId);
  const cues = await listCues(database, profileId);
  return {
    name,
    host,
    port,
    slideHost,
    slidePort,
    slideUsername,
    hasPassword: await hasSecret(database, profileId, "password"),
    hasSlidePassword: await hasSecret(database, profileId, "slidePassword"),
    hasLockPin: isLocked,
    cameras: cameras.map(toSharedCamera),
    projectors: projectors.map(({ id, ...projector }) => projector),
    cues: cues.map((cue) => replaceDeviceIds(cue, mapIdsToIndexes(cameras), mapIdsToIndexes(projectors))),
    hiddenInputNames: await listHiddenInputNames(database, profileId),
    hiddenSceneNames: await listHiddenSceneNames(database, profileId),
  };
}

async function writeSharedCamera(
  transaction: Transaction,
  profileId: string,
  camera: SharedCamera,
): Promise<string> {
  const key = { profileId, cameraId: await writeCamera(transaction, profileId, camera) };
  for (const preset of camera.presets) await writePreset(transaction, key, { ...preset, storedAt: null });
  for (const position of camera.positions)
    await writePosition(transaction, key, { ...position, savedAt: null });
  return key.cameraId;
}

/** Always creates a new venue, in one transaction. A name that is taken gets a number. Returns the new id. */
export function importVenue(
  database: Database,
  venue: SharedVenue,
  { projectorPasswords, ...input }: ImportInput,
): Promise<string> {
  return database.transact(async (transaction) => {
    const siblingNames = (await listProfiles(transaction)).map((profile) => profile.name);
    const name = createUniqueName(input.name, siblingNames);
    const profileId = await writeProfile(transaction, { ...venue, ...input, name });

    const cameraIds: IdMap = new Map();
    for (const [index, camera] of venue.cameras.entries()) {
      cameraIds.set(String(index), await writeSharedCamera(transaction, profileId, camera));
    }
    const projectorIds: IdMap = new Map();
    for (const [index, projector] of venue.projectors.entries()) {
      const password = projectorPasswords[index] ?? null;
      projectorIds.set(
        String(index),
        await writeProjector(transaction, profileId, { ...projector, password }),
      );
    }
    for (const cue of venue.cues) {
      await writeCue(transaction, profileId, replaceDeviceIds(cue, cameraIds, projectorIds));
    }
    for (const inputName of venue.hiddenInputNames) {
      await saveInputVisibility(transaction, profileId, inputName, false);
    }
    for (const sceneName of venue.hiddenSceneNames) {
      await saveSceneVisibility(transaction, profileId, sceneName, false);
    }
    return profileId;
  });
}
