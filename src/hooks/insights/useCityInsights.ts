// SCAFFOLD (insights)
import type { Insight } from '@wayleaf/domain';
import type { PagedQuery } from '@/hooks/common/usePagedQuery';

/** The city's published insights, best first, without blocked authors. Mirrored. */
export function useCityInsights(_cityId: string): PagedQuery<Insight> {
  return {
    data: [],
    error: null,
    hasNextPage: false,
    isFetchingNextPage: false,
    isFetchNextPageError: false,
    loadNextPage() {},
    refetch: async () => null,
  };
}
