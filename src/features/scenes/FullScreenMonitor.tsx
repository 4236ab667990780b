import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CORNER, GAP, usePalette } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { IconButton } from "../../components/IconButton";
import { useIsObsReady } from "../connection/hooks";
import { SourcePicture } from "../pictures/SourcePicture";
import { useMonitoredScene } from "./hooks";

const FULL_SCREEN_PICTURE_WIDTH = 1280;

export function FullScreenMonitor({
  role,
  onClose,
}: {
  role: "program" | "preview";
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const sceneName = useMonitoredScene(role, FULL_SCREEN_PICTURE_WIDTH);
  const isLive = useIsObsReady();
  return (
    <View style={styles.fill}>
      <StatusBar hidden />
      <SourcePicture sourceName={sceneName} style={styles.fill} />
      <View style={[styles.bar, { top: top + GAP.md, left: left + GAP.lg, right: right + GAP.lg }]}>
        <View style={[styles.caption, { backgroundColor: palette.scrim }]}>
          {isLive && <Badge kind={role} text={t(`scenes.badge.${role}`)} />}
          <AppText color="onBadge" isBold numberOfLines={1} style={styles.name}>
            {isLive ? sceneName : t("connection.status.failed")}
          </AppText>
        </View>
        <IconButton
          icon="close"
          color="onBadge"
          label={t("common.close")}
          onPress={onClose}
          style={[styles.close, { backgroundColor: palette.neutralBadge }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: GAP.md,
  },
  caption: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.sm,
    padding: GAP.sm,
    borderRadius: CORNER.md,
  },
  name: { flexShrink: 1 },
  close: { borderRadius: CORNER.round },
});
