import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP } from "../../app/theme";
import { Button } from "../../components/Button";
import { useObsFailureToast } from "../connection/hooks";
import { TransitionButton } from "../obsTools/TransitionButton";
import { useAreScenesReady, useSceneState } from "./hooks";
import { selectIsStudioMode } from "./state";

/** Pinned below the grid in studio mode. */
export function TransitionBar(): ReactNode {
  const { t } = useTranslation();
  const { scenes } = useVenueSession();
  const isReady = useAreScenesReady();
  const toastOnFailure = useObsFailureToast();
  if (!useSceneState(selectIsStudioMode)) return null;
  return (
    <View style={styles.bar}>
      <TransitionButton />
      <Button
        style={styles.trigger}
        title={t("scenes.transition")}
        icon="swap-horizontal"
        isLarge
        disabled={!isReady}
        onPress={() => toastOnFailure(scenes.triggerTransition())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1 },
  bar: { flexDirection: "row", gap: 10, paddingHorizontal: GAP.lg, paddingVertical: GAP.sm },
});
