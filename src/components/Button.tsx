import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CORNER, GAP, MIN_TARGET_SIZE, usePalette, type ColorName } from "../app/theme";
import { AppText, COMPACT_FONT_SCALE, MAX_FONT_SCALE } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { PressTarget, type PressTargetProps } from "./PressTarget";

const VARIANTS = {
  primary: { fill: "accent", color: "onAccent" },
  secondary: { fill: "control", color: "text" },
  danger: { fill: "dangerFill", color: "danger" },
  plain: { fill: "transparent", color: "accent" },
} as const satisfies Record<string, { fill: ColorName; color: ColorName }>;

export interface ButtonProps extends Omit<PressTargetProps, "label" | "children"> {
  title: string;
  /** Defaults to `title`. */
  label?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** For a screen's main action. */
  isLarge?: boolean;
  /** For a button in a bar, whose size cannot follow the system's text size. */
  isTextSizeLimited?: boolean;
}

export function Button({
  title,
  label,
  variant = "primary",
  icon,
  trailingIcon,
  isLarge,
  isTextSizeLimited = isLarge,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { fill, color } = VARIANTS[variant];
  const backgroundColor = usePalette()[fill];
  return (
    <PressTarget
      {...props}
      label={label ?? title}
      style={[styles.button, isLarge && styles.large, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText
        variant={isLarge ? "title" : "body"}
        color={color}
        isBold
        maxFontSizeMultiplier={isTextSizeLimited ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE + GAP.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: GAP.sm,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    borderRadius: CORNER.md,
  },
  large: { minHeight: 54, borderRadius: CORNER.lg },
  title: { flexShrink: 1, textAlign: "center" },
});
