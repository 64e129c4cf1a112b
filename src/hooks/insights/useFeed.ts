import { useQueryClient } from '@tanstack/react-query';
import type { Category, FeedCursor, Insight } from '@wayleaf/domain';

import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';
import { useStoredValue } from '@/hooks/common/useStoredValue';
import { keepFirstPage, type PagedData } from '@/services/common/pagedData';
import { createQueryKey, STALE_TIME_MS } from '@/services/common/queryKeys';
import { fetchFeedPage } from '@/services/insights/feed';

import { useUnblockedInsights } from './useUnblockedInsights';

/** Increase when the shape of `Insight` changes. */
const STORED_PAGE_VERSION = 1;

/** A background refetch reads every loaded page again and reorders the cards under the reader. */
const FEED_FRESHNESS = { staleTime: STALE_TIME_MS.long };

/** The ranked feed. Only its first page is stored, and shows until the server has answered. */
export function useFeed(category: Category | null): PagedQuery<Insight> {
  const { backend } = useDependencies();
  const { interests } = useCurrentUser();
  const queryClient = useQueryClient();
  const storedPage = useStoredValue<Insight[]>(`feed:${STORED_PAGE_VERSION}:${category ?? 'all'}`);
  const queryKey = createQueryKey('insights', { feedCategory: category, interests });
  const query = usePagedQuery<Insight, FeedCursor>({
    ...FEED_FRESHNESS,
    queryKey,
    fetchPage: async (cursor) => {
      const page = await fetchFeedPage(backend, { interests, category }, cursor);
      if (!cursor) storedPage.setValue(page.items);
      return page;
    },
  });
  return {
    ...query,
    data: useUnblockedInsights(query.data ?? storedPage.value ?? undefined),
    refetch: () => {
      queryClient.setQueryData<PagedData>(queryKey, (data) => data && keepFirstPage(data));
      return query.refetch();
    },
  };
}
