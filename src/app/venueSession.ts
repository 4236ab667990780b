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

/** Every connection, timer and piece of state of the open venue. */
export interface VenueSession extends Pick<SessionScope, "profileId" | "profile" | "obs"> {
  pictures: PictureController;
  scenes: SceneController;
  audio: AudioController;
  output: OutputController;
  cameras: CameraController;
  slides: SlideController;
  projectors: ProjectorController;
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

  return {
    profileId: scope.profileId,
    profile: scope.profile,
    obs,
    scenes: createSceneController(obs),
    pictures: createPictureController(obs),
    audio: createAudioController(scope),
    output: createOutputController(scope),
    cameras: createCameraController(scope),
    slides: createSlideController(scope),
    projectors: createProjectorController(scope),
    dispose() {
      cleanups.forEach((cleanup) => cleanup());
      obs.dispose();
    },
  };
}
