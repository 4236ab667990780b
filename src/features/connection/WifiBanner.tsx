import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../../app/providers/servicesContext";
import { GAP, MAX_CONTENT_WIDTH } from "../../app/theme";
import { Callout } from "../../components/Callout";

/** For screens outside a venue. It only informs: the system can misreport a Wi-Fi that has no internet. */
export function WifiBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnLocalNetwork = useStore(useServices().deviceStatus, (status) => status.isOnLocalNetwork);
  if (isOnLocalNetwork) return null;
  return (
    <View style={styles.banner}>
      <Callout tone="warning" icon="wifi" title={t("connection.noWifi")} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: GAP.lg,
    paddingTop: GAP.md,
    paddingBottom: GAP.xs,
  },
});
