import { useState } from 'react';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Shows the indicator for a pull only; a query's `isRefetching` includes background fetches. */
export function usePullToRefresh(refetch: () => unknown): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void Promise.allSettled([refetch()]).then(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
