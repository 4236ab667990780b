import type { CameraInput, CameraPreset, UserPosition } from "../cameras/types";
import type { CueInput } from "../cues/types";
import type { ProfileInput, ProfileSecrets } from "../profiles/types";
import type { Projector } from "../projectors/types";

export interface SharedCamera extends CameraInput {
  presets: Omit<CameraPreset, "storedAt">[];
  positions: Omit<UserPosition, "savedAt">[];
}

export type SharedProjector = Omit<Projector, "id">;

/** The JSON inside a version 1 link. It is a released format: see docs/sharing.md before changing a field. */
export interface SharedVenue extends Omit<ProfileInput, keyof ProfileSecrets> {
  hasPassword: boolean;
  hasSlidePassword: boolean;
  hasLockPin: boolean;
  cameras: SharedCamera[];
  projectors: SharedProjector[];
  /** A step's `cameraId` or `projectorId` is the device's index in its array, as a string. */
  cues: CueInput[];
  hiddenInputNames: string[];
  hiddenSceneNames: string[];
}

/** What the user adds to a shared venue on the review screen. */
export interface ImportInput extends ProfileSecrets {
  name: string;
  /** By projector index. */
  projectorPasswords: (string | null)[];
}

export type LinkProblem = "damaged" | "oversized" | "newerVersion" | "encrypted";

export class LinkError extends Error {
  constructor(readonly problem: LinkProblem) {
    super(`The link cannot be read: ${problem}`);
  }
}
