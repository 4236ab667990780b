import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type VenueTabParams = {
  Control: undefined;
};

export type RootStackParams = {
  Profiles: undefined;
  ProfileEditor: { profileId?: string };
  LocalNetworkPermission: undefined;
  Venue: NavigatorScreenParams<VenueTabParams> | undefined;
  FullScreenPicture: { role: "program" | "preview" };
};

export type RouteProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation
    interface RootParamList extends RootStackParams {}
  }
}
