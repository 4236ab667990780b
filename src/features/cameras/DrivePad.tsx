import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GAP, MAX_CONTENT_WIDTH } from "../../app/theme";
import { useHasNetwork } from "../connection/hooks";
import { useCameraAttachment } from "./hooks";
import { Joystick } from "./Joystick";
import { LensRocker } from "./LensRocker";
import { SpeedSlider } from "./SpeedSlider";
import type { Camera } from "./types";

interface DrivePadProps {
  camera: Camera;
  joystickSize: number;
  /** Puts the joystick below the other controls rather than beside them. */
  isStacked: boolean;
}

export function DrivePad({ camera, joystickSize, isStacked }: DrivePadProps): ReactNode {
  const disabled = !useHasNetwork();
  useCameraAttachment(camera.id);
  return (
    <View style={[styles.pad, isStacked && styles.stacked]}>
      <Joystick cameraId={camera.id} size={joystickSize} disabled={disabled} />
      <View style={[styles.controls, isStacked ? styles.fullWidth : styles.remainingWidth]}>
        <LensRocker cameraId={camera.id} axis="zoom" disabled={disabled} />
        <SpeedSlider camera={camera} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.lg,
    paddingHorizontal: GAP.lg,
    paddingTop: GAP.xs,
    paddingBottom: GAP.sm,
  },
  stacked: { flexDirection: "column-reverse", gap: GAP.xl },
  controls: { gap: GAP.md },
  fullWidth: { alignSelf: "stretch" },
  remainingWidth: { flex: 1 },
});
