import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DISABLED_OPACITY, GAP } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { Card } from "../../components/Card";
import { formatNumber } from "./formatters";
import { useOutputState } from "./hooks";

interface StatProps {
  field: "cpuPercent" | "framesPerSecond" | "renderTimeMs";
  fractionDigitCount: number;
  unit?: string;
}

function Stat({ field, fractionDigitCount, unit = "" }: StatProps): ReactNode {
  const { t, i18n } = useTranslation();
  const text = useOutputState((state) => {
    const value = state.stats?.[field] ?? null;
    return value === null ? "–" : formatNumber(value, i18n.language, fractionDigitCount) + unit;
  });
  const label = t(`output.stats.${field}`);
  return (
    <View accessible aria-label={`${label}, ${text}`} style={styles.stat}>
      <AppText variant="title" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.text}>
        {text}
      </AppText>
      <AppText
        variant="detail"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {label}
      </AppText>
    </View>
  );
}

export function ComputerStatsCard(): ReactNode {
  const isCurrent = useOutputState((state) => state.isCurrent);
  return (
    <Card style={[styles.card, !isCurrent && styles.stale]}>
      <Stat field="cpuPercent" fractionDigitCount={0} unit="%" />
      <Stat field="framesPerSecond" fractionDigitCount={1} />
      <Stat field="renderTimeMs" fractionDigitCount={1} unit=" ms" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingVertical: GAP.md, paddingHorizontal: GAP.sm },
  stale: { opacity: DISABLED_OPACITY },
  stat: { flex: 1 },
  text: { textAlign: "center" },
});
