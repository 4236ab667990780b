import type { SessionScope } from "../../app/venueSession";

export type ObsToolsController = object;

export function createObsToolsController(scope: SessionScope): ObsToolsController {
  return {};
}
