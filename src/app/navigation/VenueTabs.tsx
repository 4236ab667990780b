import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useIsWideLayout } from "../../components/useIsWideLayout";
import { ControlScreen } from "../../screens/ControlScreen";
import { AudioScreen } from "../../screens/AudioScreen";
import { OutputScreen } from "../../screens/OutputScreen";
import { CamerasScreen } from "../../screens/CamerasScreen";
import { SlidesScreen } from "../../screens/SlidesScreen";
import { ProjectorsScreen } from "../../screens/ProjectorsScreen";
import { SettingsScreen } from "../../screens/SettingsScreen";
import { renderSetupTab, renderTab } from "./routeLayouts";
import type { VenueTabParams } from "./types";
import { VenueTabBar } from "./VenueTabBar";

const Tab = createBottomTabNavigator<VenueTabParams>();

export function VenueTabs(): ReactNode {
  const isRail = useIsWideLayout();
  return (
    <Tab.Navigator
      tabBar={(props) => <VenueTabBar {...props} isRail={isRail} />}
      screenLayout={renderTab}
      // No freezeOnBlur: with several frozen tabs, React 19 can retry their suspended renders without end
      // (software-mansion/react-freeze pull request 42).
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? "left" : "bottom" }}
    >
      <Tab.Screen name="Control" component={ControlScreen} />
      <Tab.Screen name="Audio" component={AudioScreen} />
      <Tab.Screen name="Output" component={OutputScreen} />
      <Tab.Screen name="Cameras" component={CamerasScreen} />
      <Tab.Screen name="Slides" component={SlidesScreen} />
      <Tab.Screen name="Projectors" component={ProjectorsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} layout={renderSetupTab} />
    </Tab.Navigator>
  );
}
