import type { Page } from '@derkenar/contract';
import type { InfiniteData } from '@tanstack/react-query';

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
