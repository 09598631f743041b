import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useState, type RefObject } from 'react';
import type { ChatMessage } from '../../services/chat/messageRows';

/** The list corrects no offset while it is hidden or scrolls to a row. */
const MAX_LAYOUT_PASS_COUNT = 4;

/**
 * FlashList lays out prepended rows at the old scroll offset, and only then corrects the offset.
 * Returns true during those layout passes. They are synchronous, so none of them is painted.
 */
export function useIsPrepending<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  messages: ChatMessage[],
): boolean {
  const firstId = messages[0]?.id;
  const [layout, setLayout] = useState({ firstId, passCount: 0 });
  const prependedCount = messages.findIndex(({ id }) => id === layout.firstId);

  useLayoutEffect(() => {
    if (layout.firstId === firstId) return;
    const passCount = layout.passCount + 1;
    const lastVisibleIndex = listRef.current?.computeVisibleIndices().endIndex ?? Infinity;
    const isFinished = lastVisibleIndex >= prependedCount || passCount === MAX_LAYOUT_PASS_COUNT;
    setLayout(isFinished ? { firstId, passCount: 0 } : { ...layout, passCount });
  }, [firstId, layout, listRef, prependedCount]);

  return prependedCount > 0;
}
