import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { BottomPanel } from "../../components/BottomPanel";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { IconButton } from "../../components/IconButton";
import { Slider } from "../../components/Slider";
import { UNITY_POSITION } from "../audio/faderLaw";
import { describeDuration, describeVolume } from "./descriptions";
import { applyIncrement, applySliderPosition, getSliderPosition, type ValueStep } from "./stepValues";

interface StepValuePanelProps {
  initialStep: ValueStep;
  onConfirm(step: ValueStep): void;
  onCancel(): void;
}

/** Sets the volume or the duration of a step. Nothing is sent to OBS. */
export function StepValuePanel({ initialStep, onConfirm, onCancel }: StepValuePanelProps): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState(initialStep);
  const isVolume = step.type === "volume";
  const title = isVolume ? t("audio.volume", { name: step.inputName }) : t("cues.stepType.wait");
  const valueText = isVolume ? describeVolume(t, step.volumeDb) : describeDuration(t, step.durationMs);
  const incrementValue = (direction: 1 | -1): void =>
    setStep((current) => applyIncrement(current, direction));
  const setPosition = (position: number): void => setStep(applySliderPosition(step, position));

  return (
    <BottomPanel onDismiss={onCancel}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <View style={styles.readout}>
        <IconButton
          icon="remove-circle-outline"
          size={32}
          label={t("cues.decrease")}
          onPress={() => incrementValue(-1)}
        />
        <AppText variant="display" isTabular aria-live="polite">
          {valueText}
        </AppText>
        <IconButton
          icon="add-circle-outline"
          size={32}
          label={t("cues.increase")}
          onPress={() => incrementValue(1)}
        />
      </View>
      <Slider
        label={title}
        valueText={valueText}
        position={getSliderPosition(step)}
        markPosition={isVolume ? UNITY_POSITION : undefined}
        onDrag={setPosition}
        onRelease={setPosition}
        onStep={incrementValue}
      />
      <ButtonRow>
        <Button variant="secondary" title={t("common.cancel")} onPress={onCancel} />
        <Button title={t("common.done")} onPress={() => onConfirm(step)} />
      </ButtonRow>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
