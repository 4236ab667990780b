import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useVenueSession } from "../../app/providers/sessionContext";
import { CORNER, DISABLED_OPACITY, MOTION_DURATION_MS, usePalette } from "../../app/theme";
import { Icon } from "../../components/Icon";
import { useHaptics } from "../../components/useHaptics";

const STEP_DEFLECTION = 0.5;
const KNOB_FRACTION = 0.36;
const ARROW_OFFSET_FRACTION = 0.4;

/** Positive `y` is up. */
const DIRECTIONS = [
  { name: "left", icon: "chevron-back", x: -1, y: 0 },
  { name: "right", icon: "chevron-forward", x: 1, y: 0 },
  { name: "up", icon: "chevron-up", x: 0, y: 1 },
  { name: "down", icon: "chevron-down", x: 0, y: -1 },
] as const;

interface JoystickProps {
  cameraId: string;
  size: number;
  disabled: boolean;
}

/** The deflection is measured from where the finger lands, so a touch alone never moves the camera. */
export function Joystick({ cameraId, size, disabled }: JoystickProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const playHaptic = useHaptics();
  const { manual } = useVenueSession().cameras;
  const knobX = useSharedValue(0);
  const knobY = useSharedValue(0);
  const knobSize = size * KNOB_FRACTION;
  const travel = (size - knobSize) / 2;

  const drag = useMemo(() => {
    const moveCamera = (x: number, y: number): void => manual.move(cameraId, { axis: "panTilt", x, y });
    const stopCamera = (): void => manual.stop(cameraId, "panTilt");
    return Gesture.Pan()
      .withTestId("joystick")
      .enabled(!disabled)
      .minDistance(0)
      .onBegin(() => scheduleOnRN(playHaptic, "tap"))
      .onUpdate(({ translationX, translationY }) => {
        const distance = Math.max(travel, Math.hypot(translationX, translationY));
        knobX.set((translationX / distance) * travel);
        knobY.set((translationY / distance) * travel);
        scheduleOnRN(moveCamera, translationX / distance, -translationY / distance);
      })
      .onFinalize(() => {
        // Runs after a release and after a cancellation.
        scheduleOnRN(stopCamera);
        knobX.set(withTiming(0, { duration: MOTION_DURATION_MS }));
        knobY.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      });
  }, [cameraId, disabled, knobX, knobY, manual, playHaptic, travel]);

  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: knobX.get() }, { translateY: knobY.get() }],
  }));

  function stepCamera(actionName: string): void {
    const direction = DIRECTIONS.find(({ name }) => name === actionName);
    if (!direction || disabled) return;
    manual.step(cameraId, {
      axis: "panTilt",
      x: direction.x * STEP_DEFLECTION,
      y: direction.y * STEP_DEFLECTION,
    });
  }

  const arrowOffset = size * ARROW_OFFSET_FRACTION;
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="toolbar"
        aria-label={t("cameras.joystick")}
        aria-disabled={disabled}
        accessibilityActions={DIRECTIONS.map(({ name }) => ({ name, label: t(`cameras.direction.${name}`) }))}
        onAccessibilityAction={(event) => stepCamera(event.nativeEvent.actionName)}
        style={[
          styles.base,
          { width: size, height: size, backgroundColor: palette.card, borderColor: palette.divider },
          disabled && styles.disabled,
        ]}
      >
        <View style={[styles.ring, { borderColor: palette.divider }]} />
        {DIRECTIONS.map(({ name, icon, x, y }) => (
          <View
            key={name}
            style={[
              styles.arrow,
              { transform: [{ translateX: x * arrowOffset }, { translateY: -y * arrowOffset }] },
            ]}
          >
            <Icon name={icon} size={18} color="textMuted" />
          </View>
        ))}
        <Animated.View
          style={[
            styles.knob,
            { width: knobSize, backgroundColor: palette.accent, boxShadow: `0 3px 8px ${palette.shadow}` },
            knobStyle,
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  base: { alignItems: "center", justifyContent: "center", borderRadius: CORNER.round, borderWidth: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  ring: { position: "absolute", width: "63%", height: "63%", borderRadius: CORNER.round, borderWidth: 1 },
  arrow: { position: "absolute" },
  knob: { aspectRatio: 1, borderRadius: CORNER.round },
});
