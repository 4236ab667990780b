import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { CORNER, GAP, MIN_TARGET_SIZE, usePalette } from "../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "./AppText";
import { PressTarget } from "./PressTarget";

interface SegmentedChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange(value: Value): void;
  isVertical?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedChoice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isVertical,
  style,
}: SegmentedChoiceProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isVertical && styles.horizontal, { backgroundColor: palette.control }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressTarget
            key={option.value}
            role="radio"
            label={option.title}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isVertical && styles.equalWidth,
              isSelected && { backgroundColor: palette.accent },
            ]}
          >
            <AppText
              variant="detail"
              isBold
              color={isSelected ? "onAccent" : "textMuted"}
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {option.title}
            </AppText>
          </PressTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { padding: 3, borderRadius: CORNER.md },
  horizontal: { flexDirection: "row" },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: GAP.xs,
    borderRadius: 10,
  },
  equalWidth: { flex: 1 },
  title: { textAlign: "center" },
});
