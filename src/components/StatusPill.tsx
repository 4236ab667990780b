import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CORNER, GAP, TONES, usePalette, type Tone } from "../app/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export function StatusPill({ text, tone, icon }: { text: string; tone: Tone; icon?: IconName }): ReactNode {
  const { color, fill } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[fill] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="detail" color={color} isBold isTabular style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.xs,
    paddingHorizontal: 10,
    paddingVertical: GAP.xs,
    borderRadius: CORNER.round,
  },
  text: { flexShrink: 1 },
});
