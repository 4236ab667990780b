import { useCallback, useEffect, useRef, type RefObject } from "react";
import type { FlatList, FlatListProps, ViewToken } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import type { Slide } from "../../protocols/slides/types";

const VIEWABILITY = { itemVisiblePercentThreshold: 100 };
/** Leaves more room below the live slide than above it. */
const LIVE_VIEW_POSITION = 0.2;
const MEASURE_DELAY_MS = 100;

type ScrollProps = Partial<FlatListProps<Slide>> & { ref: RefObject<FlatList<Slide> | null> };

/** Returns the FlatList props that keep the live slide and the one after it in view. */
export function useLiveSlideScroll(liveIndex: number | null, slideCount: number): ScrollProps {
  const listRef = useRef<FlatList<Slide>>(null);
  const visibleIndexes = useRef<(number | null)[]>([]);
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const animated = !useReducedMotion();

  const scrollToLiveSlide = useCallback(() => {
    clearTimeout(retryTimer.current);
    if (liveIndex === null) return;
    // The last slide goes higher, to reveal the next item's button below it.
    const viewPosition = liveIndex === slideCount - 1 ? 0 : LIVE_VIEW_POSITION;
    listRef.current?.scrollToIndex({ index: liveIndex, viewPosition, animated });
  }, [liveIndex, slideCount, animated]);

  useEffect(() => {
    // The list stays still when it can, so that no row moves under a finger.
    const isInView =
      liveIndex !== null &&
      [liveIndex, liveIndex + 1].every((index) => visibleIndexes.current.includes(index));
    if (!isInView) scrollToLiveSlide();
    return () => clearTimeout(retryTimer.current);
  }, [liveIndex, scrollToLiveSlide]);

  const onViewableItemsChanged = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    visibleIndexes.current = viewableItems.map(({ index }) => index);
  }, []);

  return {
    ref: listRef,
    viewabilityConfig: VIEWABILITY,
    onViewableItemsChanged,
    onLayout: scrollToLiveSlide,
    // Rows differ in height, so a distant one has to be rendered before its offset is known.
    onScrollToIndexFailed({ index, averageItemLength }) {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      retryTimer.current = setTimeout(scrollToLiveSlide, MEASURE_DELAY_MS);
    },
  };
}
