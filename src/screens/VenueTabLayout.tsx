import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "../app/theme";
import { BottomBarFrame } from "../components/BottomBarFrame";
import { HeaderBar } from "../components/HeaderBar";
import { IconButton } from "../components/IconButton";
import { useIsWideLayout } from "../components/useIsWideLayout";
import { ConnectionBar } from "../features/connection/ConnectionBar";
import { ConnectionSubtitle } from "../features/connection/ConnectionSubtitle";
import { useConnectionState, useHasNetwork, useIsObsReady } from "../features/connection/hooks";
import { ProgramBar } from "../features/programBar/ProgramBar";

interface VenueTabLayoutProps {
  title: string;
  headerAction?: ReactNode;
  children: ReactNode;
}

function BottomBar(): ReactNode {
  const palette = usePalette();
  const isObsReady = useIsObsReady();
  const hasNetwork = useHasNetwork();
  const hasFailed = useConnectionState((state) => state.failure !== null);
  if (isObsReady) return <ProgramBar />;
  return (
    <BottomBarFrame backgroundColor={hasNetwork && hasFailed ? palette.dangerFill : palette.warningFill}>
      <ConnectionBar />
    </BottomBarFrame>
  );
}

/** The frame of every tab: the header with the connection state, the content, and the bottom bar. */
export function VenueTabLayout({ title, headerAction, children }: VenueTabLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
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
      <BottomBar />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
