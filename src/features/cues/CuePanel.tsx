import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { BottomPanel } from "../../components/BottomPanel";
import { Button } from "../../components/Button";
import { CoveredContent } from "../../components/CoveredContent";
import { IconButton } from "../../components/IconButton";
import { IconWell } from "../../components/IconWell";
import { ProgressStep } from "../../components/ProgressStep";
import { describeMissingTarget, describeRunStatus, describeStep, describeStepError } from "./descriptions";
import { useCues, useCueState, useCueTargets } from "./hooks";
import { CUE_ICON_NAMES } from "./icons";
import type { CueRun, StepProgress } from "./state";

function PanelHeader({ cue, detail }: { cue: CueRun["cue"]; detail: string }): ReactNode {
  const { t } = useTranslation();
  const { closePanel } = useVenueSession().cues;
  return (
    <View style={styles.header}>
      <IconWell name={CUE_ICON_NAMES[cue.icon]} size={44} />
      <View style={styles.fill}>
        <AppText variant="heading" role="heading">
          {cue.name}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {detail}
        </AppText>
      </View>
      <IconButton icon="close" color="textMuted" label={t("common.close")} onPress={closePanel} />
    </View>
  );
}

function RunProgress(): ReactNode {
  const { t } = useTranslation();
  const run = useCueState((state) => state.run);
  const targets = useCueTargets();
  if (!run) return null;

  function describeOutcome({ step, status, error }: StepProgress): string | undefined {
    if (status === "failed") return describeStepError(t, step, error, targets);
    return status === "cancelled" ? t("cues.run.cancelled") : undefined;
  }

  return (
    <>
      <PanelHeader cue={run.cue} detail={describeRunStatus(t, run)} />
      <View style={styles.steps}>
        {run.steps.map((progress, index) => (
          <ProgressStep
            key={index}
            title={describeStep(t, progress.step, targets)}
            detail={describeOutcome(progress)}
            status={progress.status === "cancelled" ? "waiting" : progress.status}
          />
        ))}
      </View>
    </>
  );
}

function CancelRunButton(): ReactNode {
  const { t } = useTranslation();
  const { cancelRun } = useVenueSession().cues;
  const isRunning = useCueState((state) => state.run?.status === "running");
  return (
    <Button variant="danger" icon="stop" title={t("cues.cancel")} disabled={!isRunning} onPress={cancelRun} />
  );
}

function CueSteps({ cueId }: { cueId: string }): ReactNode {
  const { t } = useTranslation();
  const cue = useCues().data?.find(({ id }) => id === cueId);
  const targets = useCueTargets();
  if (!cue) return null;
  return (
    <>
      <PanelHeader cue={cue} detail={t("cues.stepCount", { count: cue.steps.length })} />
      <View style={styles.steps}>
        {cue.steps.map((step, index) => {
          const warning = describeMissingTarget(t, step, targets);
          return (
            <ProgressStep
              key={index}
              title={describeStep(t, step, targets)}
              detail={warning}
              status={warning ? "warning" : "waiting"}
            />
          );
        })}
      </View>
    </>
  );
}

/** Draws the step-by-step card over `children`. It opens only on request, so it never covers a control unasked. */
export function CuePanelHost({ children }: { children: ReactNode }): ReactNode {
  const { closePanel } = useVenueSession().cues;
  const panel = useCueState((state) => state.panel);
  useFocusEffect(useCallback(() => closePanel, [closePanel]));
  return (
    <View style={styles.fill}>
      <CoveredContent isCovered={panel !== null}>{children}</CoveredContent>
      {panel && (
        <BottomPanel onDismiss={closePanel} footer={panel.type === "run" && <CancelRunButton />}>
          {panel.type === "run" ? <RunProgress /> : <CueSteps cueId={panel.cueId} />}
        </BottomPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: GAP.md },
  steps: { gap: GAP.sm },
});
