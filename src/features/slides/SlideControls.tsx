import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { GAP } from "../../app/theme";
import { Button } from "../../components/Button";
import { useCanControlSlides, useSlideFailureToast, useSlideState } from "./hooks";
import { selectIsBlank } from "./state";

/** At the default text size, narrower rows have no room for the arrows. */
const MIN_WIDTH_WITH_ICONS = 336;
/** From this text scale, Next has a row of its own. */
const STACKED_FONT_SCALE = 1.2;

export function SlideControls(): ReactNode {
  const { t } = useTranslation();
  const { slides } = useVenueSession();
  const isBlank = useSlideState(selectIsBlank);
  const disabled = !useCanControlSlides();
  const toastOnFailure = useSlideFailureToast();
  const [hasIcons, setHasIcons] = useState(true);
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;

  return (
    <View
      onLayout={({ nativeEvent }) => setHasIcons(nativeEvent.layout.width >= MIN_WIDTH_WITH_ICONS)}
      style={[styles.row, isStacked && styles.stacked]}
    >
      <Button
        title={t("slides.previous")}
        variant="secondary"
        icon={hasIcons && !isStacked ? "chevron-back" : undefined}
        isLarge
        disabled={disabled}
        onPress={() => toastOnFailure(slides.showPreviousSlide())}
        style={[styles.button, hasIcons && styles.wideButton]}
      />
      <Button
        title={t(isBlank ? "slides.unblank" : "slides.blank")}
        variant={isBlank ? "danger" : "secondary"}
        isLarge
        disabled={disabled}
        onPress={() => toastOnFailure(slides.setBlank(!isBlank))}
        style={styles.button}
      />
      <Button
        title={t("slides.next")}
        trailingIcon={hasIcons ? "chevron-forward" : undefined}
        isLarge
        disabled={disabled}
        onPress={() => toastOnFailure(slides.showNextSlide())}
        style={[styles.button, hasIcons && styles.wideButton, isStacked && styles.fullWidthButton]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: GAP.sm },
  stacked: { flexWrap: "wrap" },
  // Widths do not depend on the titles, so that no button moves when Blank changes its own.
  button: { flexGrow: 1, flexBasis: 0, paddingHorizontal: GAP.xs, gap: GAP.xs },
  wideButton: { flexGrow: 1.45 },
  fullWidthButton: { flexBasis: "100%" },
});
