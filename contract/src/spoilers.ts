import type { Spoiler, WorkProgress } from './api/spoilers';

export interface SpoilerView {
  isMasked: boolean;
  /** The marked page in the reader's own edition, or else in the writer's. Null for the whole book. */
  page: number | null;
}

/** Decides how a marked item shows to a reader. Editions differ in length, so it compares fractions. */
export function getSpoilerView(
  { page, fraction }: Spoiler,
  progress: WorkProgress | null,
): SpoilerView {
  const pageCount = progress?.book.pageCount;
  // The subtraction keeps a rounding error from adding a page in the writer's own edition.
  const ownPage = fraction !== null && pageCount ? Math.ceil(fraction * pageCount - 1e-9) : null;
  const hasReachedMark = ownPage !== null && (progress?.currentPage ?? 0) >= ownPage;
  return { isMasked: !progress?.hasFinished && !hasReachedMark, page: ownPage ?? page };
}
