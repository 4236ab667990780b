import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { DISABLED_OPACITY, GAP } from "../../app/theme";
import { Button } from "../../components/Button";
import { Callout } from "../../components/Callout";
import type { LiveItem } from "../../protocols/slides/types";
import { useCanControlSlides, useSlideFailureToast, useSlideState } from "./hooks";
import { SlideRow, type SlideRole } from "./SlideRow";
import { selectIsBlank, selectNextItem } from "./state";
import { useLiveSlideScroll } from "./useLiveSlideScroll";

/** Pictures load within this many rows of the first visible one, which bounds memory and requests. */
const PICTURE_RANGE = 10;

/** OpenLP's Next stops at an item's last slide; this button goes on from there. */
function NextItemButton({ isEmphasized }: { isEmphasized: boolean }): ReactNode {
  const { t } = useTranslation();
  const { slides } = useVenueSession();
  const nextItem = useSlideState(selectNextItem);
  const canControl = useCanControlSlides();
  const toastOnFailure = useSlideFailureToast();
  if (!nextItem) return null;
  return (
    <Button
      title={t("slides.nextItem", { title: nextItem.title })}
      variant={isEmphasized ? "primary" : "secondary"}
      icon="play-skip-forward"
      disabled={!canControl}
      onPress={() => toastOnFailure(slides.showItem(nextItem.id))}
    />
  );
}

export function SlideList({ item }: { item: LiveItem }): ReactNode {
  const { t } = useTranslation();
  const { slides } = useVenueSession();
  const liveIndex = useSlideState((state) => state.snapshot?.liveIndex ?? null);
  const pendingIndex = useSlideState((state) => state.pendingIndex);
  const isCurrent = useSlideState((state) => state.isCurrent);
  const isBlank = useSlideState(selectIsBlank);
  const canControl = useCanControlSlides();
  const toastOnFailure = useSlideFailureToast();
  const { scrollViewProps, recordRowLayout, firstVisibleIndex } = useLiveSlideScroll(liveIndex);
  const slideCount = item.slides.length;
  const showSlide = useCallback(
    (index: number) => toastOnFailure(slides.showSlide(index)),
    [slides, toastOnFailure],
  );

  function getRole(index: number): SlideRole {
    if (index === liveIndex) return isBlank ? "blank" : "live";
    return index === pendingIndex ? "pending" : "idle";
  }

  return (
    // Not virtualized: rows differ in height, and scrolling to the live one needs its exact offset.
    <ScrollView
      {...scrollViewProps}
      // Rows dim themselves while disabled.
      style={!isCurrent && canControl && styles.stale}
      contentContainerStyle={styles.content}
    >
      {item.slides.map((slide, index) => (
        <View key={index} onLayout={(event) => recordRowLayout(index, event)}>
          <SlideRow
            slide={slide}
            index={index}
            role={getRole(index)}
            isNumbered={!item.isExcerpt}
            isPictureLoaded={
              slide.pictureUri !== null && Math.abs(index - firstVisibleIndex) <= PICTURE_RANGE
            }
            disabled={!canControl}
            onSelect={showSlide}
          />
        </View>
      ))}
      <View
        key={`after ${slideCount}`}
        onLayout={(event) => recordRowLayout(slideCount, event)}
        style={styles.footer}
      >
        {slideCount === 0 && <Callout tone="neutral" title={t("slides.noSlides")} />}
        {item.isExcerpt && (
          <Callout tone="neutral" title={t("slides.excerptTitle")} message={t("slides.excerptMessage")} />
        )}
        <NextItemButton isEmphasized={liveIndex === null || liveIndex === slideCount - 1} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  footer: { gap: GAP.sm, paddingBottom: GAP.sm },
  stale: { opacity: DISABLED_OPACITY },
});
