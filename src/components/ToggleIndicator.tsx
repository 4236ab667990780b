import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CORNER, usePalette } from "../app/theme";
import { Icon } from "./Icon";

const ICONS = {
  checkbox: { checked: "checkbox", unchecked: "square-outline" },
  radio: { checked: "checkmark-circle", unchecked: "ellipse-outline" },
} as const;

interface ToggleIndicatorProps {
  role: "switch" | "checkbox" | "radio";
  isChecked: boolean;
}

/** Draws the state only. Its parent is the control, so that the label is part of the target. */
export function ToggleIndicator({ role, isChecked }: ToggleIndicatorProps): ReactNode {
  const palette = usePalette();
  if (role !== "switch") {
    return (
      <Icon
        name={ICONS[role][isChecked ? "checked" : "unchecked"]}
        size={26}
        color={isChecked ? "accent" : "textMuted"}
      />
    );
  }
  return (
    <View
      style={[
        styles.track,
        isChecked && styles.checked,
        { backgroundColor: isChecked ? palette.accent : palette.divider },
      ]}
    >
      <View
        style={[styles.thumb, { backgroundColor: palette.thumb, boxShadow: `0 1px 3px ${palette.shadow}` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 2, borderRadius: CORNER.round },
  checked: { alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: CORNER.round },
});
