import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CORNER, GAP, MOTION_DURATION_MS, TONES, usePalette } from "../app/theme";
import type { Toast } from "../shared/toasts";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const ICONS = { danger: "alert-circle", warning: "warning", healthy: "checkmark-circle" } as const;

/** Floats below the header and lets touches through, so it never blocks a control. */
export function ToastBanner({ toast }: { toast: Toast }): ReactNode {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const { color, fill } = TONES[toast.tone];

  useEffect(() => AccessibilityInfo.announceForAccessibility(toast.message), [toast]);

  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.container, { top: top + 62 }]}
    >
      <View
        role="alert"
        accessible
        style={[
          styles.toast,
          {
            backgroundColor: palette[fill],
            borderColor: palette[color],
            boxShadow: `0 4px 16px ${palette.shadow}`,
          },
        ]}
      >
        <Icon name={ICONS[toast.tone]} color={color} />
        <AppText isBold style={styles.message}>
          {toast.message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: GAP.lg,
    right: GAP.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.sm,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
    borderRadius: CORNER.lg,
    borderWidth: 1,
  },
  message: { flexShrink: 1 },
});
