import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { CORNER, GAP } from "../../app/theme";
import { SegmentedChoice } from "../../components/SegmentedChoice";
import { CameraMonitor } from "./CameraMonitor";
import { DrivePad } from "./DrivePad";
import { ReplyPortWarning } from "./ReplyPortWarning";
import { ShotGrid } from "./ShotGrid";
import type { Camera } from "./types";

const TABLET_MIN_SIDE = 600;
const JOYSTICK_SIZES = { small: 128, regular: 168, tablet: 260 };
const SMALL_JOYSTICK_MAX_HEIGHT = 700;

/** The picture and the shots scroll. The joystick is outside the scroll view, below it or beside it. */
export function CameraConsole({ cameras, camera }: { cameras: Camera[]; camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const { selectCamera } = useVenueSession().cameras;
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const phoneJoystickSize =
    height < SMALL_JOYSTICK_MAX_HEIGHT ? JOYSTICK_SIZES.small : JOYSTICK_SIZES.regular;

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <ScrollView
        style={styles.fill}
        contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}
      >
        <View style={styles.monitorRow}>
          <CameraMonitor camera={camera} style={styles.monitor} />
          <View style={styles.selectorColumn}>
            <ScrollView
              nestedScrollEnabled
              persistentScrollbar
              style={styles.selector}
              contentContainerStyle={styles.grow}
            >
              <SegmentedChoice
                label={t("cameras.selector")}
                options={cameras.map(({ id, name }) => ({ value: id, title: name }))}
                value={camera.id}
                onChange={selectCamera}
                isVertical
                style={styles.grow}
              />
            </ScrollView>
          </View>
        </View>
        <ShotGrid camera={camera} kind="preset" isLarge={isTablet} />
        <ShotGrid camera={camera} kind="position" isLarge={isTablet} />
        <ReplyPortWarning />
      </ScrollView>
      <View style={[isLandscape && styles.sideColumn, isTablet && styles.tabletPad]}>
        {/* The key ends a gesture in progress, so that it cannot carry over to the next camera. */}
        <DrivePad
          key={camera.id}
          camera={camera}
          joystickSize={isTablet ? JOYSTICK_SIZES.tablet : phoneJoystickSize}
          isStacked={isTablet && isLandscape}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: "row" },
  content: { paddingHorizontal: GAP.lg, paddingTop: GAP.md, paddingBottom: GAP.xs, gap: 10 },
  tabletContent: { paddingTop: GAP.lg, gap: GAP.lg },
  monitorRow: { flexDirection: "row", gap: GAP.sm },
  monitor: { flex: 72 },
  selectorColumn: { flex: 28 },
  selector: { position: "absolute", inset: 0, borderRadius: CORNER.md },
  sideColumn: { width: 320, justifyContent: "center" },
  tabletPad: { justifyContent: "flex-end", paddingBottom: GAP.xl },
});
