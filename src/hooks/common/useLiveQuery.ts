import {
  hashKey,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Subscribe } from '@/services/common/documents';

interface LiveQueryOptions<Data> extends UseQueryOptions<Data, Error, Data, QueryKey> {
  subscribe: Subscribe<Data>;
  enabled?: boolean;
}

/** A query that a Firestore listener keeps current while the calling component is mounted. */
export function useLiveQuery<Data>({
  subscribe,
  ...options
}: LiveQueryOptions<Data>): UseQueryResult<Data> {
  const queryClient = useQueryClient();
  const { queryKey, enabled = true } = options;
  const queryHash = hashKey(queryKey);

  useEffect(() => {
    if (!enabled) return;
    return subscribe(
      (data) => queryClient.setQueryData(queryKey, () => data),
      // The refetch fails for the same reason, which puts the error into the query's state.
      () => void queryClient.invalidateQueries({ queryKey, exact: true }),
    );
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `queryHash` identifies `subscribe`, as it does `queryFn`.
  }, [enabled, queryClient, queryHash]);

  return useQuery(options);
}
