import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { INSIGHT_QUERY_MIN_LENGTH, type Insight } from '@wayleaf/domain';
import { useDebounce } from 'use-debounce';

import type { QueryLike } from '@/components/ui/QueryState';
import { SEARCH_DEBOUNCE_MS } from '@/constants/input';
import { useDependencies } from '@/hooks/common/useDependencies';
import { createQueryKey } from '@/services/common/queryKeys';
import { searchInsights } from '@/services/insights/insights';

import { useUnblockedInsights } from './useUnblockedInsights';

/** The previous results stay while the next ones load. */
export function useInsightSearch(text: string): QueryLike<Insight[]> {
  const { backend } = useDependencies();
  const [query] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const { data, error, refetch } = useQuery({
    queryKey: createQueryKey('insights', { query }),
    queryFn: () => searchInsights(backend, query),
    enabled: query.length >= INSIGHT_QUERY_MIN_LENGTH,
    placeholderData: keepPreviousData,
  });
  return { data: useUnblockedInsights(data), error, refetch };
}
