import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { splitIntoChunks } from '@wayleaf/domain';

interface Item {
  id: string;
}

interface ItemPage {
  items: Item[];
  nextCursor: unknown;
}

/** The cached data of `usePagedQuery`. */
export type PagedData = InfiniteData<ItemPage>;

export function isPagedData(data: unknown): data is PagedData {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function toPagedData(firstPage: ItemPage): PagedData {
  return { pages: [firstPage], pageParams: [null] };
}

export function keepFirstPage({ pages }: PagedData): PagedData {
  return toPagedData(pages[0]);
}

/** The mirror entry in which the offline sync keeps all items of a paged query, in list order. */
export function getAllItemsKey(queryKey: QueryKey): QueryKey {
  return [...queryKey, 'allItems'];
}

export function hasNextPage({ pages }: PagedData): boolean {
  return pages.at(-1)?.nextCursor != null;
}

/**
 * Completes `data` with the items that follow its loaded pages. A refetch derives its cursors from
 * the server's pages, so the added pages need none.
 */
export function appendRemainingItems(data: PagedData, allItems: Item[]): PagedData {
  const loadedIds = new Set(data.pages.flatMap(({ items }) => items.map(({ id }) => id)));
  const lastLoadedIndex = allItems.map(({ id }) => loadedIds.has(id)).lastIndexOf(true);
  const addedPages = splitIntoChunks(
    allItems.slice(lastLoadedIndex + 1),
    data.pages[0].items.length,
  ).map((items) => ({ items, nextCursor: null }));
  return {
    pages: [...data.pages, ...addedPages],
    pageParams: [...data.pageParams, ...addedPages.map(() => null)],
  };
}
