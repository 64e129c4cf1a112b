import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { createQueryKey } from '@/services/common/queryKeys';

export function getInsightQueryKey(insightId: string): QueryKey {
  return createQueryKey('insight', { insightId });
}

export function invalidateInsightQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: createQueryKey('insights') });
  void queryClient.invalidateQueries({ queryKey: createQueryKey('insight') });
  void queryClient.invalidateQueries({ queryKey: createQueryKey('reviewSuggestions') });
}
