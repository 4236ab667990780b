import type { SessionScope } from "../../app/venueSession";

export type CameraController = object;

export function createCameraController(scope: SessionScope): CameraController {
  return {};
}
