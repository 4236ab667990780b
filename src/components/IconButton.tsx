import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE, type ColorName } from "../app/theme";
import { Icon, type IconName } from "./Icon";
import { PressTarget, type PressTargetProps } from "./PressTarget";

interface IconButtonProps extends Omit<PressTargetProps, "children"> {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  color = "accent",
  size = 24,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <PressTarget {...props} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: "center", justifyContent: "center" },
});
