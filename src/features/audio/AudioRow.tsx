import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GAP, MIN_TARGET_SIZE } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { PressTarget } from "../../components/PressTarget";
import { useAudioState } from "./hooks";
import { InputMeter } from "./InputMeter";
import { MuteButton } from "./MuteButton";
import { selectFilters, selectIsMuted } from "./state";
import { VolumeFader, VolumeReadout } from "./VolumeFader";

/** Below this width, at the default text size, the name takes the room of the status text. */
const MIN_WIDTH_FOR_STATUS = 320;

interface AudioRowProps {
  inputName: string;
  width: number;
}

/** A component of its own, so that a mute does not render the row's meter and fader. */
function InputStatus({ inputName, filterText }: { inputName: string; filterText: string | null }): ReactNode {
  const { t } = useTranslation();
  const isMuted = useAudioState((state) => selectIsMuted(state, inputName));
  if (!isMuted && filterText === null) return null;
  return (
    <AppText variant="detail" color={isMuted ? "danger" : "textMuted"} style={styles.status}>
      {isMuted ? t("audio.muted") : filterText}
    </AppText>
  );
}

export const AudioRow = memo(function AudioRow({ inputName, width }: AudioRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = width / useWindowDimensions().fontScale < MIN_WIDTH_FOR_STATUS;
  const filterCount = useAudioState((state) => selectFilters(state, inputName).length);
  const filterText = filterCount > 0 ? t("audio.filterCount", { count: filterCount }) : null;

  return (
    <Card style={[styles.card, { width }]}>
      <MuteButton inputName={inputName} size={isCompact ? 48 : 56} />
      <View style={styles.controls}>
        <PressTarget
          label={`${inputName}, ${filterText ?? t("audio.filters.emptyTitle")}`}
          accessibilityHint={t("audio.filters.hint")}
          onPress={() => navigation.navigate("AudioFilters", { inputName })}
          style={styles.heading}
        >
          <InputMeter inputName={inputName}>
            <View style={styles.title}>
              <AppText isBold numberOfLines={isCompact ? 2 : 1} style={styles.name}>
                {inputName}
              </AppText>
              {!isCompact && <InputStatus inputName={inputName} filterText={filterText} />}
              <Icon name="chevron-forward" size={12} color="textMuted" />
            </View>
            <VolumeReadout inputName={inputName} />
          </InputMeter>
        </PressTarget>
        <VolumeFader inputName={inputName} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: GAP.md, paddingLeft: GAP.md, paddingRight: 14 },
  controls: { flex: 1, paddingBottom: 2 },
  heading: { minHeight: MIN_TARGET_SIZE, paddingTop: GAP.md },
  title: { flex: 1, flexDirection: "row", alignItems: "center", gap: 2 },
  name: { flexShrink: 1 },
  status: { flexShrink: 0, marginLeft: GAP.xs },
});
