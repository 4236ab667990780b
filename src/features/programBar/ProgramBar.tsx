import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { VenueTabParams } from "../../app/navigation/types";
import { GAP, PaletteContext, PALETTES, PROGRAM_BAR_HEIGHT, TONES, usePalette } from "../../app/theme";
import { AppText, COMPACT_FONT_SCALE } from "../../components/AppText";
import { BottomBarFrame } from "../../components/BottomBarFrame";
import { Icon } from "../../components/Icon";
import { PressTarget } from "../../components/PressTarget";
import { useOutputState } from "../output/hooks";
import { usePictureRefresh } from "../pictures/hooks";
import { PICTURE_ASPECT_RATIO, SourcePicture } from "../pictures/SourcePicture";
import { useSceneState } from "../scenes/hooks";
import { selectProgramScene } from "../scenes/state";
import { useSetting } from "../settings/hooks";
import { ProgramTimers } from "./ProgramTimers";
import { selectMostUrgentWarning, WARNING_TONES } from "./warnings";

/** Together these keep the picture near 1 kB/s. A screen that shows it larger refreshes it faster. */
const PICTURE_WIDTH = 160;
const MIN_PICTURE_INTERVAL_MS = 3000;
/** Below this window width the picture shrinks and the warning loses its icon, to leave room for its words. */
const NARROW_WINDOW_WIDTH = 375;

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

/** What is on program and on air. The scene leads to Control; the timers and any warning lead to Output. */
export function ProgramBar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { programBar } = usePalette();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const sceneName = useSceneState(selectProgramScene);
  const warning = useOutputState(selectMostUrgentWarning);
  const pictureIntervalMs = Math.max(MIN_PICTURE_INTERVAL_MS, useSetting("pictureIntervalMs"));
  usePictureRefresh(sceneName, PICTURE_WIDTH, pictureIntervalMs);

  const tone = warning && TONES[WARNING_TONES[warning]];
  const title = sceneName ?? t("common.loading");
  const subtitle = t(warning ? `output.bar.warning.${warning}` : "output.bar.onProgram");
  const openTab = (screen: keyof VenueTabParams): void => navigation.navigate("Venue", { screen });

  return (
    <BottomBarFrame backgroundColor={tone ? PALETTES.dark[tone.fill] : programBar}>
      {/* The bar is dark in both themes. */}
      <PaletteContext value={PALETTES.dark}>
        <View testID="program bar" style={styles.bar}>
          <PressTarget
            label={`${subtitle}: ${title}`}
            onPress={() => openTab(warning ? "Output" : "Control")}
            style={[styles.scene, isNarrow && styles.narrowScene]}
          >
            <SourcePicture
              sourceName={sceneName}
              style={[styles.picture, isNarrow && styles.narrowPicture]}
            />
            <View style={styles.texts}>
              <AppText {...TEXT_PROPS} isBold>
                {title}
              </AppText>
              <View style={styles.subtitle}>
                {tone && !isNarrow && <Icon name="warning" size={13} color={tone.color} />}
                <AppText
                  {...TEXT_PROPS}
                  variant="caption"
                  color={tone?.color ?? "textMuted"}
                  isBold={tone !== null}
                  adjustsFontSizeToFit
                  aria-live="polite"
                  style={styles.texts}
                >
                  {subtitle}
                </AppText>
              </View>
            </View>
          </PressTarget>
          <ProgramTimers onPress={() => openTab("Output")} />
        </View>
      </PaletteContext>
    </BottomBarFrame>
  );
}

const styles = StyleSheet.create({
  bar: { height: PROGRAM_BAR_HEIGHT, flexDirection: "row" },
  scene: { flex: 1, flexDirection: "row", alignItems: "center", gap: GAP.md, paddingLeft: GAP.lg },
  narrowScene: { gap: GAP.sm, paddingLeft: GAP.md },
  picture: { width: 68, aspectRatio: PICTURE_ASPECT_RATIO, borderRadius: 6 },
  narrowPicture: { width: 48 },
  texts: { flex: 1 },
  subtitle: { flexDirection: "row", alignItems: "center", gap: GAP.xs },
});
