import type { SessionScope } from "../../app/venueSession";

export type ProjectorController = object;

export function createProjectorController(scope: SessionScope): ProjectorController {
  return {};
}
