import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { CORNER, usePalette } from "../app/theme";

export function Card({ style, ...props }: ViewProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: palette.card, borderColor: palette.divider }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER.lg, borderWidth: 1 },
});
