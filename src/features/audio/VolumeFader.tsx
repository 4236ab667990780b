import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useVenueSession } from "../../app/providers/sessionContext";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { Slider } from "../../components/Slider";
import { useHaptics } from "../../components/useHaptics";
import { useObsFailureToast } from "../connection/hooks";
import {
  formatVolumeDb,
  getFaderPosition,
  getFaderVolumeDb,
  hasReachedDetent,
  stepVolumeDb,
  UNITY_POSITION,
} from "./faderLaw";
import { useAudioState, useIsAudioReady } from "./hooks";
import { selectVolumeDb } from "./state";

function useVolume(inputName: string): { volumeDb: number; volumeText: string } {
  const { t } = useTranslation();
  const volumeDb = useAudioState((state) => selectVolumeDb(state, inputName));
  const value = formatVolumeDb(volumeDb, t("audio.decimalSeparator"));
  return { volumeDb, volumeText: t("audio.decibels", { value }) };
}

export function VolumeReadout({ inputName }: { inputName: string }): ReactNode {
  return (
    <AppText variant="detail" color="textMuted" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {useVolume(inputName).volumeText}
    </AppText>
  );
}

export function VolumeFader({ inputName }: { inputName: string }): ReactNode {
  const { t } = useTranslation();
  const { audio } = useVenueSession();
  const toastFailure = useObsFailureToast();
  const playHaptic = useHaptics();
  const { volumeDb, volumeText } = useVolume(inputName);
  const draggedDb = useRef<number | null>(null);

  function sendVolume(nextDb: number): void {
    toastFailure(audio.setVolume(inputName, nextDb));
  }

  function handleDrag(position: number): void {
    const previousDb = draggedDb.current ?? volumeDb;
    const nextDb = getFaderVolumeDb(position);
    draggedDb.current = nextDb;
    if (hasReachedDetent(previousDb, nextDb)) playHaptic("detent");
    if (nextDb !== previousDb) sendVolume(nextDb);
  }

  // The released value is always sent: someone else can have changed the volume while the thumb rested.
  function handleRelease(position: number): void {
    draggedDb.current = null;
    sendVolume(getFaderVolumeDb(position));
  }

  return (
    <Slider
      label={t("audio.volume", { name: inputName })}
      valueText={volumeText}
      position={getFaderPosition(volumeDb)}
      markPosition={UNITY_POSITION}
      disabled={!useIsAudioReady()}
      onDrag={handleDrag}
      onRelease={handleRelease}
      onStep={(direction) => sendVolume(stepVolumeDb(volumeDb, direction))}
    />
  );
}
