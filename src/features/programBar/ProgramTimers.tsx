import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP, MIN_TARGET_SIZE } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { PressTarget } from "../../components/PressTarget";
import { useOutputState } from "../output/hooks";
import type { OutputKind, OutputState } from "../output/types";

/** The timecode of a live output, the name of any other phase, and null when idle or unknown. */
function selectTimerText(state: OutputState, kind: OutputKind, t: TFunction): string | null {
  const { phase, status } = state[kind];
  if (!state.isCurrent || phase === "idle") return null;
  return phase === "live" ? status.timecode : t(`output.bar.phase.${phase}`);
}

export function ProgramTimers({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const isCurrent = useOutputState((state) => state.isCurrent);
  const isLive = useOutputState((state) => state.stream.phase === "live");
  const streamText = useOutputState((state) => selectTimerText(state, "stream", t));
  const recordText = useOutputState((state) => selectTimerText(state, "record", t));
  if (!isCurrent) return null;

  const timers = [
    { badge: t("output.bar.stream"), text: streamText, isOnAir: isLive },
    { badge: t("output.bar.record"), text: recordText, isOnAir: false },
  ].filter(({ text }) => text !== null);
  const label = timers.map(({ badge, text }) => `${badge} ${text}`).join(", ") || t("output.bar.offAir");

  return (
    <PressTarget label={label} onPress={onPress} style={styles.timers}>
      {timers.length === 0 && <Badge kind="neutral" text={label} />}
      {timers.map(({ badge, text, isOnAir }) => (
        <View key={badge} style={styles.row}>
          <Badge kind={isOnAir ? "program" : "neutral"} text={badge} style={styles.badge} />
          <AppText variant="detail" isTabular numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {text}
          </AppText>
        </View>
      ))}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  timers: {
    minWidth: MIN_TARGET_SIZE,
    justifyContent: "center",
    gap: GAP.xs,
    paddingLeft: GAP.sm,
    paddingRight: GAP.lg,
  },
  row: { flexDirection: "row", alignItems: "center", gap: GAP.sm },
  badge: { minWidth: 40 },
});
