import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWideLayout } from "./useIsWideLayout";

interface BottomBarFrameProps {
  backgroundColor: string;
  children: ReactNode;
}

/** Beside the tab rail a bar touches the screen's edges, so its background extends under the insets. */
export function BottomBarFrame({ backgroundColor, children }: BottomBarFrameProps): ReactNode {
  const { right, bottom } = useSafeAreaInsets();
  const isRail = useIsWideLayout();
  return (
    <View style={[{ backgroundColor }, isRail && { paddingRight: right, paddingBottom: bottom }]}>
      {children}
    </View>
  );
}
