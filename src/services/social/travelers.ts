import type { User } from '@wayleaf/domain';
import { collection, query, where } from 'firebase/firestore';

import { getUserReference } from '@/services/accounts/users';
import type { Backend } from '@/services/common/backend';
import { fetchDocument, fetchPage, type Page, type PageCursor } from '@/services/common/documents';

export const TRAVELER_PAGE_SIZE = 20;

/** Sorts after every character that a username can contain. */
const PREFIX_UPPER_BOUND = '~';

/** In the order of `userIds`, without deleted accounts. */
export async function fetchProfiles(backend: Backend, userIds: readonly string[]): Promise<User[]> {
  const users = await Promise.all(
    userIds.map((userId) => fetchDocument<User>(getUserReference(backend, userId))),
  );
  return users.filter((user): user is User => !!user?.username && user.status !== 'deleted');
}

/** The travelers whose username starts with `prefix`, or the most followed for an empty one. */
export function fetchTravelerPage(
  { firestore }: Backend,
  prefix: string,
  cursor: PageCursor | null,
): Promise<Page<User>> {
  const users = collection(firestore, 'users');
  const paging = { pageSize: TRAVELER_PAGE_SIZE, cursor };
  if (!prefix) {
    const followed = query(users, where('followerCount', '>', 0));
    return fetchPage(followed, { ...paging, orderField: 'followerCount', direction: 'desc' });
  }
  const matches = query(
    users,
    where('username', '>=', prefix),
    where('username', '<', prefix + PREFIX_UPPER_BOUND),
  );
  return fetchPage(matches, { ...paging, orderField: 'username', direction: 'asc' });
}
