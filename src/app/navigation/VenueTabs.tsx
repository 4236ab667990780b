import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { RecoveryBoundary } from "../../components/RecoveryBoundary";
import { useIsWideLayout } from "../../components/useIsWideLayout";
import { ControlScreen } from "../../screens/ControlScreen";
import type { VenueTabParams } from "./types";
import { VenueTabBar } from "./VenueTabBar";

const Tab = createBottomTabNavigator<VenueTabParams>();

export function VenueTabs(): ReactNode {
  const isRail = useIsWideLayout();
  return (
    <Tab.Navigator
      tabBar={(props) => <VenueTabBar {...props} isRail={isRail} />}
      screenLayout={({ children }) => <RecoveryBoundary>{children}</RecoveryBoundary>}
      screenOptions={{ headerShown: false, freezeOnBlur: true, tabBarPosition: isRail ? "left" : "bottom" }}
    >
      <Tab.Screen name="Control" component={ControlScreen} />
    </Tab.Navigator>
  );
}
