import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CORNER, GAP, MOTION_DURATION_MS, usePalette } from "../app/theme";
import { useIsWideLayout } from "./useIsWideLayout";

const PANEL_PADDING = 20;

interface BottomPanelProps {
  /** Called for a tap outside, Android's back button and VoiceOver's escape gesture. */
  onDismiss(): void;
  /** Stays in view below `children` when they scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal panel over its screen: at the bottom on a phone, centred on a wide screen. */
export function BottomPanel({ onDismiss, footer, children }: BottomPanelProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    // Reanimated skips entering animations under Reduce Motion.
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      role="dialog"
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={[
        styles.scrim,
        isWide && styles.centredScrim,
        { backgroundColor: palette.scrim, paddingTop: insets.top + GAP.lg },
      ]}
    >
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          styles.panel,
          isWide ? styles.centredPanel : { paddingBottom: insets.bottom },
          { backgroundColor: palette.card, borderColor: palette.divider },
        ]}
      >
        <ScrollView
          bounces={false}
          persistentScrollbar
          contentContainerStyle={[styles.content, !footer && styles.end]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, styles.end]}>{footer}</View>}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, justifyContent: "flex-end" },
  centredScrim: { justifyContent: "center", alignItems: "center", padding: GAP.lg },
  panel: { flexShrink: 1, borderTopLeftRadius: CORNER.xl, borderTopRightRadius: CORNER.xl },
  centredPanel: { width: "100%", maxWidth: 460, borderRadius: CORNER.xl, borderWidth: 1, overflow: "hidden" },
  content: { padding: PANEL_PADDING, paddingBottom: GAP.xs, gap: GAP.lg },
  footer: { paddingHorizontal: PANEL_PADDING, paddingTop: GAP.md },
  end: { paddingBottom: GAP.lg },
});
