import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { toQR } from "toqr";
import { CORNER, PALETTES } from "../../app/theme";

/** The capacity of QR version 27, with 125 modules a side: over 2 pt a module on a 320 pt screen. */
export const MAX_QR_TEXT_LENGTH = 1465;
/** Level L. A screen shows no damage, and larger modules are easier to scan. */
const LOW_ERROR_CORRECTION = 1;
const QUIET_ZONE_MODULE_COUNT = 4;

function createDrawing(text: string): { path: string; viewBox: string } {
  const modules = toQR(text, LOW_ERROR_CORRECTION);
  const moduleCount = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % moduleCount} ${Math.floor(index / moduleCount)}h1v1h-1z` : "",
  );
  const origin = -QUIET_ZONE_MODULE_COUNT;
  const side = moduleCount + 2 * QUIET_ZONE_MODULE_COUNT;
  return { path: squares.join(""), viewBox: `${origin} ${origin} ${side} ${side}` };
}

/** Dark on light in both themes, since many cameras cannot read an inverted code. */
export function QrCode({ text, label, size }: { text: string; label: string; size: number }): ReactNode {
  const { path, viewBox } = useMemo(() => createDrawing(text), [text]);
  return (
    <View role="img" aria-label={label} accessible accessibilityIgnoresInvertColors style={styles.frame}>
      <Svg width={size} height={size} viewBox={viewBox}>
        <Path d={path} fill={PALETTES.light.picture} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", borderRadius: CORNER.md, backgroundColor: PALETTES.light.card },
});
