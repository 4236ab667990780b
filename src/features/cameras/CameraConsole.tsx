import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { GAP } from "../../app/theme";
import { DrivePad } from "./DrivePad";
import { MonitorWithSelector } from "./MonitorWithSelector";
import { ReplyPortWarning } from "./ReplyPortWarning";
import { ShotGrid } from "./ShotGrid";
import type { Camera } from "./types";

const TABLET_MIN_SIDE = 600;
const SMALL_PHONE_MAX_SIDE = 700;

function getJoystickSize(width: number, height: number): number {
  if (Math.min(width, height) >= TABLET_MIN_SIDE) return 260;
  if (width > height) return width < SMALL_PHONE_MAX_SIDE ? 104 : 128;
  return height < SMALL_PHONE_MAX_SIDE ? 128 : 168;
}

/** The picture and the shots scroll. The joystick is outside the scroll view, below it or beside it. */
export function CameraConsole({ cameras, camera }: { cameras: Camera[]; camera: Camera }): ReactNode {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <ScrollView
        style={styles.fill}
        contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}
      >
        <MonitorWithSelector cameras={cameras} camera={camera} maxColumnLength={isTablet ? 6 : 3} />
        <ShotGrid camera={camera} kind="preset" isLarge={isTablet} />
        <ShotGrid camera={camera} kind="position" isLarge={isTablet} />
        <ReplyPortWarning />
      </ScrollView>
      <View style={[isLandscape && styles.sideColumn, isTablet && styles.tabletPad]}>
        {/* The key ends a gesture in progress, so that it cannot carry over to the next camera. */}
        <DrivePad
          key={camera.id}
          camera={camera}
          joystickSize={getJoystickSize(width, height)}
          isStacked={isTablet && isLandscape}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  content: { paddingHorizontal: GAP.lg, paddingTop: GAP.md, paddingBottom: GAP.xs, gap: 10 },
  tabletContent: { paddingTop: GAP.lg, gap: GAP.lg },
  sideColumn: { width: "47%", maxWidth: 320, justifyContent: "center" },
  tabletPad: { justifyContent: "flex-end", paddingBottom: GAP.xl },
});
