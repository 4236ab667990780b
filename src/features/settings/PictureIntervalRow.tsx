import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { ListRow } from "../../components/ListRow";
import { Slider } from "../../components/Slider";
import { useSettingState } from "./hooks";

const MIN_INTERVAL_MS = 500;
const MAX_INTERVAL_MS = 5000;
const STEP_MS = 500;
const RANGE_MS = MAX_INTERVAL_MS - MIN_INTERVAL_MS;

function convertPositionToInterval(position: number): number {
  return MIN_INTERVAL_MS + Math.round((position * RANGE_MS) / STEP_MS) * STEP_MS;
}

export function PictureIntervalRow(): ReactNode {
  const { t, i18n } = useTranslation();
  const [intervalMs, setIntervalMs] = useSettingState("pictureIntervalMs");
  const [draggedIntervalMs, setDraggedIntervalMs] = useState<number | null>(null);
  const seconds = ((draggedIntervalMs ?? intervalMs) / 1000).toLocaleString(i18n.language);
  const valueText = t("settings.seconds", { seconds });

  function commitInterval(nextIntervalMs: number): void {
    setIntervalMs(Math.min(MAX_INTERVAL_MS, Math.max(MIN_INTERVAL_MS, nextIntervalMs)));
    setDraggedIntervalMs(null);
  }

  return (
    <View>
      <ListRow
        icon="image-outline"
        title={t("settings.pictureInterval")}
        detail={t("settings.pictureIntervalDetail")}
        trailing={
          <AppText color="accent" isBold isTabular style={styles.value}>
            {valueText}
          </AppText>
        }
      />
      <View style={styles.slider}>
        <Slider
          label={t("settings.pictureInterval")}
          valueText={valueText}
          position={(intervalMs - MIN_INTERVAL_MS) / RANGE_MS}
          onDrag={(position) => setDraggedIntervalMs(convertPositionToInterval(position))}
          onRelease={(position) => commitInterval(convertPositionToInterval(position))}
          onStep={(direction) => commitInterval(intervalMs + direction * STEP_MS)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 44, textAlign: "right" },
  slider: { paddingHorizontal: GAP.lg, paddingBottom: GAP.xs },
});
