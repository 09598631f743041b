import type { BookSummary, ShelfEntry, WorkProgress } from '@derkenar/contract';
import { defineUpdate, type CacheUpdate } from './cacheUpdate';

export interface WorkProgressData {
  progress: WorkProgress | null;
}

export const readingKeys = {
  /** Every query that follows from the own shelves. */
  all: ['reading'] as const,
  progress: (workId: string) => ['reading', 'progress', workId] as const,
  history: (bookId: string) => ['reading', 'history', bookId] as const,
  statistics: (year: number) => ['reading', 'statistics', year] as const,
  club: (clubId: string) => ['reading', 'club', clubId] as const,
};

/** Returns the progress in a work after `patch` is applied to the entry for its edition `book`. */
export function patchWorkProgress(
  progress: WorkProgress | null,
  book: BookSummary,
  patch: Partial<ShelfEntry> | null,
): WorkProgress | null {
  const isSameEdition = progress?.book.id === book.id;
  if (!patch) return isSameEdition ? null : progress;
  const hasFinished = Boolean(progress?.hasFinished || patch.shelf === 'read' || patch.dateRead);
  if (progress && !isSameEdition && patch.shelf !== 'reading') return { ...progress, hasFinished };
  const { currentPage = isSameEdition ? progress.currentPage : null } = patch;
  return { book, currentPage, hasFinished };
}

export function updateWorkProgress(
  book: BookSummary,
  patch: Partial<ShelfEntry> | null,
): CacheUpdate {
  return defineUpdate<WorkProgressData>(readingKeys.progress(book.workId), ({ progress }) => ({
    progress: patchWorkProgress(progress, book, patch),
  }));
}
