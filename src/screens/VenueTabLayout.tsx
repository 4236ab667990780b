import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HeaderBar } from "../components/HeaderBar";
import { IconButton } from "../components/IconButton";
import { useIsWideLayout } from "../components/useIsWideLayout";
import { ConnectionBar } from "../features/connection/ConnectionBar";
import { ConnectionSubtitle } from "../features/connection/ConnectionSubtitle";
import { useIsObsReady } from "../features/connection/hooks";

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
  const isRail = useIsWideLayout();
  const isObsReady = useIsObsReady();
  return (
    <View style={[styles.fill, isRail && { paddingRight: insets.right, paddingBottom: insets.bottom }]}>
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
      <View style={styles.fill}>{children}</View>
      {!isObsReady && <ConnectionBar />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
