import { writeCue } from "../../src/features/cues/storage";
import type { CueInput, CueStep } from "../../src/features/cues/types";

export const LONG_WAIT: CueStep = { type: "wait", durationMs: 120_000 };

export function buildSceneStep(sceneName: string): CueStep {
  return { type: "scene", sceneName };
}

export function buildCue(overrides: Partial<CueInput> = {}): CueInput {
  return { name: "Sermon", icon: "book", steps: [buildSceneStep("Sermon")], ...overrides };
}

/** Returns a `seed` for `openVenue` that saves each list of steps as a cue named by its key. */
export function createCueSeed(stepsByName: Record<string, CueStep[]>) {
  return (database, profileId) =>
    database.transact(async (transaction) => {
      for (const [name, steps] of Object.entries(stepsByName))
        await writeCue(transaction, profileId, buildCue({ name, steps }));
    });
}
