import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { CORNER, usePalette } from "../../app/theme";
import { Icon } from "../../components/Icon";
import { PressTarget } from "../../components/PressTarget";
import { useObsFailureToast } from "../connection/hooks";
import { useAudioState, useIsAudioReady } from "./hooks";
import { selectIsMuted } from "./state";

export function MuteButton({ inputName, size }: { inputName: string; size: number }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { audio } = useVenueSession();
  const toastFailure = useObsFailureToast();
  const isMuted = useAudioState((state) => selectIsMuted(state, inputName));
  const backgroundColor = isMuted ? palette.programBadge : palette.control;
  return (
    <PressTarget
      role="switch"
      label={t("audio.mute", { name: inputName })}
      aria-checked={isMuted}
      disabled={!useIsAudioReady()}
      onPress={() => toastFailure(audio.setMuted(inputName, !isMuted))}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={isMuted ? "mic-off" : "mic"} size={24} color={isMuted ? "onBadge" : "text"} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: CORNER.lg, alignItems: "center", justifyContent: "center" },
});
