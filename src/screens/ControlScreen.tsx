import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GAP } from "../app/theme";
import { SectionHeading } from "../components/SectionHeading";
import { useIsLowLayout } from "../components/useIsLowLayout";
import { useIsWideLayout } from "../components/useIsWideLayout";
import { AudioMixer } from "../features/audio/AudioMixer";
import { useLeaveConfirmation } from "../features/connection/useLeaveConfirmation";
import { CueBar } from "../features/cues/CueBar";
import { CuePanelHost } from "../features/cues/CuePanel";
import { useHasCues } from "../features/cues/hooks";
import { useHasScenes, useSceneState } from "../features/scenes/hooks";
import { MonitorPair } from "../features/scenes/MonitorPair";
import { SceneGrid } from "../features/scenes/SceneGrid";
import { SceneMonitor } from "../features/scenes/SceneMonitor";
import { selectIsStudioMode } from "../features/scenes/state";
import { StudioModeToggle } from "../features/scenes/StudioModeToggle";
import { TransitionBar } from "../features/scenes/TransitionBar";
import { useSlideAddress } from "../features/slides/hooks";
import { SlidesPanel } from "../features/slides/SlidesPanel";
import { VenueTabLayout } from "./VenueTabLayout";

/** Below this window height, a full-width monitor and the cues together would leave no room for scenes. */
const FULL_MONITOR_MIN_HEIGHT = 700;
/** Below this, the cues and Transition leave room for scenes only. The program bar still shows the picture. */
const COMPACT_MONITOR_MIN_HEIGHT = 620;

function PhoneLayout(): ReactNode {
  const { height } = useWindowDimensions();
  const isStudioMode = useSceneState(selectIsStudioMode);
  const isMonitorCompact = useHasCues() && height < FULL_MONITOR_MIN_HEIGHT;
  const isMonitorHidden = isMonitorCompact && isStudioMode && height < COMPACT_MONITOR_MIN_HEIGHT;
  return (
    <>
      <SceneGrid
        header={
          !isMonitorHidden && (
            <SceneMonitor
              role="program"
              style={[styles.phoneMonitor, isMonitorCompact && styles.compactMonitor]}
            />
          )
        }
      />
      <View style={isStudioMode && styles.cuesAboveTransition}>
        <CueBar />
      </View>
      <TransitionBar />
    </>
  );
}

function LandscapePhoneLayout(): ReactNode {
  const hasScenes = useHasScenes();
  return (
    <View style={styles.columns}>
      {hasScenes && (
        <View style={styles.monitorColumn}>
          <SceneMonitor role="program" style={styles.monitors} />
          <TransitionBar />
        </View>
      )}
      <View style={styles.mainColumn}>
        <SceneGrid />
        <CueBar />
      </View>
    </View>
  );
}

function SideColumn({ isPortrait }: { isPortrait: boolean }): ReactNode {
  const { t } = useTranslation();
  const hasScenes = useHasScenes();
  const hasSlides = useSlideAddress() !== null;
  if (!hasScenes && !hasSlides) return null;
  return (
    <View style={[styles.sideColumn, isPortrait && styles.portraitSideColumn]}>
      {hasScenes && (
        <View style={[styles.sidePanel, styles.mixerPanel]}>
          <SectionHeading title={t("tabs.Audio")} />
          <AudioMixer isEmbedded />
        </View>
      )}
      {hasSlides && (
        <View style={styles.sidePanel}>
          <SlidesPanel isEmbedded />
        </View>
      )}
    </View>
  );
}

/** A whole service on one screen. In portrait the monitors span both columns. */
function TabletLayout({ isPortrait }: { isPortrait: boolean }): ReactNode {
  const monitors = useHasScenes() && (
    <View style={styles.monitors}>
      <MonitorPair />
    </View>
  );
  return (
    <>
      {isPortrait && monitors}
      <View style={styles.columns}>
        <View style={styles.mainColumn}>
          {!isPortrait && monitors}
          <SceneGrid />
          <CueBar />
          <TransitionBar />
        </View>
        <SideColumn isPortrait={isPortrait} />
      </View>
    </>
  );
}

function ControlContent(): ReactNode {
  const { width, height } = useWindowDimensions();
  const isLow = useIsLowLayout();
  if (!useIsWideLayout()) return <PhoneLayout />;
  return isLow ? <LandscapePhoneLayout /> : <TabletLayout isPortrait={height > width} />;
}

export function ControlScreen(): ReactNode {
  const { t } = useTranslation();
  useLeaveConfirmation();
  return (
    <CuePanelHost>
      <VenueTabLayout title={t("tabs.Control")} headerAction={<StudioModeToggle />}>
        <ControlContent />
      </VenueTabLayout>
    </CuePanelHost>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  mainColumn: { flex: 1 },
  monitorColumn: { width: "44%", justifyContent: "space-between", marginRight: -GAP.lg },
  // These two absorb their neighbours' padding, so that two whole rows of scenes fit a usual phone.
  phoneMonitor: { marginTop: -GAP.xs, marginBottom: -GAP.sm },
  cuesAboveTransition: { marginBottom: -6 },
  compactMonitor: { width: "52%", alignSelf: "center" },
  monitors: { paddingHorizontal: GAP.lg, paddingTop: GAP.md },
  sideColumn: { width: 368, gap: GAP.md, paddingTop: GAP.md, paddingRight: GAP.lg, paddingBottom: GAP.sm },
  // Lines the two columns up with the two monitors above them.
  portraitSideColumn: { width: "50%", marginLeft: -10, paddingLeft: 6, paddingTop: 14 },
  sidePanel: { flex: 1, gap: GAP.sm },
  mixerPanel: { flex: 1.26 },
});
