import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';

/** Absorbs the rounding of fractional offsets, in points. */
const END_TOLERANCE = 2;

interface EndAnchor {
  /** `hasNewer` is true if the list's end is not the conversation's. */
  trackScroll: (event: NativeScrollEvent, hasNewer: boolean) => void;
  /** Scrolls an anchored list to its end. Returns whether it is anchored. */
  followContent: (contentHeight: number) => boolean;
  releaseAnchor: () => void;
}

/**
 * Keeps a list at its end while its content grows, until the reader scrolls up. FlashList's own
 * autoscroll stops when a burst of messages outruns its threshold, and ignores a row that grows
 * within 100 ms of a scroll, as a poll or a shared post does when it loads.
 */
export function useEndAnchor<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  isInitiallyAnchored: boolean,
): EndAnchor {
  const stateRef = useRef({ isAnchored: isInitiallyAnchored, offset: 0, contentHeight: 0 });

  return useMemo(
    () => ({
      trackScroll({ contentOffset, contentSize, layoutMeasurement }, hasNewer) {
        const state = stateRef.current;
        const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
        const isAtEnd = distance <= END_TOLERANCE;
        const isScrollingUp = contentOffset.y < state.offset;
        // An offset that decreases together with a change of height is FlashList's correction.
        const hasSameHeight = Math.abs(contentSize.height - state.contentHeight) <= END_TOLERANCE;
        if (hasNewer || (isScrollingUp && hasSameHeight && !isAtEnd)) state.isAnchored = false;
        else if (isAtEnd && !isScrollingUp) state.isAnchored = true;
        state.offset = contentOffset.y;
        state.contentHeight = contentSize.height;
      },
      followContent(contentHeight) {
        const state = stateRef.current;
        state.contentHeight = contentHeight;
        if (state.isAnchored)
          listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
        return state.isAnchored;
      },
      releaseAnchor() {
        stateRef.current.isAnchored = false;
      },
    }),
    [listRef],
  );
}
