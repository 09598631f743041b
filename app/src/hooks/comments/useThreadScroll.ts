import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { ThreadRow } from './usePostThread';

// After this long the reader may have scrolled elsewhere.
const DRAFT_TRACKING_TIMEOUT_MS = 3000;

/** Returns a list ref that scrolls, once each, to `linkedCommentId` and to the reader's drafts. */
export function useThreadScroll(
  rows: readonly ThreadRow[],
  linkedCommentId?: string,
): RefObject<FlashListRef<ThreadRow> | null> {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const shownIdsRef = useRef(new Set<string>());
  const lastDraftRef = useRef<{ id: string; index: number; shownAt: number }>(null);

  useEffect(() => {
    function scrollToRow(index: number): void {
      // FlashList measures new rows after this commit.
      requestAnimationFrame(
        () => void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 }),
      );
    }

    const shownIds = shownIdsRef.current;
    const targets = rows.filter(
      ({ id, comment }) => (id === linkedCommentId || comment?.draft) && !shownIds.has(id),
    );
    targets.forEach(({ id }) => shownIds.add(id));
    const target = targets.find(({ id }) => id === linkedCommentId) ?? targets.at(-1);
    if (target) {
      const index = rows.indexOf(target);
      if (target.comment?.draft)
        lastDraftRef.current = { id: target.id, index, shownAt: Date.now() };
      scrollToRow(index);
      return;
    }

    // Scrolling to a draft loads the next page, which can hold the stored comment at a later index.
    const draft = lastDraftRef.current;
    if (!draft) return;
    const storedIndex = rows.findIndex(({ comment }) => comment?.idempotencyKey === draft.id);
    if (storedIndex <= draft.index) return;
    lastDraftRef.current = null;
    if (Date.now() - draft.shownAt < DRAFT_TRACKING_TIMEOUT_MS) scrollToRow(storedIndex);
  }, [linkedCommentId, rows]);

  return listRef;
}
