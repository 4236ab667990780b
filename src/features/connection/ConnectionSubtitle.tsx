import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { Icon, type IconProps } from "../../components/Icon";
import { useOpenProfile } from "../profiles/hooks";
import { useConnectionState } from "./hooks";
import type { ConnectionStatus } from "./state";

/** Leaves room for the header's actions beside a long venue name. */
const MAX_WIDTH_FRACTION = 0.3;

function getIndicator(status: ConnectionStatus): IconProps {
  if (status === "connected") return { name: "ellipse", color: "healthy", size: 8 };
  if (status === "failed") return { name: "close-circle", color: "danger", size: 12 };
  return { name: "sync", color: "warning", size: 12 };
}

/** The venue's name and connection state, under a tab's title. */
export function ConnectionSubtitle(): ReactNode {
  const { t } = useTranslation();
  const { name } = useOpenProfile();
  const status = useConnectionState((state) => state.status);
  const maxWidth = useWindowDimensions().width * MAX_WIDTH_FRACTION;
  return (
    <View
      accessible
      aria-label={`${name}, ${t(`connection.status.${status}`)}`}
      style={[styles.subtitle, { maxWidth }]}
    >
      <Icon {...getIndicator(status)} />
      <AppText
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: "row", alignItems: "center", gap: 5 },
  name: { flexShrink: 1 },
});
