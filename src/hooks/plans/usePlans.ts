// SCAFFOLD (plans)
import type { Plan } from '@wayleaf/domain';
import type { PagedQuery } from '@/hooks/common/usePagedQuery';

/** The signed-in user's plans. Mirrored. */
export function usePlans(): PagedQuery<Plan> {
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
