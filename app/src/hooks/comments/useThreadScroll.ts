import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { ThreadRow } from './usePostThread';

/** Returns a list ref that scrolls, once each, to `linkedCommentId` and to the reader's drafts. */
export function useThreadScroll(
  rows: readonly ThreadRow[],
  linkedCommentId?: string,
): RefObject<FlashListRef<ThreadRow> | null> {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const shownIdsRef = useRef(new Set<string>());

  useEffect(() => {
    const shownIds = shownIdsRef.current;
    const targets = rows.filter(
      ({ id, comment }) => (id === linkedCommentId || comment?.draft) && !shownIds.has(id),
    );
    targets.forEach(({ id }) => shownIds.add(id));
    const target = targets.find(({ id }) => id === linkedCommentId) ?? targets.at(-1);
    if (!target) return;
    // FlashList measures new rows after this commit.
    requestAnimationFrame(() => {
      void listRef.current?.scrollToIndex({ index: rows.indexOf(target), viewPosition: 0.5 });
    });
  }, [linkedCommentId, rows]);

  return listRef;
}
