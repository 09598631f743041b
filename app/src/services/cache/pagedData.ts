import type { Page } from '@derkenar/contract';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** The cached value of a paged query. */
export type PagedData<Item> = InfiniteData<Page<Item>>;

export function isPagedData(data: unknown): data is PagedData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

export function takePages<PageData>(
  data: InfiniteData<PageData>,
  pageCount: number,
): InfiniteData<PageData> {
  return { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) };
}

/** Maps the items of every page. An item that maps to null is removed. */
export function mapItems<Item>(
  data: PagedData<Item>,
  mapItem: (item: Item) => Item | null,
): PagedData<Item> {
  return {
    ...data,
    pages: data.pages.map(page => ({
      ...page,
      items: page.items.map(mapItem).filter(item => item !== null),
    })),
  };
}

/** Replaces the items of the page at `pageIndex`. */
export function updatePage<Item>(
  data: PagedData<Item>,
  pageIndex: number,
  updateItems: (items: Item[]) => Item[],
): PagedData<Item> {
  return {
    ...data,
    pages: data.pages.map((page, index) =>
      index === pageIndex ? { ...page, items: updateItems(page.items) } : page,
    ),
  };
}

export function listItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** Returns the data of the queries under `queryKey`, most recently fetched first. */
export function listCachedData<Data>(queryClient: QueryClient, queryKey: QueryKey): Data[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: query => query.state.data !== undefined })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .map(query => query.state.data as Data);
}

export function listCachedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  return listCachedData<PagedData<Item>>(queryClient, queryKey).flatMap(listItems);
}

/** Keeps the first item with each id. */
export function removeDuplicates<Item>(items: Item[], getId: (item: Item) => string): Item[] {
  const seenIds = new Set<string>();
  return items.filter(item => !seenIds.has(getId(item)) && seenIds.add(getId(item)));
}
