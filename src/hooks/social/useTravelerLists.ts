import { isActiveUser, toUsernamePrefix, type FollowListName, type User } from '@wayleaf/domain';
import { useDebounce } from 'use-debounce';

import { SEARCH_DEBOUNCE_MS } from '@/constants/input';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { usePagedQuery, type PagedQuery } from '@/hooks/common/usePagedQuery';
import type { PageCursor } from '@/services/common/documents';
import { createQueryKey } from '@/services/common/queryKeys';
import { fetchBlockedUserPage } from '@/services/social/blocks';
import { fetchFollowListPage } from '@/services/social/follows';
import { fetchTravelerPage } from '@/services/social/travelers';

import { useBlockedUserIds } from './useBlockedUserIds';

function useVisibleTravelers(query: PagedQuery<User>): PagedQuery<User> {
  const blockedUserIds = useBlockedUserIds();
  const data = query.data?.filter((user) => isActiveUser(user) && !blockedUserIds.has(user.id));
  return { ...query, data };
}

export function useFollowList(userId: string, list: FollowListName): PagedQuery<User> {
  const { backend } = useDependencies();
  const query = usePagedQuery<User, PageCursor>({
    queryKey: createQueryKey('followList', { userId, list }),
    fetchPage: (cursor) => fetchFollowListPage(backend, userId, list, cursor),
  });
  return useVisibleTravelers(query);
}

/** Searches by the start of a username. Empty `text` lists the most followed travelers. */
export function useTravelerSearch(text: string): PagedQuery<User> {
  const { backend } = useDependencies();
  const prefix = toUsernamePrefix(text);
  const [debouncedPrefix] = useDebounce(prefix, SEARCH_DEBOUNCE_MS);
  const query = usePagedQuery<User, PageCursor>({
    queryKey: createQueryKey('travelers', { prefix }),
    fetchPage: (cursor) => fetchTravelerPage(backend, prefix, cursor),
    enabled: prefix === debouncedPrefix,
  });
  return useVisibleTravelers(query);
}

export function useBlockedUsers(): PagedQuery<User> {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  return usePagedQuery<User, PageCursor>({
    queryKey: createQueryKey('blockedUsers'),
    fetchPage: (cursor) => fetchBlockedUserPage(backend, uid, cursor),
  });
}
