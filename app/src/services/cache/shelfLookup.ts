import type {
  Book,
  BookDetail,
  BookSummary,
  ShelfCounts,
  ShelfEntry,
  ShelfItem,
} from '@derkenar/contract';
import { bookKeys } from './bookCache';
import { applyUpdates, type CacheContext } from './cacheUpdate';
import type { OptimisticUpdates } from './optimisticUpdates';
import { listCachedData, listCachedItems, listItems, removeDuplicates } from './pagedData';
import { patchEntry, shelfKeys, type ShelfData } from './shelfCache';
import { matchesShelfFilter, SHELF_COMPARATORS, type ShelfFilter } from './shelfFilter';

interface LookupContext extends CacheContext {
  optimisticUpdates: OptimisticUpdates;
}

function createShelfData(
  items: ShelfItem[],
  counts = { read: 0, reading: 0, want: 0 },
  notFinishedCount = 0,
): ShelfData {
  return { pages: [{ items, counts, notFinishedCount, nextCursor: null }], pageParams: [null] };
}

function applyPendingEdits(
  context: LookupContext,
  items: ShelfItem[],
  filter: ShelfFilter,
): ShelfItem[] {
  const queryKey = shelfKeys.list(context.accountId, filter);
  const updates = context.optimisticUpdates.getUpdates(queryKey);
  return listItems(applyUpdates(createShelfData(items), queryKey, updates));
}

function findCachedEntry(
  { queryClient, accountId }: CacheContext,
  bookId: string,
): ShelfEntry | null {
  const detail = queryClient.getQueryData<BookDetail>(bookKeys.detail(bookId));
  if (detail) return detail.shelfEntry;
  const items = listCachedItems<ShelfItem>(queryClient, shelfKeys.byUser(accountId));
  const row = listCachedItems<Book>(queryClient, bookKeys.lists).find(book => book.id === bookId);
  return (
    items.find(item => item.book.id === bookId) ??
    patchEntry(null, { shelf: row?.viewerShelf ?? undefined })
  );
}

/** Returns the viewer's entry for `book` as screens show it, pending writes included. */
export function findShelfEntry(context: LookupContext, book: BookSummary): ShelfEntry | null {
  const entry = findCachedEntry(context, book.id);
  const items = applyPendingEdits(context, entry ? [{ ...entry, book }] : [], {
    sort: 'updatedAt',
  });
  return items.find(item => item.book.id === book.id) ?? null;
}

/**
 * Answers `filter` from the viewer's other cached shelf lists, so that a new search or order works
 * offline. Returns undefined when no book matches, since the cache may be incomplete.
 */
export function deriveShelfData(
  context: LookupContext,
  filter: ShelfFilter,
  fallbackCounts: ShelfCounts,
): ShelfData | undefined {
  const lists = listCachedData<ShelfData>(context.queryClient, shelfKeys.byUser(context.accountId));
  const items = removeDuplicates(lists.flatMap(listItems), item => item.book.id)
    .filter(item => matchesShelfFilter(item, filter))
    .sort(SHELF_COMPARATORS[filter.sort]);
  if (applyPendingEdits(context, items, filter).length === 0) return undefined;
  const page = lists[0]?.pages[0];
  return createShelfData(items, page?.counts ?? fallbackCounts, page?.notFinishedCount);
}
