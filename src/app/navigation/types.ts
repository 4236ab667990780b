import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ObsHost } from "../../features/discovery/probe";

export type VenueTabParams = {
  Control: undefined;
  Audio: undefined;
  Output: undefined;
  Cameras: undefined;
  Slides: undefined;
  Projectors: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Profiles: undefined;
  AppSettings: undefined;
  ProfileEditor: { profileId?: string; section?: "slides"; discoveredHost?: ObsHost };
  Discovery: undefined;
  /** Without `link`, the screen asks for one to be pasted. */
  LinkReview: { link?: string };
  LocalNetworkPermission: undefined;
  Venue: NavigatorScreenParams<VenueTabParams> | undefined;
  FullScreenPicture: { role: "program" | "preview" };
  AudioVisibility: undefined;
  AudioFilters: { inputName: string };
  CameraList: undefined;
  CameraEditor: { cameraId?: string };
  CameraOptions: { cameraId: string };
  CameraPresetEditor: { cameraId: string; slot: number };
  CameraPositionEditor: { cameraId: string; slot: number };
  SlideService: undefined;
  ProjectorList: undefined;
  ProjectorEditor: { projectorId?: string };
  LockPin: undefined;
  VenueCheck: undefined;
  SceneSources: undefined;
  TransitionOptions: undefined;
  MediaInputs: undefined;
  OutputTools: undefined;
  CueList: undefined;
  CueEditor: { cueId?: string };
  SceneVisibility: undefined;
  SceneCollections: undefined;
  ShareVenue: { profileId: string };
};

export type RouteProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation
    interface RootParamList extends RootStackParams {}
  }
}
