import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { GAP, MAX_CONTENT_WIDTH, WIDE_LAYOUT_MIN_WIDTH } from "../../app/theme";
import { ScrollContent } from "../../components/ScrollContent";

/** Two columns of groups side by side where they fit, otherwise one after the other. */
export function SettingsColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const { width } = useWindowDimensions();
  if (width < WIDE_LAYOUT_MIN_WIDTH) {
    return (
      <ScrollContent>
        {first}
        {second}
      </ScrollContent>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.columns}>
      <View style={styles.column}>{first}</View>
      <View style={styles.column}>{second}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", justifyContent: "center", gap: GAP.lg, padding: GAP.lg },
  column: { flex: 1, maxWidth: MAX_CONTENT_WIDTH, gap: GAP.xl },
});
