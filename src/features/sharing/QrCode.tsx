import { Image } from "expo-image";
import { encode } from "js-base64";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { toQR } from "toqr";
import { CORNER, PALETTES } from "../../app/theme";

/** The capacity of QR version 27, with 125 modules a side: over 2 pt a module on a 320 pt screen. */
export const MAX_QR_TEXT_LENGTH = 1465;
/** Level L. A screen shows no damage, and larger modules are easier to scan. */
const LOW_ERROR_CORRECTION = 1;
const QUIET_ZONE_MODULE_COUNT = 4;
/** The image's intrinsic size, which keeps it sharp in a decoder that rasterizes SVG. */
const PIXELS_PER_MODULE = 10;

function buildSvgUri(text: string): string {
  const modules = toQR(text, LOW_ERROR_CORRECTION);
  const moduleCount = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) => {
    const x = QUIET_ZONE_MODULE_COUNT + (index % moduleCount);
    const y = QUIET_ZONE_MODULE_COUNT + Math.floor(index / moduleCount);
    return isDark ? `M${x} ${y}h1v1h-1z` : "";
  });
  const side = moduleCount + 2 * QUIET_ZONE_MODULE_COUNT;
  const pixelCount = side * PIXELS_PER_MODULE;
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelCount}" height="${pixelCount}" viewBox="0 0 ${side} ${side}">` +
    `<path d="${squares.join("")}" fill="${PALETTES.light.picture}"/></svg>`;
  return `data:image/svg+xml;base64,${encode(svg)}`;
}

/** Dark on light in both themes, since many cameras cannot read an inverted code. */
export function QrCode({ text, label, size }: { text: string; label: string; size: number }): ReactNode {
  const uri = useMemo(() => buildSvgUri(text), [text]);
  return (
    <View role="img" aria-label={label} accessible accessibilityIgnoresInvertColors style={styles.frame}>
      <Image source={{ uri }} cachePolicy="none" style={{ width: size, height: size }} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", borderRadius: CORNER.md, backgroundColor: PALETTES.light.card },
});
