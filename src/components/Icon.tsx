import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { usePalette, type ColorName } from "../app/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
