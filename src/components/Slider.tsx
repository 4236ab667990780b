import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { CORNER, DISABLED_OPACITY, MIN_TARGET_SIZE, usePalette } from "../app/theme";

const THUMB_SIZE = 26;
// The vertical limit is the smaller one, so a diagonal swipe that starts on the thumb scrolls.
const ACTIVATION_DISTANCE = 8;
const SCROLL_DISTANCE = 7;

interface SliderProps {
  /** The accessible name, and the test id of the drag gesture. */
  label: string;
  valueText: string;
  /** The thumb's position, from 0 to 1. Ignored during a drag. */
  position: number;
  onDrag?(position: number): void;
  onRelease(position: number): void;
  /** A screen reader's increment (1) or decrement (-1). */
  onStep(direction: 1 | -1): void;
  /** Draws a tick at this position. */
  markPosition?: number;
  disabled?: boolean;
}

/** Only a horizontal drag of the thumb changes the value: a touch on the track or a scroll never does. */
export function Slider({
  label,
  valueText,
  position,
  onDrag,
  onRelease,
  onStep,
  markPosition,
  disabled,
}: SliderProps): ReactNode {
  const palette = usePalette();
  const [travel, setTravel] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const thumbPosition = useSharedValue(position);
  const dragOrigin = useSharedValue(0);

  useEffect(() => {
    if (!isDragging) thumbPosition.set(position);
  }, [isDragging, position, thumbPosition]);

  function finishDrag(releasedPosition: number): void {
    onRelease(releasedPosition);
    setIsDragging(false);
  }

  const drag = Gesture.Pan()
    .withTestId(label)
    .enabled(!disabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onStart(() => {
      dragOrigin.set(thumbPosition.get());
      scheduleOnRN(setIsDragging, true);
    })
    .onUpdate((event) => {
      if (travel <= 0) return;
      const nextPosition = Math.min(1, Math.max(0, dragOrigin.get() + event.translationX / travel));
      thumbPosition.set(nextPosition);
      if (onDrag) scheduleOnRN(onDrag, nextPosition);
    })
    .onEnd(() => scheduleOnRN(finishDrag, thumbPosition.get()));

  // Until the first layout, the thumb would be drawn at the minimum and the fill at the maximum.
  const opacity = travel > 0 ? 1 : 0;
  const fillStyle = useAnimatedStyle(() => ({
    opacity,
    transform: [{ translateX: (thumbPosition.get() - 1) * travel - THUMB_SIZE / 2 }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    opacity,
    transform: [{ translateX: thumbPosition.get() * travel }],
  }));

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      aria-disabled={disabled}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={(event) => {
        if (!disabled) onStep(event.nativeEvent.actionName === "increment" ? 1 : -1);
      }}
      onLayout={(event) => setTravel(Math.max(0, event.nativeEvent.layout.width - THUMB_SIZE))}
      style={[styles.slider, disabled && styles.disabled]}
    >
      <View style={[styles.track, { backgroundColor: palette.divider }]}>
        <Animated.View style={[styles.fill, { backgroundColor: palette.accent }, fillStyle]} />
      </View>
      {markPosition !== undefined && (
        <View
          style={[
            styles.mark,
            { left: THUMB_SIZE / 2 + markPosition * travel - 1, backgroundColor: palette.textMuted },
          ]}
        />
      )}
      <GestureDetector gesture={drag}>
        <Animated.View testID={`thumb ${label}`} style={[styles.thumbTarget, thumbStyle]}>
          <View
            style={[
              styles.thumb,
              { backgroundColor: palette.thumb, boxShadow: `0 1px 4px ${palette.shadow}` },
            ]}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE, justifyContent: "center" },
  disabled: { opacity: DISABLED_OPACITY },
  track: { height: 4, borderRadius: 2, overflow: "hidden" },
  fill: { flex: 1 },
  mark: { position: "absolute", width: 2, height: 12, borderRadius: 1, opacity: 0.5 },
  thumbTarget: {
    position: "absolute",
    left: (THUMB_SIZE - MIN_TARGET_SIZE) / 2,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: CORNER.round },
});
