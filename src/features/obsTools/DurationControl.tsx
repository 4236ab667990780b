import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Slider } from "../../components/Slider";
import { convertDurationToPosition, convertPositionToDuration, stepDuration } from "./durationSteps";

interface DurationControlProps {
  durationMs: number;
  isDisabled: boolean;
  onChange(durationMs: number): void;
}

export function DurationControl({ durationMs, isDisabled, onChange }: DurationControlProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [draggedDurationMs, setDraggedDurationMs] = useState<number | null>(null);
  const seconds = ((draggedDurationMs ?? durationMs) / 1000).toLocaleString(i18n.language);
  const valueText = t("settings.seconds", { seconds });
  const shorterMs = stepDuration(durationMs, -1);
  const longerMs = stepDuration(durationMs, 1);

  function releaseSlider(position: number): void {
    onChange(convertPositionToDuration(position));
    setDraggedDurationMs(null);
  }

  return (
    <View style={styles.control}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove-circle-outline"
          size={30}
          label={t("obsTools.transition.shorter")}
          disabled={isDisabled || shorterMs === durationMs}
          onPress={() => onChange(shorterMs)}
        />
        <AppText variant="display" isTabular>
          {valueText}
        </AppText>
        <IconButton
          icon="add-circle-outline"
          size={30}
          label={t("obsTools.transition.longer")}
          disabled={isDisabled || longerMs === durationMs}
          onPress={() => onChange(longerMs)}
        />
      </View>
      <Slider
        label={t("obsTools.transition.duration")}
        valueText={valueText}
        position={convertDurationToPosition(durationMs)}
        disabled={isDisabled}
        onDrag={(position) => setDraggedDurationMs(convertPositionToDuration(position))}
        onRelease={releaseSlider}
        onStep={(direction) => onChange(stepDuration(durationMs, direction))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: GAP.lg, paddingTop: GAP.md, paddingBottom: GAP.xs },
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
