import { createStore, type StoreApi } from "zustand";
import { createObsConnection, type ObsConnection } from "../features/connection/obsConnection";
import { createPictureController, type PictureController } from "../features/pictures/controller";
import type { ProfileWithSecrets } from "../features/profiles/types";
import { createSceneController, type SceneController } from "../features/scenes/controller";
import { createAudioController, type AudioController } from "../features/audio/controller";
import { createOutputController, type OutputController } from "../features/output/controller";
import { createCameraController, type CameraController } from "../features/cameras/controller";
import { createSlideController, type SlideController } from "../features/slides/controller";
import { createProjectorController, type ProjectorController } from "../features/projectors/controller";
import { createCueController, type CueController } from "../features/cues/controller";
import { createObsToolsController, type ObsToolsController } from "../features/obsTools/controller";
import type { CoreServices } from "./services";

/** What a feature's controller is created from. */
export interface SessionScope {
  services: CoreServices;
  profileId: string;
  profile: StoreApi<ProfileWithSecrets>;
  obs: ObsConnection;
  /** Registers a cleanup for when the user leaves the venue. What is registered on `obs` needs none. */
  onDispose(cleanup: () => void): void;
}

/** The controllers that a cue can command. */
export interface VenueDevices {
  scenes: SceneController;
  audio: AudioController;
  cameras: CameraController;
  slides: SlideController;
  projectors: ProjectorController;
}

/** Every connection, timer and piece of state of the open venue. */
export interface VenueSession extends VenueDevices, Pick<SessionScope, "profileId" | "profile" | "obs"> {
  pictures: PictureController;
  output: OutputController;
  obsTools: ObsToolsController;
  cues: CueController;
  dispose(): void;
}

export function createVenueSession(services: CoreServices, initialProfile: ProfileWithSecrets): VenueSession {
  const cleanups: (() => void)[] = [];
  const obs = createObsConnection(services.platform, services.deviceStatus);
  const scope: SessionScope = {
    services,
    profileId: initialProfile.id,
    profile: createStore(() => initialProfile),
    obs,
    onDispose: (cleanup) => void cleanups.push(cleanup),
  };

  const devices: VenueDevices = {
    scenes: createSceneController(obs),
    audio: createAudioController(scope),
    cameras: createCameraController(scope),
    slides: createSlideController(scope),
    projectors: createProjectorController(scope),
  };

  return {
    ...devices,
    profileId: scope.profileId,
    profile: scope.profile,
    obs,
    pictures: createPictureController(obs),
    output: createOutputController(scope),
    obsTools: createObsToolsController(scope),
    cues: createCueController(scope, devices),
    dispose() {
      cleanups.forEach((cleanup) => cleanup());
      obs.dispose();
    },
  };
}
