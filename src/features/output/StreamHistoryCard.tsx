import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { DISABLED_OPACITY, GAP, usePalette, type ColorName } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { useIsWideLayout } from "../../components/useIsWideLayout";
import { formatBitrate, formatNumber } from "./formatters";
import { useOutputState } from "./hooks";
import { BUCKET_COUNT, summarizeBuckets, summarizeSamples } from "./samples";

const BAR_WIDTH = 0.7;
/** Keeps a single dropped frame, and a bitrate of zero, visible. */
const MIN_BAR_HEIGHT = 0.06;

/** An SVG path with one bar per value, in a view box of `BUCKET_COUNT` by 1. A null value has no bar. */
function buildBarPath(heights: (number | null)[]): string {
  return heights
    .map((height, index) =>
      height === null ? "" : `M${index} 1v-${Math.max(MIN_BAR_HEIGHT, height).toFixed(3)}h${BAR_WIDTH}V1z`,
    )
    .join("");
}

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
  const bitrateHeights = buckets.map((bucket) => bucket && bucket.bitsPerSecond / peakBitsPerSecond);
  const dropHeights = buckets.map((bucket) => (bucket?.droppedPercent ? bucket.droppedPercent / 100 : null));

  return (
    <Card accessible style={[styles.card, !isCurrent && styles.stale]}>
      <AppText isBold>{t("output.history.title")}</AppText>
      {summary ? (
        <>
          <Svg width="100%" height={plotHeight} viewBox={`0 0 ${BUCKET_COUNT} 1`} preserveAspectRatio="none">
            <Path d={buildBarPath(buckets.map(() => 1))} fill={palette.control} />
            <Path d={buildBarPath(bitrateHeights)} fill={palette.meterSafe} />
            <Path d={buildBarPath(dropHeights)} fill={palette.meterClipping} />
          </Svg>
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
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: GAP.lg },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: GAP.sm, height: GAP.sm, borderRadius: 2 },
});
