import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { usePalette, type ColorName } from "../app/theme";

export const MAX_FONT_SCALE = 2;
/** The scale limit for text inside bars and tiles, whose size cannot follow the system's text size. */
export const COMPACT_FONT_SCALE = 1.3;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  isBold?: boolean;
  /** Gives digits equal widths, for a number that changes. */
  isTabular?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isBold,
  isTabular,
  style,
  ...props
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: palette[color] },
        isBold && styles.bold,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

export const TEXT_VARIANTS = StyleSheet.create({
  micro: { fontSize: 10, lineHeight: 13 },
  caption: { fontSize: 12, lineHeight: 16 },
  detail: { fontSize: 14, lineHeight: 19 },
  body: { fontSize: 16, lineHeight: 22 },
  title: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: "600" },
  display: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  timer: { fontSize: 44, lineHeight: 52, fontWeight: "600" },
});

const styles = StyleSheet.create({
  bold: { fontWeight: "600" },
  tabular: { fontVariant: ["tabular-nums"] },
});
