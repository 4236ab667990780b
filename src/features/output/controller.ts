import type { SessionScope } from "../../app/venueSession";

export type OutputController = object;

export function createOutputController(scope: SessionScope): OutputController {
  return {};
}
