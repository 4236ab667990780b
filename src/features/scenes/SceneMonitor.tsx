import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { PressTarget } from "../../components/PressTarget";
import { useIsObsReady } from "../connection/hooks";
import { PICTURE_ASPECT_RATIO, SourcePicture } from "../pictures/SourcePicture";
import { TallyFrame } from "../pictures/TallyFrame";
import { useMonitoredScene } from "./hooks";

const DEFAULT_PICTURE_WIDTH = 640;

interface SceneMonitorProps {
  role: "program" | "preview";
  /** In pixels. */
  pictureWidth?: number;
  style?: StyleProp<ViewStyle>;
}

/** The large picture of the program or preview scene. A tap opens it full screen. */
export function SceneMonitor({
  role,
  pictureWidth = DEFAULT_PICTURE_WIDTH,
  style,
}: SceneMonitorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sceneName = useMonitoredScene(role, pictureWidth);
  return (
    <PressTarget
      label={t(`scenes.picture.${role}`, { name: sceneName ?? "" })}
      accessibilityHint={t("scenes.pictureHint")}
      disabled={!useIsObsReady()}
      onPress={() => navigation.navigate("FullScreenPicture", { role })}
      style={style}
    >
      <TallyFrame role={role} isLarge>
        <SourcePicture sourceName={sceneName} style={styles.picture} />
      </TallyFrame>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: PICTURE_ASPECT_RATIO },
});
