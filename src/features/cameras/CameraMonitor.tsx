import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { GAP, usePalette } from "../../app/theme";
import { Badge } from "../../components/Badge";
import { useIsObsReady } from "../connection/hooks";
import { usePictureRefresh } from "../pictures/hooks";
import { PICTURE_ASPECT_RATIO, SourcePicture } from "../pictures/SourcePicture";
import { TallyFrame } from "../pictures/TallyFrame";
import { useSceneState } from "../scenes/hooks";
import { selectProgramScene } from "../scenes/state";
import { useSetting } from "../settings/hooks";
import { useIsSourceOnProgram } from "./hooks";
import type { Camera } from "./types";

const PICTURE_WIDTH = 640;

/** The picture of the camera's linked source, or the program picture when it has none. */
export function CameraMonitor({
  camera,
  style,
}: {
  camera: Camera;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const programScene = useSceneState(selectProgramScene);
  const isObsReady = useIsObsReady();
  const isOnProgram = useIsSourceOnProgram(camera.sourceName) && isObsReady;
  const sourceName = camera.sourceName ?? programScene;
  usePictureRefresh(sourceName, PICTURE_WIDTH, useSetting("pictureIntervalMs"));

  const isLinked = camera.sourceName !== null;
  const linkedLabel = t(isOnProgram ? "cameras.pictureOnProgram" : "cameras.picture", { name: camera.name });
  return (
    <View
      accessible
      role="img"
      aria-label={isLinked ? linkedLabel : t("scenes.picture.program", { name: programScene ?? "" })}
      style={style}
    >
      <TallyFrame
        role={isOnProgram ? "program" : "idle"}
        isLarge
        style={[styles.frame, { backgroundColor: palette.picture }]}
      >
        <SourcePicture sourceName={sourceName} style={styles.picture} />
        {/* A red frame would suggest that this camera is on air. */}
        {!isLinked && <Badge kind="neutral" text={t("cameras.programPicture")} style={styles.badge} />}
      </TallyFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: "center" },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO },
  badge: { position: "absolute", top: GAP.sm, left: GAP.sm },
});
