import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DISABLED_OPACITY, GAP, usePalette, type ColorName } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { useIsWideLayout } from "../../components/useIsWideLayout";
import { formatBitrate, formatNumber } from "./formatters";
import { useOutputState } from "./hooks";
import { summarizeBuckets, summarizeSamples } from "./samples";

/** Keeps a single dropped frame, and a bitrate of zero, visible. */
const MIN_BAR_HEIGHT = 0.06;

/** `height` is from 0 to 1. A null height has no bar. */
const Bar = memo(function Bar({ height, color }: { height: number | null; color: ColorName }): ReactNode {
  const backgroundColor = usePalette()[color];
  if (height === null) return null;
  return (
    <View style={[styles.bar, { backgroundColor, height: `${Math.max(MIN_BAR_HEIGHT, height) * 100}%` }]} />
  );
});

function LegendItem({ color, text }: { color: ColorName; text: string }): ReactNode {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: usePalette()[color] }]} />
      <AppText variant="caption" color="textMuted" isTabular>
        {text}
      </AppText>
    </View>
  );
}

/** The stream's last five minutes: bitrate as bars, and the dropped share of frames over them. */
export function StreamHistoryCard(): ReactNode {
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const plotHeight = useIsWideLayout() ? 120 : 56;
  const samples = useOutputState((state) => state.stream.samples);
  const readAtMs = useOutputState((state) => state.readAtMs);
  const isCurrent = useOutputState((state) => state.isCurrent);
  const summary = summarizeSamples(samples);
  const buckets = summarizeBuckets(samples, readAtMs);
  const peakBitsPerSecond = Math.max(1, ...buckets.map((bucket) => bucket?.bitsPerSecond ?? 0));

  return (
    <Card accessible style={[styles.card, !isCurrent && styles.stale]}>
      <AppText isBold>{t("output.history.title")}</AppText>
      {summary ? (
        <>
          <View style={[styles.plot, { height: plotHeight }]}>
            {buckets.map((bucket, index) => (
              <View key={index} style={[styles.column, { backgroundColor: palette.control }]}>
                <Bar height={bucket && bucket.bitsPerSecond / peakBitsPerSecond} color="meterSafe" />
                <Bar
                  height={bucket?.droppedPercent ? bucket.droppedPercent / 100 : null}
                  color="meterClipping"
                />
              </View>
            ))}
          </View>
          <View style={styles.legend}>
            <LegendItem
              color="meterSafe"
              text={t("output.history.meanBitrate", {
                bitrate: formatBitrate(summary.bitsPerSecond, i18n.language),
              })}
            />
            <LegendItem
              color="meterClipping"
              text={t("output.history.droppedFrames", {
                percent: formatNumber(summary.droppedPercent, i18n.language, 1),
              })}
            />
          </View>
        </>
      ) : (
        <AppText variant="detail" color="textMuted">
          {t("output.history.empty")}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: GAP.sm },
  stale: { opacity: DISABLED_OPACITY },
  plot: { flexDirection: "row", gap: 1.5 },
  column: { flex: 1 },
  bar: { position: "absolute", left: 0, right: 0, bottom: 0 },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: GAP.lg },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: GAP.sm, height: GAP.sm, borderRadius: 2 },
});
