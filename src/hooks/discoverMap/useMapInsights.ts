import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { matchesCategory, mergeMapCache, type Insight, type MapSearch } from '@wayleaf/domain';
import { useMemo } from 'react';

import { useDependencies } from '@/hooks/common/useDependencies';
import { useStoredValue } from '@/hooks/common/useStoredValue';
import { useUnblockedInsights } from '@/hooks/insights/useUnblockedInsights';
import { createQueryKey } from '@/services/common/queryKeys';
import {
  fetchViewportInsights,
  VIEWPORT_MAX_INSIGHT_COUNT,
} from '@/services/discoverMap/viewportInsights';

/** Increase when the shape of `Insight` changes. */
const CACHE_VERSION = 1;
const NO_INSIGHTS: Insight[] = [];

export interface MapInsights {
  /** The results of earlier searches while this one is loading, or after it has failed. */
  insights: Insight[];
  isLoading: boolean;
  /** Whether the viewport may hold more insights than one search returns. */
  isTruncated: boolean;
  error: Error | null;
  retry: () => void;
}

export function useMapInsights(search: MapSearch, isEnabled: boolean): MapInsights {
  const { backend } = useDependencies();
  const { bbox, category } = search;
  const cache = useStoredValue<Insight[]>(`mapInsights:${CACHE_VERSION}`);
  const { data, error, isPending, isPlaceholderData, refetch } = useQuery({
    queryKey: createQueryKey('insights', { mapBbox: bbox, category }),
    async queryFn() {
      const results = await fetchViewportInsights(backend, bbox, category);
      cache.setValue(mergeMapCache(cache.value ?? [], results, search));
      return results;
    },
    enabled: isEnabled && !cache.isLoading,
    placeholderData: keepPreviousData,
  });
  const sourceInsights = data ?? cache.value;
  const matchingInsights = useMemo(
    () => sourceInsights?.filter((insight) => matchesCategory(insight, category)),
    [sourceInsights, category],
  );
  return {
    insights: useUnblockedInsights(matchingInsights) ?? NO_INSIGHTS,
    isLoading: isPending || isPlaceholderData,
    isTruncated: data?.length === VIEWPORT_MAX_INSIGHT_COUNT,
    error,
    retry: () => void refetch(),
  };
}
