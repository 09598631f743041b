import {
  normalizeSearchText,
  type Shelf,
  type ShelfItem,
  type ShelfSort,
} from '@derkenar/contract';

export interface ShelfFilter {
  shelf?: Shelf;
  q?: string;
  sort: ShelfSort;
}

const turkishCollator = new Intl.Collator('tr');

function compareDescending<Value extends string | number>(left: Value, right: Value): number {
  return Number(left < right) - Number(left > right);
}

/** The server's orders, for positioning a book whose change has not been sent. */
export const SHELF_COMPARATORS: Record<ShelfSort, (left: ShelfItem, right: ShelfItem) => number> = {
  updatedAt: (left, right) => compareDescending(left.updatedAt, right.updatedAt),
  dateRead: (left, right) => compareDescending(left.dateRead ?? '', right.dateRead ?? ''),
  rating: (left, right) => compareDescending(left.rating ?? 0, right.rating ?? 0),
  title: (left, right) => turkishCollator.compare(left.book.title, right.book.title),
  author: (left, right) =>
    turkishCollator.compare(left.book.authors[0] ?? '', right.book.authors[0] ?? ''),
};

export function matchesShelfFilter({ book, shelf }: ShelfItem, filter: ShelfFilter): boolean {
  if (filter.shelf ? filter.shelf !== shelf : shelf === 'not_finished') return false;
  if (!filter.q) return true;
  const searchText = normalizeSearchText(
    [book.title, ...book.authors, ...book.translators].join(' '),
  );
  return normalizeSearchText(filter.q)
    .split(' ')
    .every(word => searchText.includes(word));
}
