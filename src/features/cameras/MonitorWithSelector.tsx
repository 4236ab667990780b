import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { CORNER, GAP } from "../../app/theme";
import { SegmentedChoice } from "../../components/SegmentedChoice";
import { CameraMonitor } from "./CameraMonitor";
import type { Camera } from "./types";

const STRIP_SEGMENT_MIN_WIDTH = 80;

interface MonitorWithSelectorProps {
  cameras: Camera[];
  camera: Camera;
  /** The number of cameras that fit beside the picture. More are shown in a strip above it. */
  maxColumnLength: number;
}

export function MonitorWithSelector({
  cameras,
  camera,
  maxColumnLength,
}: MonitorWithSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { selectCamera } = useVenueSession().cameras;
  const selectorProps = {
    label: t("cameras.selector"),
    options: cameras.map(({ id, name }) => ({ value: id, title: name })),
    value: camera.id,
    onChange: selectCamera,
  };

  if (cameras.length <= maxColumnLength) {
    return (
      <View style={styles.row}>
        <CameraMonitor camera={camera} style={styles.monitor} />
        <SegmentedChoice {...selectorProps} isVertical style={styles.column} />
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.grow}>
        <SegmentedChoice
          {...selectorProps}
          style={[styles.grow, { width: cameras.length * STRIP_SEGMENT_MIN_WIDTH }]}
        />
      </ScrollView>
      <CameraMonitor camera={camera} style={[styles.monitor, styles.centered]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP.sm },
  stack: { gap: GAP.sm },
  monitor: { width: "70%", flexShrink: 1 },
  centered: { alignSelf: "center" },
  column: { flex: 1, minWidth: 88 },
  strip: { borderRadius: CORNER.md },
  grow: { flexGrow: 1 },
});
