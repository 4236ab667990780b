import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useVenueSession } from "../../app/providers/sessionContext";
import { DISABLED_OPACITY, GAP } from "../../app/theme";
import { Button } from "../../components/Button";
import { Callout } from "../../components/Callout";
import type { LiveItem } from "../../protocols/slides/types";
import { useCanControlSlides, useSlideFailureToast, useSlideState } from "./hooks";
import { SlideRow, type SlideRole } from "./SlideRow";
import { selectIsBlank, selectNextItem } from "./state";
import { useLiveSlideScroll } from "./useLiveSlideScroll";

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
  const scrollProps = useLiveSlideScroll(liveIndex, item.slides.length);
  const showSlide = useCallback(
    (index: number) => toastOnFailure(slides.showSlide(index)),
    [slides, toastOnFailure],
  );

  function getRole(index: number): SlideRole {
    if (index === liveIndex) return isBlank ? "blank" : "live";
    return index === pendingIndex ? "pending" : "idle";
  }

  return (
    <FlatList
      {...scrollProps}
      data={item.slides}
      keyExtractor={(_slide, index) => String(index)}
      renderItem={({ item: slide, index }) => (
        <SlideRow
          slide={slide}
          index={index}
          role={getRole(index)}
          isNumbered={!item.isExcerpt}
          disabled={!canControl}
          onSelect={showSlide}
        />
      )}
      windowSize={7}
      ListEmptyComponent={<Callout tone="neutral" title={t("slides.noSlides")} />}
      ListFooterComponent={
        item.isExcerpt ? (
          <Callout tone="neutral" title={t("slides.excerptTitle")} message={t("slides.excerptMessage")} />
        ) : (
          <NextItemButton isEmphasized={liveIndex === null || liveIndex === item.slides.length - 1} />
        )
      }
      // Rows dim themselves while disabled.
      style={!isCurrent && canControl && styles.stale}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  stale: { opacity: DISABLED_OPACITY },
});
