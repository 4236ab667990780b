import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../app/theme";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { IconWell } from "../../components/IconWell";
import { PressTarget } from "../../components/PressTarget";
import { formatLastConnected } from "../../i18n/formatters";
import { DEFAULT_OBS_PORT } from "../../protocols/obs/constants";
import { formatAddress } from "../../shared/validation/address";
import type { Profile } from "./types";

interface ProfileRowProps {
  profile: Profile;
  onOpen(): void;
  onShowMenu(): void;
}

export function ProfileRow({ profile, onOpen, onShowMenu }: ProfileRowProps): ReactNode {
  const { t, i18n } = useTranslation();
  const address = formatAddress(profile, DEFAULT_OBS_PORT);
  const lastConnected = formatLastConnected(t, i18n.language, profile.lastConnectedAt, new Date());
  const label = [profile.name, profile.isLocked && t("profiles.locked"), address, lastConnected]
    .filter(Boolean)
    .join(", ");

  return (
    <Card style={styles.card}>
      <PressTarget label={label} onPress={onOpen} onLongPress={onShowMenu} style={styles.main}>
        <IconWell name="business-outline" size={48} />
        <View style={styles.texts}>
          <View style={styles.nameRow}>
            <AppText variant="title" numberOfLines={2} style={styles.name}>
              {profile.name}
            </AppText>
            {profile.isLocked && <Icon name="lock-closed" size={14} color="textMuted" />}
          </View>
          <AppText variant="detail" color="textMuted" numberOfLines={1}>
            {address}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {lastConnected}
          </AppText>
        </View>
      </PressTarget>
      <IconButton
        icon="ellipsis-horizontal"
        color="textMuted"
        size={22}
        label={t("common.moreFor", { name: profile.name })}
        onPress={onShowMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingRight: GAP.xs },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingLeft: GAP.lg,
    paddingVertical: GAP.md,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flexShrink: 1 },
});
