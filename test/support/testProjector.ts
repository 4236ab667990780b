import {
  startFakeProjector,
  type FakeProjector,
  type FakeProjectorOptions,
} from "../../dev/fakes/projector/fakeProjector";
import { saveProjector } from "../../src/features/projectors/storage";
import type { ProjectorInput } from "../../src/features/projectors/types";
import { registerCleanup } from "./cleanup";

/** A stand-in projector that is on, stopped after the test. Warming and cooling outlast the test. */
export async function startTestProjector(options: FakeProjectorOptions = {}) {
  const projector = await startFakeProjector({ transitionMs: 600_000, ...options });
  registerCleanup(projector.stop);
  return projector;
}

export function buildProjector(overrides: Partial<ProjectorInput> = {}): ProjectorInput {
  return { name: "Front", host: "127.0.0.1", port: 4352, password: null, ...overrides };
}

/** Returns a `seed` for `openVenue` that saves each stand-in under its key, which is also its id. */
export function createProjectorSeed(
  projectors: Record<string, FakeProjector>,
  password: string | null = null,
) {
  return async (database, profileId) => {
    for (const [name, { port }] of Object.entries(projectors)) {
      await saveProjector(database, profileId, buildProjector({ name, port, password }), name);
    }
  };
}

export function getSetCommands(projector: FakeProjector) {
  return projector.commands.filter((command) => !command.endsWith("?"));
}
