import type { SessionScope, VenueDevices } from "../../app/venueSession";

export type CueController = object;

export function createCueController(scope: SessionScope, devices: VenueDevices): CueController {
  return {};
}
