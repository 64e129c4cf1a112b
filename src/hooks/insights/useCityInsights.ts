import type { Insight } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';
import type { PageCursor } from '@/services/common/documents';
import { createQueryKey, MIRRORED } from '@/services/common/queryKeys';
import { fetchCityInsightPage } from '@/services/insights/insights';

import { useUnblockedInsights } from './useUnblockedInsights';

/** The city's published insights, best first, without blocked authors. Mirrored. */
export function useCityInsights(cityId: string): PagedQuery<Insight> {
  const { backend } = useDependencies();
  const query = usePagedQuery<Insight, PageCursor>({
    queryKey: createQueryKey('insights', { cityId }),
    fetchPage: (cursor) => fetchCityInsightPage(backend, cityId, cursor),
    meta: MIRRORED,
  });
  return { ...query, data: useUnblockedInsights(query.data) };
}
