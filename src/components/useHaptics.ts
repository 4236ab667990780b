import { createContext, useContext } from "react";
import type { HapticKind } from "../platform/types";

export const HapticsContext = createContext<(kind: HapticKind) => void>(() => {});

/** Returns the function that plays a haptic. */
export function useHaptics(): (kind: HapticKind) => void {
  return useContext(HapticsContext);
}
