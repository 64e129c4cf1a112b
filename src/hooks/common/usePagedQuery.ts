import { useInfiniteQuery, type QueryKey, type QueryMeta } from '@tanstack/react-query';
import { listUniqueById } from '@wayleaf/domain';
import { useMemo } from 'react';

interface CursorPage<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

interface PagedQueryOptions<Item, Cursor> {
  queryKey: QueryKey;
  fetchPage: (cursor: Cursor | null) => Promise<CursorPage<Item, Cursor>>;
  meta?: QueryMeta;
  enabled?: boolean;
  staleTime?: number;
}

export interface PagedQuery<Item> {
  /** The items of all loaded pages, without repeats; undefined until the first page has loaded. */
  data: Item[] | undefined;
  error: Error | null;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  /** Does nothing during a fetch or after the last page, so a list can call it on every scroll. */
  loadNextPage: () => void;
  refetch: () => Promise<unknown>;
}

export function usePagedQuery<Item extends { id: string }, Cursor>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item, Cursor>): PagedQuery<Item> {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
  const pages = query.data?.pages;
  const data = useMemo(() => pages && listUniqueById(pages.flatMap((page) => page.items)), [pages]);

  return {
    data,
    error: query.error,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
    loadNextPage: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    refetch: query.refetch,
  };
}
