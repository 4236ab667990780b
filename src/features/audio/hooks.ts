import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import { useVenueSession } from "../../app/providers/sessionContext";
import { SILENCE_DB } from "../../protocols/obs/audio";
import { getInputLevel, getMeterPosition, isActiveLevel, NO_PEAK, updatePeakHold } from "./levels";
import type { AudioState } from "./state";

const METER_RISE = { duration: 50, easing: Easing.linear };
const METER_FALL = { duration: 180, easing: Easing.linear };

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
      let shownDb = SILENCE_DB;
      let shownHold = NO_PEAK;

      // Only a changed value crosses to the UI thread, so a silent input costs nothing.
      function showLevel(levelDb: number, hold = NO_PEAK): void {
        if (levelDb !== shownDb) {
          levelPosition.set(
            withTiming(getMeterPosition(levelDb), levelDb > shownDb ? METER_RISE : METER_FALL),
          );
        }
        if (isActiveLevel(levelDb) !== isActiveLevel(shownDb)) isActive.set(isActiveLevel(levelDb));
        if (hold.peakDb !== shownHold.peakDb) peakPosition.set(getMeterPosition(hold.peakDb));
        shownDb = levelDb;
        shownHold = hold;
      }

      const unsubscribe = audio.subscribeToLevels((levels) => {
        const { levelDb } = getInputLevel(levels, inputName);
        showLevel(levelDb, levels.has(inputName) ? updatePeakHold(shownHold, levelDb, Date.now()) : NO_PEAK);
      });
      return () => {
        unsubscribe();
        showLevel(SILENCE_DB);
      };
    }, [audio, inputName, levelPosition, peakPosition, isActive]),
  );

  return { levelPosition, peakPosition, isActive };
}
