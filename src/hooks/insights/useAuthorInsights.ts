import type { Insight } from '@wayleaf/domain';

import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';
import type { PageCursor } from '@/services/common/documents';
import { createQueryKey, MIRRORED } from '@/services/common/queryKeys';
import { fetchAuthorInsightPage } from '@/services/insights/insights';

/** An author's insights, newest first. The user's own include hidden ones and are mirrored. */
export function useAuthorInsights(authorId: string): PagedQuery<Insight> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  return usePagedQuery<Insight, PageCursor>({
    queryKey: createQueryKey('insights', { authorId }),
    fetchPage: (cursor) => fetchAuthorInsightPage(backend, authorId, cursor),
    meta: authorId === uid ? MIRRORED : undefined,
  });
}
