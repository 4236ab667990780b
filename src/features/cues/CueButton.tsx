import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { CORNER, MIN_TARGET_SIZE, usePalette } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { PressTarget } from "../../components/PressTarget";
import { useHasNetwork } from "../connection/hooks";
import { useCueState } from "./hooks";
import { CUE_ICON_NAMES } from "./icons";
import { countSettledSteps } from "./state";
import type { Cue } from "./types";

interface CueButtonProps {
  cue: Cue;
  missingTargetCount: number;
}

/** Its size is the same in every state, so that its neighbours never move. */
export function CueButton({ cue, missingTargetCount }: CueButtonProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { cues } = useVenueSession();
  const progress = useCueState(({ run }) =>
    run?.status === "running" && run.cue.id === cue.id ? countSettledSteps(run) / run.steps.length : null,
  );
  const isRunning = progress !== null;
  const hasWarning = missingTargetCount > 0;
  const label = t("cues.runLabel", { name: cue.name });
  const restingBorderColor = hasWarning ? palette.warning : palette.divider;
  return (
    <PressTarget
      label={hasWarning ? `${label}, ${t("cues.attentionCount", { count: missingTargetCount })}` : label}
      accessibilityHint={t("cues.runHint")}
      aria-busy={isRunning}
      disabled={!useHasNetwork()}
      onPress={() => void cues.runCue(cue)}
      onLongPress={() => cues.openPanel({ type: "cue", cueId: cue.id })}
      style={[
        styles.button,
        { backgroundColor: palette.card, borderColor: isRunning ? palette.accent : restingBorderColor },
      ]}
    >
      <Icon
        name={hasWarning ? "warning" : CUE_ICON_NAMES[cue.icon]}
        size={18}
        color={hasWarning ? "warning" : "accent"}
      />
      <AppText
        variant="detail"
        isBold
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {cue.name}
      </AppText>
      {isRunning && (
        <View style={styles.track}>
          <View style={{ width: `${progress * 100}%`, backgroundColor: palette.accent }} />
        </View>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: 80,
    maxWidth: 260,
    height: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: CORNER.md,
    borderWidth: 1,
    overflow: "hidden",
  },
  name: { flexShrink: 1 },
  track: { position: "absolute", left: 0, right: 0, bottom: 0, height: 4, flexDirection: "row" },
});
