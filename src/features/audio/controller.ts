import type { SessionScope } from "../../app/venueSession";

export type AudioController = object;

export function createAudioController(scope: SessionScope): AudioController {
  return {};
}
