import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../app/theme";
import { HeaderBar } from "../components/HeaderBar";
import { IconButton } from "../components/IconButton";
import { useIsWideLayout } from "../components/useIsWideLayout";
import { ConnectionBar } from "../features/connection/ConnectionBar";
import { ConnectionSubtitle } from "../features/connection/ConnectionSubtitle";
import { useIsObsReady } from "../features/connection/hooks";
import { ProgramBar } from "../features/programBar/ProgramBar";

interface VenueTabLayoutProps {
  title: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** The frame of every tab: the header with the connection state, the content, and the bottom bar. */
export function VenueTabLayout({ title, headerAction, children }: VenueTabLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const isObsReady = useIsObsReady();
  const paddingRight = useIsWideLayout() ? insets.right : 0;
  return (
    <View style={styles.fill}>
      <View style={{ backgroundColor: palette.card, paddingRight }}>
        <HeaderBar
          title={title}
          subtitle={<ConnectionSubtitle />}
          leading={
            <IconButton
              icon="chevron-back"
              label={t("profiles.title")}
              onPress={() => navigation.getParent()?.goBack()}
            />
          }
          trailing={headerAction}
        />
      </View>
      <View style={[styles.fill, { paddingRight }]}>{children}</View>
      {isObsReady ? <ProgramBar /> : <ConnectionBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
