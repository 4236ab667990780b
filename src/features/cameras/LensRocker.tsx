import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useVenueSession } from "../../app/providers/sessionContext";
import { CORNER, DISABLED_OPACITY, usePalette } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { useHaptics } from "../../components/useHaptics";

interface LensRockerProps {
  cameraId: string;
  axis: "zoom" | "focus";
  disabled: boolean;
}

/** A gesture rather than a Pressable: React Native has one responder, and the joystick would cancel it. */
function RockerHalf({
  cameraId,
  axis,
  disabled,
  direction,
}: LensRockerProps & { direction: 1 | -1 }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().control;
  const playHaptic = useHaptics();
  const { manual } = useVenueSession().cameras;
  const highlightOpacity = useSharedValue(0);
  const side = direction === 1 ? "increase" : "decrease";

  const hold = useMemo(() => {
    const moveLens = (): void => {
      manual.move(cameraId, { axis, direction });
      playHaptic("tap");
    };
    const stopLens = (): void => manual.stop(cameraId, axis);
    return Gesture.Pan()
      .withTestId(`${axis} ${side}`)
      .enabled(!disabled)
      .minDistance(0)
      .onBegin(() => {
        scheduleOnRN(moveLens);
        highlightOpacity.set(1);
      })
      .onFinalize(() => {
        scheduleOnRN(stopLens);
        highlightOpacity.set(0);
      });
  }, [axis, cameraId, direction, disabled, highlightOpacity, manual, playHaptic, side]);

  function stepLens(): void {
    if (!disabled) manual.step(cameraId, { axis, direction });
  }

  const highlightStyle = useAnimatedStyle(() => ({ opacity: highlightOpacity.get() }));

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        aria-label={t(`cameras.${axis}.${side}`)}
        aria-disabled={disabled}
        // TalkBack's double tap is the "activate" action; VoiceOver's is onAccessibilityTap.
        accessibilityActions={[{ name: "activate", label: t(`cameras.${axis}.${side}`) }]}
        onAccessibilityAction={stepLens}
        onAccessibilityTap={stepLens}
        style={[styles.half, direction === 1 && styles.trailingHalf]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, highlightStyle]} />
        <View>
          {axis === "zoom" ? (
            <Icon name={direction === 1 ? "add" : "remove"} size={24} />
          ) : (
            <AppText isBold>{t(`cameras.focus.${side}`)}</AppText>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

/** Moves the lens for as long as one of its halves is held. */
export function LensRocker(props: LensRockerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={[styles.rocker, props.disabled && styles.disabled]}>
      <RockerHalf {...props} direction={-1} />
      <RockerHalf {...props} direction={1} />
      <View aria-hidden style={styles.caption}>
        <AppText variant="detail" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t(`cameras.${props.axis}.title`)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rocker: { height: 60, flexDirection: "row", borderRadius: CORNER.round, overflow: "hidden" },
  disabled: { opacity: DISABLED_OPACITY },
  half: { flex: 1, justifyContent: "center", alignItems: "flex-start", paddingHorizontal: 14 },
  trailingHalf: { alignItems: "flex-end" },
  caption: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
