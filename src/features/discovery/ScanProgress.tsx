import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { CORNER, GAP, usePalette } from "../../app/theme";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ProgressStep } from "../../components/ProgressStep";
import type { Discovery } from "./controller";

const STEP_STATUSES = { scanning: "running", finished: "done", cancelled: "warning" } as const;

interface ScanProgressProps {
  discovery: Discovery;
  status: keyof typeof STEP_STATUSES;
}

/** Has the same parts in every status, so that the results below it stay in position. */
export function ScanProgress({ discovery, status }: ScanProgressProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { probedCount, totalCount } = useStore(discovery.store);
  const percentage = Math.round((100 * probedCount) / Math.max(totalCount, 1));
  return (
    <Card style={styles.card}>
      <ProgressStep
        status={STEP_STATUSES[status]}
        title={t(`discovery.status.${status}`)}
        detail={t("discovery.progress", { probedCount, totalCount })}
      />
      <View aria-hidden style={[styles.track, { backgroundColor: palette.control }]}>
        <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: palette.accent }]} />
      </View>
      {status === "scanning" ? (
        <Button variant="secondary" title={t("discovery.stop")} onPress={discovery.cancel} />
      ) : (
        <Button variant="secondary" title={t("discovery.searchAgain")} onPress={discovery.scan} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP.lg, gap: GAP.lg },
  track: { height: 6, borderRadius: CORNER.round, overflow: "hidden" },
  fill: { height: "100%" },
});
