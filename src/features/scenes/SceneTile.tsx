import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { PressTarget } from "../../components/PressTarget";
import { useObsFailureToast } from "../connection/hooks";
import { PICTURE_ASPECT_RATIO, SourcePicture } from "../pictures/SourcePicture";
import { TallyFrame } from "../pictures/TallyFrame";
import { useAreScenesReady, useSceneState } from "./hooks";
import { selectSceneRole } from "./state";

interface SceneTileProps {
  sceneName: string;
  width: number;
}

export const SceneTile = memo(function SceneTile({ sceneName, width }: SceneTileProps): ReactNode {
  const { t } = useTranslation();
  const { scenes } = useVenueSession();
  const role = useSceneState((state) => selectSceneRole(state, sceneName));
  const toastOnFailure = useObsFailureToast();
  return (
    <PressTarget
      label={t(`scenes.tile.${role}`, { name: sceneName })}
      aria-selected={role !== "idle"}
      disabled={!useAreScenesReady()}
      onPress={() => toastOnFailure(scenes.selectScene(sceneName))}
      style={{ width }}
    >
      <TallyFrame role={role} style={styles.frame}>
        <SourcePicture sourceName={sceneName} style={styles.picture} />
        <AppText variant="detail" isBold numberOfLines={2} style={styles.name}>
          {sceneName}
        </AppText>
      </TallyFrame>
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO },
  name: { marginHorizontal: 10, marginTop: 6, marginBottom: GAP.sm },
});
