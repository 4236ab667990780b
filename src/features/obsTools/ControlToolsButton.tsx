import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "../../app/providers/servicesContext";
import { GAP, MIN_TARGET_SIZE } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { PressTarget } from "../../components/PressTarget";

export function ControlToolsButton(): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();

  async function openMenu(): Promise<void> {
    const routeName = await dialogs.choose({
      title: t("obsTools.tools"),
      choices: [
        { id: "SceneSources", icon: "layers-outline", label: t("obsTools.sources.title") },
        { id: "MediaInputs", icon: "play-circle-outline", label: t("obsTools.media.title") },
        { id: "TransitionOptions", icon: "swap-horizontal", label: t("obsTools.menu.transition") },
        { id: "SceneVisibility", icon: "eye-off-outline", label: t("obsTools.menu.visibility") },
        { id: "SceneCollections", icon: "albums-outline", label: t("obsTools.menu.collections") },
      ],
    });
    if (routeName) navigation.navigate(routeName);
  }

  return (
    <PressTarget label={t("obsTools.tools")} onPress={openMenu} style={styles.button}>
      <Icon name="options-outline" size={18} color="accent" />
      <AppText variant="detail" color="accent" isBold maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t("obsTools.tools")}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: GAP.md,
    paddingRight: GAP.xs,
  },
});
