import * as Haptics from "expo-haptics";
import type { HapticKind } from "../types";

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  detent: () => Haptics.selectionAsync(),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  // Many tablets have no haptic motor; the command that caused the haptic is unaffected.
  HAPTICS[kind]().catch(() => {});
}
