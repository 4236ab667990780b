import type { SessionScope } from "../../app/venueSession";

export type SlideController = object;

export function createSlideController(scope: SessionScope): SlideController {
  return {};
}
