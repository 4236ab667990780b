import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../app/theme";
import { SectionHeading } from "../../components/SectionHeading";
import { SceneMonitor } from "./SceneMonitor";

export function SceneGridHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <SceneMonitor role="program" />
      <SectionHeading title={t("scenes.heading")} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP.md, paddingBottom: GAP.sm },
});
