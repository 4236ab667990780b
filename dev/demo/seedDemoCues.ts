import { listCameras } from "../../src/features/cameras/storage";
import { writeCue } from "../../src/features/cues/storage";
import type { CueInput } from "../../src/features/cues/types";
import { listProjectors } from "../../src/features/projectors/storage";
import type { Database } from "../../src/shared/database/database";

export async function seedDemoCues(database: Database, profileId: string): Promise<void> {
  const [centre, stageLeft] = await listCameras(database, profileId);
  const projectors = await listProjectors(database, profileId);
  if (!centre || !stageLeft) throw new Error("Expected seedDemoCameras to have added two cameras");
  const cues: CueInput[] = [
    {
      name: "Open",
      icon: "sun",
      steps: [
        { type: "scene", sceneName: "Welcome" },
        { type: "volume", inputName: "Playback", volumeDb: -6 },
        ...projectors.map(({ id }) => ({ type: "projector", projectorId: id, action: "powerOn" }) as const),
      ],
    },
    {
      name: "Worship",
      icon: "music",
      steps: [
        { type: "camera", cameraId: stageLeft.id, shotKind: "preset", slot: 2 },
        { type: "mute", inputName: "Band Mix", isMuted: false },
        { type: "mute", inputName: "Pulpit Mic", isMuted: true },
        { type: "scene", sceneName: "Worship" },
        { type: "slides", action: "show" },
      ],
    },
    {
      name: "Sermon",
      icon: "book",
      steps: [
        { type: "camera", cameraId: centre.id, shotKind: "preset", slot: 3 },
        { type: "wait", durationMs: 2000 },
        { type: "mute", inputName: "Pulpit Mic", isMuted: false },
        { type: "mute", inputName: "Band Mix", isMuted: true },
        { type: "scene", sceneName: "Sermon" },
        { type: "slides", action: "blank" },
      ],
    },
  ];
  await database.transact(async (transaction) => {
    for (const cue of cues) await writeCue(transaction, profileId, cue);
  });
}
