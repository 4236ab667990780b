import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { usePalette } from "../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "./AppText";

interface BadgeProps {
  text: string;
  kind: "program" | "preview" | "neutral";
  style?: StyleProp<ViewStyle>;
}

/** A solid tally label, such as PROGRAM or LIVE. */
export function Badge({ text, kind, style }: BadgeProps): ReactNode {
  const backgroundColor = usePalette()[`${kind}Badge`];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      <AppText
        variant="micro"
        color="onBadge"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 5, paddingHorizontal: 6, paddingVertical: 2.5, alignItems: "center" },
  text: { fontWeight: "700", letterSpacing: 0.6 },
});
