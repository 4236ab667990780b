import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CORNER, GAP, MOTION_DURATION_MS, usePalette } from "../app/theme";
import { useIsWideLayout } from "./useIsWideLayout";

interface BottomPanelProps {
  /** Called for a tap outside, Android's back button and VoiceOver's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

/** A modal panel over its screen: at the bottom on a phone, centred on a wide screen. */
export function BottomPanel({ onDismiss, children }: BottomPanelProps): ReactNode {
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
      <View style={[styles.panel, isWide && styles.centredPanel, { backgroundColor: palette.card }]}>
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, !isWide && { paddingBottom: insets.bottom + GAP.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, justifyContent: "flex-end" },
  centredScrim: { justifyContent: "center", alignItems: "center", padding: GAP.lg },
  panel: { flexShrink: 1, borderTopLeftRadius: CORNER.xl, borderTopRightRadius: CORNER.xl },
  centredPanel: { width: "100%", maxWidth: 460, borderRadius: CORNER.xl },
  content: { padding: 20, gap: GAP.lg },
});
