import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../app/theme";
import { HeaderBar, type HeaderBarProps } from "./HeaderBar";
import { IconButton } from "./IconButton";

/** A full-screen route outside the venue's tabs. Its content handles the bottom inset. */
export function PageLayout({ children, ...header }: HeaderBarProps & { children: ReactNode }): ReactNode {
  const palette = usePalette();
  const { left, right } = useSafeAreaInsets();
  const sideInsets = { paddingLeft: left, paddingRight: right };
  return (
    <View style={styles.fill}>
      <View style={[sideInsets, { backgroundColor: palette.card }]}>
        <HeaderBar {...header} />
      </View>
      <View style={[styles.fill, sideInsets]}>{children}</View>
    </View>
  );
}

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label={t("common.back")} onPress={() => navigation.goBack()} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
