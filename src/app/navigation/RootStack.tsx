import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { IncomingLinkListener } from "../../features/sharing/IncomingLinkListener";
import { AppSettingsScreen } from "../../screens/AppSettingsScreen";
import { AudioFiltersScreen } from "../../screens/AudioFiltersScreen";
import { AudioVisibilityScreen } from "../../screens/AudioVisibilityScreen";
import { CameraEditorScreen } from "../../screens/CameraEditorScreen";
import { CameraListScreen } from "../../screens/CameraListScreen";
import { CameraOptionsScreen } from "../../screens/CameraOptionsScreen";
import { CameraPositionEditorScreen } from "../../screens/CameraPositionEditorScreen";
import { CameraPresetEditorScreen } from "../../screens/CameraPresetEditorScreen";
import { CueEditorScreen } from "../../screens/CueEditorScreen";
import { CueListScreen } from "../../screens/CueListScreen";
import { DiscoveryScreen } from "../../screens/DiscoveryScreen";
import { FullScreenPictureScreen } from "../../screens/FullScreenPictureScreen";
import { LinkReviewScreen } from "../../screens/LinkReviewScreen";
import { LocalNetworkPermissionScreen } from "../../screens/LocalNetworkPermissionScreen";
import { LockPinScreen } from "../../screens/LockPinScreen";
import { MediaInputsScreen } from "../../screens/MediaInputsScreen";
import { OutputToolsScreen } from "../../screens/OutputToolsScreen";
import { ProfileEditorScreen } from "../../screens/ProfileEditorScreen";
import { ProfilesScreen } from "../../screens/ProfilesScreen";
import { ProjectorEditorScreen } from "../../screens/ProjectorEditorScreen";
import { ProjectorListScreen } from "../../screens/ProjectorListScreen";
import { SceneCollectionsScreen } from "../../screens/SceneCollectionsScreen";
import { SceneSourcesScreen } from "../../screens/SceneSourcesScreen";
import { SceneVisibilityScreen } from "../../screens/SceneVisibilityScreen";
import { ShareVenueScreen } from "../../screens/ShareVenueScreen";
import { SlideServiceScreen } from "../../screens/SlideServiceScreen";
import { TransitionOptionsScreen } from "../../screens/TransitionOptionsScreen";
import { VenueCheckScreen } from "../../screens/VenueCheckScreen";
import { useServices } from "../providers/servicesContext";
import { PALETTES, usePalette } from "../theme";
import {
  renderAppRoute,
  renderProfileSetupRoute,
  renderVenueRoute,
  renderVenueSetupRoute,
} from "./routeLayouts";
import type { RootStackParams } from "./types";
import { VenueTabs } from "./VenueTabs";

const Stack = createNativeStackNavigator<RootStackParams>();

// Android's form sheet cannot refuse a swipe down, which would discard typed text without a question.
const SHEET: NativeStackNavigationOptions =
  Platform.OS === "android"
    ? { presentation: "modal", animation: "slide_from_bottom" }
    : { presentation: "formSheet" };

export function RootStack(): ReactNode {
  const palette = usePalette();
  const { sessions } = useServices();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: palette === PALETTES.dark,
    colors: { ...DefaultTheme.colors, background: palette.canvas, card: palette.card, text: palette.text },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      {isReady && <IncomingLinkListener navigation={navigationRef} />}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenLayout={renderAppRoute}>
          <Stack.Screen name="Profiles" component={ProfilesScreen} />
          <Stack.Screen name="AppSettings" component={AppSettingsScreen} options={SHEET} />
          <Stack.Screen name="Discovery" component={DiscoveryScreen} options={SHEET} />
          <Stack.Screen name="LinkReview" component={LinkReviewScreen} options={SHEET} />
          <Stack.Screen name="LocalNetworkPermission" component={LocalNetworkPermissionScreen} />
        </Stack.Group>
        <Stack.Group screenLayout={renderVenueRoute}>
          <Stack.Screen
            name="Venue"
            component={VenueTabs}
            // A drag that starts near the edge must move a fader or the joystick, not leave the venue.
            options={{ gestureEnabled: false }}
            listeners={{ beforeRemove: sessions.close }}
          />
          <Stack.Screen
            name="FullScreenPicture"
            component={FullScreenPictureScreen}
            options={{ presentation: "fullScreenModal", animation: "fade" }}
          />
        </Stack.Group>
        <Stack.Group screenLayout={renderVenueRoute} screenOptions={SHEET}>
          <Stack.Screen name="AudioFilters" component={AudioFiltersScreen} />
          <Stack.Screen name="CameraOptions" component={CameraOptionsScreen} />
          <Stack.Screen name="CameraPositionEditor" component={CameraPositionEditorScreen} />
          <Stack.Screen name="SlideService" component={SlideServiceScreen} />
          <Stack.Screen name="VenueCheck" component={VenueCheckScreen} />
          <Stack.Screen name="SceneSources" component={SceneSourcesScreen} />
          <Stack.Screen name="TransitionOptions" component={TransitionOptionsScreen} />
          <Stack.Screen name="MediaInputs" component={MediaInputsScreen} />
          <Stack.Screen name="OutputTools" component={OutputToolsScreen} />
        </Stack.Group>
        {/* The operator lock guards every route in the two groups below. */}
        <Stack.Group screenLayout={renderProfileSetupRoute} screenOptions={SHEET}>
          <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
          <Stack.Screen name="ShareVenue" component={ShareVenueScreen} />
        </Stack.Group>
        <Stack.Group screenLayout={renderVenueSetupRoute} screenOptions={SHEET}>
          <Stack.Screen name="AudioVisibility" component={AudioVisibilityScreen} />
          <Stack.Screen name="CameraList" component={CameraListScreen} />
          <Stack.Screen name="CameraEditor" component={CameraEditorScreen} />
          <Stack.Screen name="CameraPresetEditor" component={CameraPresetEditorScreen} />
          <Stack.Screen name="ProjectorList" component={ProjectorListScreen} />
          <Stack.Screen name="ProjectorEditor" component={ProjectorEditorScreen} />
          <Stack.Screen name="LockPin" component={LockPinScreen} />
          <Stack.Screen name="CueList" component={CueListScreen} />
          <Stack.Screen name="CueEditor" component={CueEditorScreen} />
          <Stack.Screen name="SceneVisibility" component={SceneVisibilityScreen} />
          <Stack.Screen name="SceneCollections" component={SceneCollectionsScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
