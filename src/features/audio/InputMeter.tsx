import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { CORNER, GAP, usePalette } from "../../app/theme";
import { useMeterValues } from "./hooks";
import { getMeterPosition } from "./levels";

// The zones of OBS's own meters.
const LOUD_POSITION = getMeterPosition(-20);
const CLIPPING_POSITION = getMeterPosition(-9);
const PEAK_MARK_WIDTH = 2;
const DOT_SIZE = 9;

interface InputMeterProps {
  inputName: string;
  /** The line of text between the active dot and the trailing edge, above the meter. */
  children: ReactNode;
}

/** The active dot and the level meter of one input. */
export function InputMeter({ inputName, children }: InputMeterProps): ReactNode {
  const palette = usePalette();
  const { levelPosition, peakPosition, isActive } = useMeterValues(inputName);
  const meterWidth = useSharedValue(0);

  // Only transforms and opacity change, so a level causes no layout.
  const dotStyle = useAnimatedStyle(() => ({ opacity: isActive.get() ? 1 : 0 }));
  const coverStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: levelPosition.get() * meterWidth.get() }],
  }));
  const zonesStyle = useAnimatedStyle(() => ({ opacity: levelPosition.get() > 0 ? 1 : 0 }));
  const peakStyle = useAnimatedStyle(() => ({
    opacity: peakPosition.get() > 0 ? 1 : 0,
    transform: [{ translateX: peakPosition.get() * (meterWidth.get() - PEAK_MARK_WIDTH) }],
  }));

  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <View style={[styles.dot, { borderColor: palette.divider }]}>
          <Animated.View
            testID={`active dot ${inputName}`}
            style={[styles.activeDot, { backgroundColor: palette.healthy }, dotStyle]}
          />
        </View>
        {children}
      </View>
      <View
        onLayout={(event) => meterWidth.set(event.nativeEvent.layout.width)}
        style={[styles.meter, { backgroundColor: palette.control }]}
      >
        <Animated.View style={[styles.zones, zonesStyle]}>
          <View style={{ flex: LOUD_POSITION, backgroundColor: palette.meterSafe }} />
          <View style={{ flex: CLIPPING_POSITION - LOUD_POSITION, backgroundColor: palette.meterLoud }} />
          <View style={{ flex: 1 - CLIPPING_POSITION, backgroundColor: palette.meterClipping }} />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: palette.control }, coverStyle]} />
        <Animated.View style={[styles.peakMark, { backgroundColor: palette.text }, peakStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: GAP.sm + 2 },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: CORNER.round,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
  activeDot: { position: "absolute", width: DOT_SIZE, height: DOT_SIZE, borderRadius: CORNER.round },
  meter: { height: 6, borderRadius: 3, overflow: "hidden" },
  // The margin keeps the last zone out of the anti-aliased corner that the cover shares with it.
  zones: { flex: 1, flexDirection: "row", marginRight: 3 },
  peakMark: { position: "absolute", top: 0, bottom: 0, width: PEAK_MARK_WIDTH },
});
