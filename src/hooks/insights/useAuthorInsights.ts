// SCAFFOLD (insights)
import type { Insight } from '@wayleaf/domain';
import type { PagedQuery } from '@/hooks/common/usePagedQuery';

/** An author's insights, newest first; hidden ones only for the author. */
export function useAuthorInsights(_authorId: string): PagedQuery<Insight> {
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
