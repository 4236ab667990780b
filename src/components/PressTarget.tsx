import type { ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { DISABLED_OPACITY } from "../app/theme";
import { useHaptics } from "./useHaptics";

export interface PressTargetProps extends Omit<PressableProps, "style" | "onPress" | "onLongPress"> {
  /** The accessible name. It starts with the visible label. */
  label: string;
  onPress(): void;
  onLongPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: a role, a name, a haptic, and opacity for pressed and disabled. */
export function PressTarget({
  label,
  role = "button",
  onPress,
  onLongPress,
  style,
  ...props
}: PressTargetProps): ReactNode {
  const playHaptic = useHaptics();

  function addHaptic(handler: () => void): () => void {
    return () => {
      handler();
      playHaptic("tap");
    };
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={addHaptic(onPress)}
      onLongPress={onLongPress && addHaptic(onLongPress)}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: DISABLED_OPACITY },
});
