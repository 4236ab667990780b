import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { GAP, MAX_CONTENT_WIDTH, usePalette, WIDE_LAYOUT_MIN_WIDTH } from "../../app/theme";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { useHasNetwork } from "../connection/hooks";
import { ProjectorCard } from "./ProjectorCard";
import type { Projector } from "./types";
import { useProjectorActions } from "./useProjectorActions";

/** The cards of a venue's projectors, above the pinned All On and All Off. */
export function ProjectorPanel({ projectors }: { projectors: Projector[] }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const { setAllPower } = useProjectorActions();
  const hasNetwork = useHasNetwork();
  const hasSeveral = projectors.length > 1;
  const hasTwoColumns = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH && hasSeveral;

  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, !hasTwoColumns && styles.column]}>
        <View style={styles.grid}>
          {projectors.map((projector) => (
            <View key={projector.id} style={[styles.cell, hasTwoColumns && styles.halfCell]}>
              <ProjectorCard projector={projector} />
            </View>
          ))}
        </View>
        <Button
          variant="plain"
          title={t("projectors.manage")}
          onPress={() => navigation.navigate("ProjectorList")}
        />
      </ScrollView>
      {hasSeveral && (
        <View style={[styles.footer, { borderTopColor: palette.divider }]}>
          <View style={styles.column}>
            <ButtonRow>
              <Button
                title={t("projectors.allOff")}
                variant="secondary"
                disabled={!hasNetwork}
                onPress={() => void setAllPower(projectors, false)}
              />
              <Button
                title={t("projectors.allOn")}
                disabled={!hasNetwork}
                onPress={() => void setAllPower(projectors, true)}
              />
            </ButtonRow>
          </View>
        </View>
      )}
    </>
  );
}

const CELL_PADDING = GAP.md / 2;

const styles = StyleSheet.create({
  content: { paddingHorizontal: GAP.lg - CELL_PADDING, paddingTop: CELL_PADDING },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "100%", padding: CELL_PADDING },
  halfCell: { width: "50%" },
  footer: { paddingHorizontal: GAP.lg, paddingVertical: GAP.sm, borderTopWidth: StyleSheet.hairlineWidth },
});
