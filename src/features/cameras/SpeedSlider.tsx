import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { Slider } from "../../components/Slider";
import { MAX_PAN_SPEED } from "../../protocols/visca/commands";
import type { Camera } from "./types";

function toSpeed(position: number): number {
  return 1 + Math.round(position * (MAX_PAN_SPEED - 1));
}

export function SpeedSlider({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const { cameras } = useVenueSession();
  const [unsavedSpeed, setUnsavedSpeed] = useState<number | null>(null);
  const speed = unsavedSpeed ?? camera.panSpeed;

  async function saveSpeed(nextSpeed: number): Promise<void> {
    setUnsavedSpeed(nextSpeed);
    await cameras.setPanSpeed(camera.id, nextSpeed).catch(cameras.reportFailure);
    setUnsavedSpeed(null);
  }

  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <AppText variant="detail" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t("cameras.speed")}
        </AppText>
        <AppText variant="detail" color="textMuted" isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {speed}
        </AppText>
      </View>
      <Slider
        label={t("cameras.speed")}
        valueText={String(speed)}
        position={(speed - 1) / (MAX_PAN_SPEED - 1)}
        onDrag={(position) => setUnsavedSpeed(toSpeed(position))}
        onRelease={(position) => void saveSpeed(toSpeed(position))}
        onStep={(direction) => void saveSpeed(Math.min(MAX_PAN_SPEED, Math.max(1, speed + direction)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row", justifyContent: "space-between", marginBottom: -6 },
});
