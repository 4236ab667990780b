import type { TFunction } from "i18next";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { CORNER, GAP, usePalette, type ColorName } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import type { IconName } from "../../components/Icon";
import { IconWell } from "../../components/IconWell";
import { countRows, selectVerdict, type CheckState, type Verdict } from "./state";

const VERDICT_ICONS: Record<Verdict, { name: IconName; color: ColorName; fill: ColorName }> = {
  running: { name: "pulse", color: "accent", fill: "control" },
  done: { name: "checkmark-circle", color: "healthy", fill: "healthyFill" },
  warning: { name: "warning", color: "warning", fill: "warningFill" },
  failed: { name: "close-circle", color: "danger", fill: "dangerFill" },
};

const PROGRESS_SEGMENTS = [
  { status: "done", color: "healthy" },
  { status: "warning", color: "warning" },
  { status: "failed", color: "danger" },
  { status: "waiting", color: "divider" },
  { status: "running", color: "control" },
] as const;

const COUNTED_STATUSES = ["failed", "warning", "done", "waiting"] as const;

/** For example "1 to fix · 8 ready". A line breaks only between two counts. */
function describeCounts(t: TFunction, state: CheckState): string {
  return COUNTED_STATUSES.filter((status) => countRows(state, status) > 0)
    .map((status) =>
      t(`check.count.${status}`, { count: countRows(state, status) }).replaceAll(" ", "\u00a0"),
    )
    .join(" · ");
}

interface VerdictCardProps {
  state: CheckState;
  onRestart(): void;
  /** Null inside the venue. */
  onEnterVenue: (() => void) | null;
}

export function VerdictCard({ state, onRestart, onEnterVenue }: VerdictCardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const verdict = selectVerdict(state);
  const title = t(`check.verdict.${verdict}`);
  const summary = state.isFinished ? describeCounts(t, state) : t("check.runningHint");
  const isEntryPrimary = onEnterVenue !== null && verdict === "done";

  useEffect(() => {
    if (state.isFinished) AccessibilityInfo.announceForAccessibility(`${title}. ${summary}`);
  }, [state.isFinished, title, summary]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconWell {...VERDICT_ICONS[verdict]} size={52} />
        <View style={styles.texts}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {summary}
          </AppText>
        </View>
      </View>
      <View aria-hidden style={[styles.track, { backgroundColor: palette.control }]}>
        {PROGRESS_SEGMENTS.map(({ status, color }) => (
          <View
            key={status}
            style={{ flexGrow: countRows(state, status), backgroundColor: palette[color] }}
          />
        ))}
      </View>
      <ButtonRow>
        <Button
          title={t("check.checkAgain")}
          variant={isEntryPrimary ? "secondary" : "primary"}
          disabled={!state.isFinished}
          onPress={onRestart}
        />
        {onEnterVenue && (
          <Button
            title={t("check.openVenue")}
            variant={isEntryPrimary ? "primary" : "secondary"}
            onPress={onEnterVenue}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP.lg, gap: GAP.lg },
  header: { flexDirection: "row", alignItems: "center", gap: GAP.md },
  texts: { flex: 1, gap: 2 },
  track: { flexDirection: "row", height: 6, borderRadius: CORNER.round, overflow: "hidden" },
});
