import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP, MIN_TARGET_SIZE, type ColorName } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { HeaderTextButton } from "../../components/HeaderBar";
import { Icon, type IconName } from "../../components/Icon";
import { PressTarget } from "../../components/PressTarget";
import { SectionHeading } from "../../components/SectionHeading";
import { describeRunStatus, describeStep } from "./descriptions";
import { useCueState } from "./hooks";
import { getCurrentStepIndex, listFailedSteps, type CuePanelContent, type CueRun } from "./state";
import { countMissingTargets, type CueTargets } from "./targets";
import type { Cue } from "./types";

interface Appearance {
  icon: IconName;
  color: ColorName;
}

interface SummaryProps extends Appearance {
  title: string;
  detail: string;
  panel: CuePanelContent;
}

function Summary({ icon, color, title, detail, panel }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const { cues } = useVenueSession();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <PressTarget
      label={`${title}, ${detail}`}
      accessibilityHint={t("cues.summaryHint")}
      onPress={() => cues.openPanel(panel)}
      style={styles.summary}
    >
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <AppText {...textProps} variant="caption" isBold isTabular ellipsizeMode="middle">
          {title}
        </AppText>
        <AppText {...textProps} variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={14} color="textMuted" />
    </PressTarget>
  );
}

function getRunAppearance(run: CueRun): Appearance {
  if (listFailedSteps(run).length > 0) return { icon: "close-circle", color: "danger" };
  if (run.status === "running") return { icon: "play-circle", color: "accent" };
  return run.status === "cancelled"
    ? { icon: "stop-circle", color: "textMuted" }
    : { icon: "checkmark-circle", color: "healthy" };
}

function RunSummary({ run, targets }: { run: CueRun; targets: CueTargets }): ReactNode {
  const { t } = useTranslation();
  const { cues } = useVenueSession();
  const isRunning = run.status === "running";
  const title = `${run.cue.name} · ${describeRunStatus(t, run)}`;
  const namedSteps = isRunning
    ? run.steps.filter((_, index) => index === getCurrentStepIndex(run))
    : listFailedSteps(run);
  const doneCount = run.steps.filter(({ status }) => status === "done").length;
  const detail =
    namedSteps.map(({ step }) => describeStep(t, step, targets)).join(", ") ||
    t("cues.run.doneCount", { doneCount, count: run.steps.length });

  useEffect(() => {
    if (!isRunning) AccessibilityInfo.announceForAccessibility(title);
  }, [isRunning, title]);

  return (
    <>
      <Summary {...getRunAppearance(run)} title={title} detail={detail} panel={{ type: "run" }} />
      {/* The slot stays when the run ends, so that a late tap on Cancel hits nothing else. */}
      <View style={styles.cancelSlot}>
        {isRunning && <HeaderTextButton title={t("common.cancel")} isBold onPress={cues.cancelRun} />}
      </View>
    </>
  );
}

/**
 * The heading of the cue buttons, the latest run, or a cue that needs attention. The bar is pinned to the
 * bottom, so the taller summaries move neither the buttons nor the scenes.
 */
export function CueStatusLine({ cues, targets }: { cues: Cue[]; targets: CueTargets }): ReactNode {
  const { t } = useTranslation();
  const run = useCueState((state) => state.run);
  const brokenCue = cues.find(({ steps }) => countMissingTargets(steps, targets) > 0);
  return (
    <View style={styles.line}>
      {run && <RunSummary run={run} targets={targets} />}
      {!run && brokenCue && (
        <Summary
          icon="warning"
          color="warning"
          title={brokenCue.name}
          detail={t("cues.attentionCount", { count: countMissingTargets(brokenCue.steps, targets) })}
          panel={{ type: "cue", cueId: brokenCue.id }}
        />
      )}
      {!run && !brokenCue && (
        <View style={styles.heading}>
          <SectionHeading title={t("cues.title")} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", paddingLeft: GAP.lg, paddingRight: GAP.xs },
  heading: { paddingTop: 6, paddingBottom: GAP.xs },
  summary: { flex: 1, height: MIN_TARGET_SIZE, flexDirection: "row", alignItems: "center", gap: GAP.sm },
  texts: { flexShrink: 1 },
  cancelSlot: { minWidth: 84, alignItems: "flex-end" },
});
