import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, type Query } from '@tanstack/react-query';

import type { AccountStorage } from './accountStorage';
import { STALE_TIME_MS } from './queryKeys';

/** Increase when the shape of mirrored data changes; older entries are then fetched again. */
const MIRROR_VERSION = '1';
const MIRROR_KEY_PREFIX = 'mirror';

const isMirrored = (query: Query): boolean => query.meta?.isMirrored === true;

/** With `storage`, each mirrored query is stored in a row of its own and restored on first use. */
export function createQueryClient(storage?: AccountStorage): QueryClient {
  const persister = experimental_createQueryPersister({
    storage,
    prefix: MIRROR_KEY_PREFIX,
    buster: MIRROR_VERSION,
    maxAge: Infinity,
    refetchOnRestore: 'always',
    filters: { predicate: isMirrored },
  });
  // `networkMode: 'always'` lets services reject at once when offline; the default would pause.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS.short,
      },
      mutations: { networkMode: 'always' },
    },
  });
  // The persister stores fetched data only; this also stores `setQueryData` updates.
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (event.action.manual && isMirrored(event.query)) void persister.persistQuery(event.query);
  });
  return queryClient;
}
