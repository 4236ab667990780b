import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { GAP, WIDE_LAYOUT_MIN_WIDTH } from "../app/theme";
import { IconButton } from "../components/IconButton";
import { useFontScale } from "../components/useFontScale";
import { useSlideState } from "../features/slides/hooks";
import { ServiceList } from "../features/slides/ServiceList";
import { SlidesPanel } from "../features/slides/SlidesPanel";
import { VenueTabLayout } from "./VenueTabLayout";

/** A small phone, one in landscape or one with large text gets the compact panel. */
const MIN_FULL_PANEL_HEIGHT = 640;

export function SlidesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const hasService = useSlideState((state) => Boolean(state.snapshot?.serviceItems));
  const isCompact = height / useFontScale() < MIN_FULL_PANEL_HEIGHT;
  const hasServiceColumn = hasService && height >= MIN_FULL_PANEL_HEIGHT && width >= WIDE_LAYOUT_MIN_WIDTH;
  const serviceButton = (
    <IconButton icon="list" label={t("slides.service")} onPress={() => navigation.navigate("SlideService")} />
  );

  return (
    <VenueTabLayout title={t("tabs.Slides")} headerAction={hasService && !hasServiceColumn && serviceButton}>
      <View style={styles.columns}>
        <View style={styles.panel}>
          <SlidesPanel isCompact={isCompact} />
        </View>
        {hasServiceColumn && (
          <View style={styles.service}>
            <ScrollView>
              <ServiceList title={t("slides.service")} />
            </ScrollView>
          </View>
        )}
      </View>
    </VenueTabLayout>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "center",
    gap: GAP.lg,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
  },
  panel: { flex: 1, maxWidth: 860 },
  service: { width: "36%", maxWidth: 340 },
});
