import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP, PROGRAM_BAR_HEIGHT, TONES, usePalette, type Tone } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { BottomBarFrame } from "../../components/BottomBarFrame";
import { Button } from "../../components/Button";
import { Icon, type IconName } from "../../components/Icon";
import { useConnectionState, useHasNetwork } from "./hooks";
import type { ConnectionState } from "./state";

/** Below this window width, the Retry button leaves no room for the icon and a full-size title. */
const MIN_WIDTH_WITH_ICON = 360;

interface BarContent {
  tone: Tone;
  icon: IconName;
  title: string;
  detail: string;
}

function describeConnection(t: TFunction, state: ConnectionState, hasNetwork: boolean): BarContent {
  const statusText = t(`connection.status.${state.status}`);
  if (!hasNetwork)
    return { tone: "warning", icon: "wifi", title: t("connection.noWifi"), detail: statusText };
  if (state.failure) {
    return {
      tone: "danger",
      icon: "unlink",
      title: statusText,
      detail: t(`connection.failure.${state.failure}`),
    };
  }
  const title = state.isSwitchingCollection ? t("connection.switchingCollection") : statusText;
  return { tone: "warning", icon: "sync", title, detail: t("connection.controlsPaused") };
}

/** Takes the program bar's position and height while OBS is not ready, so that nothing above it shifts. */
export function ConnectionBar(): ReactNode {
  const { t } = useTranslation();
  const { obs } = useVenueSession();
  const state = useConnectionState((current) => current);
  const { tone, icon, title, detail } = describeConnection(t, state, useHasNetwork());
  const { color, fill } = TONES[tone];
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width < MIN_WIDTH_WITH_ICON && state.failure !== null;
  const textProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  };

  return (
    <BottomBarFrame backgroundColor={usePalette()[fill]}>
      <View style={styles.bar}>
        {!isCompact && <Icon name={icon} size={22} color={color} />}
        <View role="alert" aria-live="polite" accessible style={styles.texts}>
          <AppText {...textProps} variant={isCompact ? "detail" : "body"} color={color} isBold>
            {title}
          </AppText>
          <AppText {...textProps} variant="caption" numberOfLines={isCompact && fontScale <= 1 ? 2 : 1}>
            {detail}
          </AppText>
        </View>
        {state.failure && (
          <Button title={t("common.retry")} isTextSizeLimited onPress={obs.retry} style={styles.retry} />
        )}
      </View>
    </BottomBarFrame>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: PROGRAM_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.md,
    paddingHorizontal: GAP.lg,
  },
  texts: { flex: 1 },
  retry: { minHeight: 44 },
});
