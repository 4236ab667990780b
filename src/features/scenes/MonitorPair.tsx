import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CORNER, GAP, usePalette } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { PICTURE_ASPECT_RATIO } from "../pictures/SourcePicture";
import { useSceneState } from "./hooks";
import { SceneMonitor } from "./SceneMonitor";
import { selectIsStudioMode } from "./state";

const PREVIEW_PICTURE_WIDTH = 480;

function PreviewHint(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.hint, { borderColor: usePalette().divider }]}>
      <Icon name="eye-outline" size={28} color="textMuted" />
      <AppText variant="detail" color="textMuted" style={styles.hintText}>
        {t("scenes.previewHint")}
      </AppText>
    </View>
  );
}

/** Preview and program side by side. Outside studio mode a hint keeps the preview's space, so nothing shifts. */
export function MonitorPair(): ReactNode {
  const isStudioMode = useSceneState(selectIsStudioMode);
  return (
    <View style={styles.pair}>
      <View style={styles.half}>
        {isStudioMode ? (
          <SceneMonitor role="preview" pictureWidth={PREVIEW_PICTURE_WIDTH} />
        ) : (
          <PreviewHint />
        )}
      </View>
      <SceneMonitor role="program" style={styles.half} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: GAP.md },
  half: { flex: 1 },
  hint: {
    aspectRatio: PICTURE_ASPECT_RATIO,
    alignItems: "center",
    justifyContent: "center",
    gap: GAP.sm,
    padding: GAP.lg,
    borderRadius: CORNER.lg,
    borderWidth: 1.5,
    borderStyle: "dashed",
  },
  hintText: { textAlign: "center", maxWidth: 240 },
});
