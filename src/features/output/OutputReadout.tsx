import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DISABLED_OPACITY, GAP } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { StatusPill } from "../../components/StatusPill";
import { useFontScale } from "../../components/useFontScale";
import { formatBitrate, formatDiskSpace, formatNumber } from "./formatters";
import { useOutputState } from "./hooks";
import { computeDroppedPercent, getDropSeverity } from "./samples";
import { selectBitsPerSecond, selectFreeDiskSpaceMb } from "./selectors";
import type { OutputKind } from "./types";

const DETAILS_MIN_WIDTH = 100;
const SEVERITY_ICONS = { healthy: "checkmark-circle", warning: "warning", danger: "alert-circle" } as const;

/** The timer and the frame counts, with the stream's bitrate or the recording's free disk space. */
export function OutputReadout({ kind }: { kind: OutputKind }): ReactNode {
  const { t, i18n } = useTranslation();
  const fontScale = useFontScale();
  const locale = i18n.language;
  const { phase, timecode, skippedFrames, totalFrames } = useOutputState((state) => state[kind].status);
  const isCurrent = useOutputState((state) => state.isCurrent);
  const detail = useOutputState((state) => {
    if (kind === "stream") {
      const bitsPerSecond = selectBitsPerSecond(state);
      return bitsPerSecond === null ? null : formatBitrate(bitsPerSecond, locale);
    }
    const sizeMb = selectFreeDiskSpaceMb(state);
    return sizeMb === null ? null : t("output.freeSpace", { size: formatDiskSpace(sizeMb, locale) });
  });
  const droppedPercent = computeDroppedPercent(skippedFrames, totalFrames);
  const severity = getDropSeverity(droppedPercent);
  const counts = { skipped: formatNumber(skippedFrames, locale), total: formatNumber(totalFrames, locale) };

  return (
    <View style={[styles.readout, !isCurrent && styles.stale]}>
      <AppText
        variant="timer"
        color={phase === "live" ? "text" : "textMuted"}
        isTabular
        role="timer"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {timecode}
      </AppText>
      <View style={styles.figures}>
        <StatusPill
          text={t("output.droppedPercent", { percent: formatNumber(droppedPercent, locale, 1) })}
          tone={phase === "idle" ? "neutral" : severity}
          icon={phase === "idle" ? undefined : SEVERITY_ICONS[severity]}
        />
        <View style={[styles.details, { flexBasis: DETAILS_MIN_WIDTH * fontScale }]}>
          <AppText variant="detail" color="textMuted" isTabular aria-label={t("output.frameCounts", counts)}>
            {`${counts.skipped} / ${counts.total}`}
          </AppText>
          {detail !== null && (
            <AppText variant="detail" color="textMuted" isTabular>
              {detail}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { gap: 2 },
  stale: { opacity: DISABLED_OPACITY },
  // High enough for two lines of details, so that the buttons stay in position when the details wrap.
  figures: {
    minHeight: 38,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: GAP.sm,
  },
  details: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: GAP.sm,
  },
});
