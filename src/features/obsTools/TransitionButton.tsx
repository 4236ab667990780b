import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { CORNER, GAP, usePalette } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { PressTarget } from "../../components/PressTarget";
import { useIsObsReady } from "../connection/hooks";
import { useResource } from "./hooks";

/** Names the current transition, and opens its options. */
export function TransitionButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const { snapshot } = useResource(useVenueSession().obsTools.transitions);
  const name = snapshot?.currentName ?? t("obsTools.transition.type");
  return (
    <PressTarget
      label={t("obsTools.transition.change", { name })}
      disabled={!useIsObsReady()}
      onPress={() => navigation.navigate("TransitionOptions")}
      style={[styles.button, { backgroundColor: palette.card, borderColor: palette.divider }]}
    >
      <AppText isBold numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.name}>
        {name}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 88,
    maxWidth: "36%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: GAP.md,
    borderWidth: 1,
    borderRadius: CORNER.lg,
  },
  name: { flexShrink: 1 },
});
