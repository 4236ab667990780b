import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP, MIN_TARGET_SIZE } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { PressTarget } from "../../components/PressTarget";
import { ToggleIndicator } from "../../components/ToggleIndicator";
import { useObsFailureToast } from "../connection/hooks";
import { useAreScenesReady, useSceneState } from "./hooks";
import { selectIsStudioMode } from "./state";

export function StudioModeToggle(): ReactNode {
  const { t } = useTranslation();
  const { scenes } = useVenueSession();
  const isStudioMode = useSceneState(selectIsStudioMode);
  const toastOnFailure = useObsFailureToast();
  return (
    <PressTarget
      role="switch"
      label={t("scenes.studioMode")}
      aria-checked={isStudioMode}
      disabled={!useAreScenesReady()}
      onPress={() => toastOnFailure(scenes.setStudioMode(!isStudioMode))}
      style={styles.toggle}
    >
      <AppText
        variant="detail"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {t("scenes.studio")}
      </AppText>
      <ToggleIndicator role="switch" isChecked={isStudioMode} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingRight: GAP.sm,
  },
  label: { flexShrink: 1 },
});
