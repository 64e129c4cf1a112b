import { QueryClient, type Query, type QueryCacheNotifyEvent } from '@tanstack/react-query';

import type { AccountStorage } from './accountStorage';
import { getErrorCode, isUnreachableError } from './errors';
import { getMirror, isMirrored, type Mirror } from './mirror';
import { appendRemainingItems, getAllItemsKey, hasNextPage, isPagedData } from './pagedData';
import { STALE_TIME_MS } from './queryKeys';

const REFUSAL_CODES = ['permission-denied', 'functions/permission-denied'];

/** React Query keeps a query's data after an error, which would show what is no longer allowed. */
async function discardRefusedData(query: Query, mirror: Mirror): Promise<void> {
  query.setState({ data: undefined, dataUpdatedAt: 0 });
  await mirror.removeEntry(query.queryKey);
}

/** Shows the rest of a list from the offline sync's copy. The query keeps its error. */
async function completePagedData(query: Query, mirror: Mirror): Promise<void> {
  const { data } = query.state;
  if (!isPagedData(data) || !hasNextPage(data)) return;
  const allItems = await mirror.readData<{ id: string }[]>(getAllItemsKey(query.queryKey));
  if (!allItems || query.state.data !== data) return;
  query.setState({ data: appendRemainingItems(data, allItems), fetchMeta: null });
}

async function handleCacheEvent(event: QueryCacheNotifyEvent, mirror: Mirror): Promise<void> {
  if (event.type !== 'updated') return;
  const { action, query } = event;
  if (action.type === 'success' && action.manual && isMirrored(query)) {
    // The persister stores fetched data only; this also stores `setQueryData` updates.
    await mirror.persister.persistQuery(query);
  } else if (action.type === 'error' && REFUSAL_CODES.includes(getErrorCode(action.error))) {
    await discardRefusedData(query, mirror);
  } else if (action.type === 'error' && isUnreachableError(action.error) && isMirrored(query)) {
    await completePagedData(query, mirror);
  }
}

/** With `storage`, each mirrored query is stored on the device and restored on first use. */
export function createQueryClient(storage?: AccountStorage): QueryClient {
  const mirror = storage && getMirror(storage);
  // `networkMode: 'always'` lets services reject at once when offline; the default would pause.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: mirror?.persister.persisterFn,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS.short,
      },
      mutations: { networkMode: 'always' },
    },
  });
  if (mirror) queryClient.getQueryCache().subscribe((event) => handleCacheEvent(event, mirror));
  return queryClient;
}
