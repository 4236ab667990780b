import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Fills its parent, and hides `children` from screen readers while a panel covers them. */
export function CoveredContent({
  isCovered,
  children,
}: {
  isCovered: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    // A collapsable view is flattened or not depending on aria-hidden, which would reparent the native screens.
    <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
