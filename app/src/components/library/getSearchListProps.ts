import type { ListQuery } from '../../hooks/ui/useListPaging';

/**
 * Returns PagedList's `query` and `items` for a search. The previous search's results stand in
 * while the next one loads, unless they are empty or the request waits for a connection.
 */
export function getSearchListProps<Item>(
  query: ListQuery & { items: Item[]; isPlaceholderData: boolean },
): { query: ListQuery; items: Item[] } {
  return query.isPlaceholderData && (query.isPaused || query.items.length === 0)
    ? { query: { ...query, isPending: true }, items: [] }
    : { query, items: query.items };
}
