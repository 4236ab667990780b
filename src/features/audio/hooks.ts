import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import { useVenueSession } from "../../app/providers/sessionContext";
import {
  getInputLevel,
  getMeterPosition,
  SILENT_READING,
  updateMeterReading,
  type MeterReading,
} from "./levels";
import type { AudioState } from "./state";

export function useAudioState<Slice>(selector: (state: AudioState) => Slice): Slice {
  return useStore(useVenueSession().audio.store, selector);
}

/** False while audio controls must be greyed out. */
export function useIsAudioReady(): boolean {
  return useAudioState((state) => state.isCurrent);
}

export interface MeterValues {
  /** From 0 to 1, like `peakPosition`. */
  levelPosition: SharedValue<number>;
  peakPosition: SharedValue<number>;
  isActive: SharedValue<boolean>;
}

/** Follows the level of an input while the calling screen has focus, without a React render. */
export function useMeterValues(inputName: string): MeterValues {
  const { audio } = useVenueSession();
  const levelPosition = useSharedValue(0);
  const peakPosition = useSharedValue(0);
  const isActive = useSharedValue(false);

  useFocusEffect(
    useCallback(() => {
      let shown = SILENT_READING;

      // Only a changed value crosses to the UI thread, so a silent input costs nothing.
      function showReading(reading: MeterReading): void {
        if (reading.barDb !== shown.barDb) levelPosition.set(getMeterPosition(reading.barDb));
        if (reading.peakDb !== shown.peakDb) peakPosition.set(getMeterPosition(reading.peakDb));
        if (reading.isActive !== shown.isActive) isActive.set(reading.isActive);
        shown = reading;
      }

      const unsubscribe = audio.subscribeToLevels((levels) => {
        const { levelDb } = getInputLevel(levels, inputName);
        // No further event follows a drop, so a missing input cannot fall gradually.
        showReading(levels.has(inputName) ? updateMeterReading(shown, levelDb, Date.now()) : SILENT_READING);
      });
      return () => {
        unsubscribe();
        showReading(SILENT_READING);
      };
    }, [audio, inputName, levelPosition, peakPosition, isActive]),
  );

  return { levelPosition, peakPosition, isActive };
}
