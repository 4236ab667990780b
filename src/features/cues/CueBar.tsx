import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GAP, usePalette } from "../../app/theme";
import { CueButton } from "./CueButton";
import { CueStatusLine } from "./CueStatusLine";
import { useCues, useCueTargets } from "./hooks";
import { countMissingTargets } from "./targets";

/** One row of cue buttons, which scrolls sideways. A venue without cues shows nothing. */
export function CueBar(): ReactNode {
  const palette = usePalette();
  const { data: cues } = useCues();
  const targets = useCueTargets();
  if (!cues?.length) return null;
  return (
    <View>
      <View style={[styles.divider, { backgroundColor: palette.divider }]} />
      <CueStatusLine cues={cues} targets={targets} />
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        persistentScrollbar
        contentContainerStyle={styles.buttons}
      >
        {cues.map((cue) => (
          <CueButton key={cue.id} cue={cue} missingTargetCount={countMissingTargets(cue.steps, targets)} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: GAP.lg },
  buttons: { flexGrow: 1, gap: GAP.sm, paddingHorizontal: GAP.lg, paddingBottom: GAP.sm },
});
