import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ComponentType, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../../app/providers/servicesContext";
import { QueryContent } from "../../components/QueryContent";
import { useProfiles } from "../profiles/hooks";
import { PinChallenge } from "./PinChallenge";

interface PinGateProps {
  profileId: string;
  /** The header and frame around the keypad. */
  KeypadLayout: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

/**
 * Shows the keypad in place of a setup route while the venue is locked. `children` first mount once access is
 * granted; after a relock they stay mounted but hidden, so that typed text survives.
 */
export function PinGate({ profileId, KeypadLayout, children }: PinGateProps): ReactNode {
  const { lock } = useServices();
  const profiles = useProfiles();
  const profile = profiles.data?.find(({ id }) => id === profileId);
  const isUnlocked = useStore(lock.store, (state) => state.unlockedProfileId === profileId);
  const isGranted = profile !== undefined && (!profile.isLocked || isUnlocked);
  const [wasGranted, setWasGranted] = useState(isGranted);
  if (isGranted && !wasGranted) setWasGranted(true);

  useFocusEffect(useCallback(() => lock.enterSetup(profileId), [lock, profileId]));

  return (
    <>
      {wasGranted && <View style={isGranted ? styles.visible : styles.hidden}>{children}</View>}
      {!isGranted && (
        <KeypadLayout>
          <QueryContent query={profiles}>
            {() => profile && <PinChallenge profile={profile} onVerified={() => lock.unlock(profileId)} />}
          </QueryContent>
        </KeypadLayout>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: "none" },
});
