import { useCallback, useEffect, useRef, useState, type RefObject } from "react";
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { getRevealOffset, type Span } from "./scrollOffset";

const SCROLL_EVENT_INTERVAL_MS = 50;

interface LiveSlideScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Call for each direct child of the scroll view. What follows the slides has the index after the last. */
  recordRowLayout(index: number, event: LayoutChangeEvent): void;
  firstVisibleIndex: number;
}

/** Keeps the live slide and the row after it in view, also when the list is resized. */
export function useLiveSlideScroll(liveIndex: number | null): LiveSlideScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const rows = useRef<(Span | undefined)[]>([]);
  const viewport = useRef<Span>({ top: 0, height: 0 });
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(liveIndex ?? 0);
  const isMotionReduced = useReducedMotion();

  const revealLiveSlide = useCallback(
    (animated: boolean) => {
      if (liveIndex === null || viewport.current.height === 0) return;
      const [live, following] = rows.current.slice(liveIndex, liveIndex + 2);
      const y = live ? getRevealOffset(viewport.current, live, following) : null;
      if (y !== null) scrollViewRef.current?.scrollTo({ y, animated });
    },
    [liveIndex],
  );

  useEffect(() => revealLiveSlide(!isMotionReduced), [revealLiveSlide, isMotionReduced]);

  return {
    firstVisibleIndex,
    recordRowLayout(index, { nativeEvent: { layout } }) {
      rows.current[index] = { top: layout.y, height: layout.height };
      if (index === liveIndex || index - 1 === liveIndex) revealLiveSlide(false);
    },
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll({ nativeEvent: { contentOffset } }) {
        viewport.current.top = contentOffset.y;
        const index = rows.current.findIndex((row) => row && row.top + row.height > contentOffset.y);
        if (index >= 0) setFirstVisibleIndex(index);
      },
      onLayout({ nativeEvent: { layout } }) {
        viewport.current.height = layout.height;
        revealLiveSlide(false);
      },
      onContentSizeChange: () => revealLiveSlide(false),
    },
  };
}
