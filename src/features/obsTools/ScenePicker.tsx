import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../app/providers/servicesContext";
import { GAP, MAX_CONTENT_WIDTH } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { PressTarget } from "../../components/PressTarget";
import { useSceneState } from "../scenes/hooks";
import { selectSceneNames, selectSceneRole } from "../scenes/state";

interface ScenePickerProps {
  sceneName: string;
  onChoose(sceneName: string): void;
}

/** Chooses whose sources are listed. It never switches the scene in OBS. */
export function ScenePicker({ sceneName, onChoose }: ScenePickerProps): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const sceneNames = useSceneState(selectSceneNames);
  const role = useSceneState((state) => selectSceneRole(state, sceneName));

  async function openMenu(): Promise<void> {
    const chosenName = await dialogs.choose({
      title: t("obsTools.sources.chooseTitle"),
      message: t("obsTools.sources.chooseMessage"),
      choices: sceneNames.map((name) => ({ id: name, label: name })),
    });
    if (chosenName !== null) onChoose(chosenName);
  }

  return (
    <View style={styles.frame}>
      <PressTarget label={t(`obsTools.sources.picker.${role}`, { sceneName })} onPress={openMenu}>
        <Card style={styles.card}>
          <AppText variant="title" numberOfLines={2} style={styles.name}>
            {sceneName}
          </AppText>
          {role !== "idle" && <Badge kind={role} text={t(`scenes.badge.${role}`)} />}
          <Icon name="chevron-down" size={18} color="accent" />
        </Card>
      </PressTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    padding: GAP.lg,
    paddingBottom: 0,
  },
  card: { flexDirection: "row", alignItems: "center", gap: GAP.sm, padding: 14 },
  name: { flex: 1 },
});
