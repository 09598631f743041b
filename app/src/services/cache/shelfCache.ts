import type {
  BookDetail,
  BookSummary,
  Shelf,
  ShelfCounts,
  ShelfEntry,
  ShelfItem,
  ShelfPage,
} from '@derkenar/contract';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { bookKeys, replaceShelfEntry, updateBookRows } from './bookCache';
import { defineUpdate, type CacheContext, type CacheUpdate } from './cacheUpdate';
import { listItems } from './pagedData';
import { updatePosts } from './postCache';
import { readingKeys, updateWorkProgress } from './readingCache';
import { matchesShelfFilter, SHELF_COMPARATORS, type ShelfFilter } from './shelfFilter';
import { updateCurrentUser, updateProfile, userKeys } from './userCache';

export type ShelfData = InfiniteData<ShelfPage, string | null>;

export const shelfKeys = {
  byUser: (userId: string) => ['shelves', userId] as const,
  list: (userId: string, filter: ShelfFilter) => ['shelves', userId, filter] as const,
};

/** One write to the viewer's entry for a book. */
interface ShelfEdit {
  book: BookSummary;
  /** The entry as the reader saw it before this write, for queries that do not hold the book. */
  previousEntry: ShelfEntry | null;
  /** The fields that change. Null removes the entry. */
  patch: Partial<ShelfEntry> | null;
}

const EMPTY_ENTRY = {
  rating: null,
  dateRead: null,
  currentPage: null,
  isPrivate: false,
  note: null,
  updatedAt: '',
};

export function patchEntry(entry: ShelfEntry | null, patch: ShelfEdit['patch']): ShelfEntry | null {
  const shelf = patch?.shelf ?? entry?.shelf;
  return patch && shelf ? { ...EMPTY_ENTRY, ...entry, ...patch, shelf } : null;
}

function moveCount(counts: ShelfCounts, source?: Shelf, destination?: Shelf): ShelfCounts {
  const result = { ...counts };
  if (destination && destination !== 'not_finished') result[destination] += 1;
  if (source && source !== 'not_finished') result[source] = Math.max(0, result[source] - 1);
  return result;
}

function editShelfList(data: ShelfData, filter: ShelfFilter, edit: ShelfEdit): ShelfData {
  const { book } = edit;
  const oldEntry = listItems(data).find(item => item.book.id === book.id) ?? edit.previousEntry;
  const newEntry = patchEntry(oldEntry, edit.patch);
  const pages = data.pages.map(page => ({
    ...page,
    items: page.items.filter(item => item.book.id !== book.id),
    counts: moveCount(page.counts, oldEntry?.shelf, newEntry?.shelf),
    notFinishedCount:
      page.notFinishedCount +
      Number(newEntry?.shelf === 'not_finished') -
      Number(oldEntry?.shelf === 'not_finished'),
  }));
  const newItem = newEntry && { ...newEntry, book };
  if (newItem && matchesShelfFilter(newItem, filter)) {
    const isAfter = (item: ShelfItem): boolean =>
      SHELF_COMPARATORS[filter.sort](newItem, item) <= 0;
    const items = (pages.find(page => page.items.some(isAfter)) ?? pages.at(-1))?.items ?? [];
    const index = items.findIndex(isAfter);
    items.splice(index < 0 ? items.length : index, 0, newItem);
  }
  return { ...data, pages };
}

function updateRating(
  { queryClient, accountId }: CacheContext,
  { book, patch }: ShelfEdit,
): CacheUpdate[] {
  const rating = patch === null ? null : patch.rating;
  if (rating === undefined) return [];
  return [
    ...updatePosts(post =>
      post.kind === 'review' && post.authorId === accountId && post.bookId === book.id
        ? { ...post, rating }
        : post,
    ),
    // A row lacks the viewer's old rating, so its totals come from the book's page when cached.
    updateBookRows(book.id, () => {
      const detail = queryClient.getQueryData<BookDetail>(bookKeys.detail(book.id));
      if (!detail) return {};
      const { ratingSum, ratingCount, ratingAverage } = replaceShelfEntry(
        detail,
        patchEntry(detail.shelfEntry, patch),
      );
      return { ratingSum, ratingCount, ratingAverage };
    }),
  ];
}

/** Shows `edit` on the shelves, the book's page, book rows, own reviews and the own profile. */
export function updateShelfEntry(context: CacheContext, edit: ShelfEdit): CacheUpdate[] {
  const { book, previousEntry, patch } = edit;
  const newShelf = patchEntry(previousEntry, patch)?.shelf;
  const updateCounts = (counts: ShelfCounts): ShelfCounts =>
    moveCount(counts, previousEntry?.shelf, newShelf);
  return [
    defineUpdate<ShelfData, ReturnType<typeof shelfKeys.list>>(
      shelfKeys.byUser(context.accountId),
      (data, [, , filter]) => editShelfList(data, filter, edit),
    ),
    defineUpdate<BookDetail>(bookKeys.detail(book.id), detail =>
      replaceShelfEntry(detail, patchEntry(detail.shelfEntry, patch)),
    ),
    updateBookRows(book.id, () => ({ viewerShelf: newShelf ?? null })),
    updateCurrentUser(user => ({ shelfCounts: updateCounts(user.shelfCounts) })),
    updateProfile(context.accountId, user => ({
      ...user,
      shelfCounts: updateCounts(user.shelfCounts),
    })),
    ...updateRating(context, edit),
    updateWorkProgress(book, patch),
  ];
}

/** The queries whose counts `updateShelfEntry` can only estimate. */
export function listShelfQueryKeys(accountId: string, bookId: string): QueryKey[] {
  return [
    shelfKeys.byUser(accountId),
    bookKeys.detail(bookId),
    bookKeys.translations,
    readingKeys.all,
    userKeys.current,
    userKeys.profiles,
  ];
}
