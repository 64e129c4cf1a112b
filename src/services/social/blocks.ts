import { getBlockPath, type User } from '@wayleaf/domain';
import { collection, deleteDoc, doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchPage, type Page, type PageCursor } from '@/services/common/documents';
import { fetchAllItems } from '@/services/common/fetchAllItems';
import { sendRequest } from '@/services/common/request';

import { getFollowReference } from './follows';
import { fetchProfiles, TRAVELER_PAGE_SIZE } from './travelers';

const ID_PAGE_SIZE = 500;

async function fetchBlockedIdPage(
  { firestore }: Backend,
  uid: string,
  pageSize: number,
  cursor: PageCursor | null,
): Promise<Page<string>> {
  const { items, nextCursor } = await fetchPage<{ id: string }>(
    collection(firestore, 'users', uid, 'blockedUsers'),
    { orderField: 'createdAt', direction: 'desc', pageSize, cursor },
  );
  return { items: items.map(({ id }) => id), nextCursor };
}

export function fetchBlockedUserIds(backend: Backend, uid: string): Promise<string[]> {
  return fetchAllItems((cursor) => fetchBlockedIdPage(backend, uid, ID_PAGE_SIZE, cursor));
}

export async function fetchBlockedUserPage(
  backend: Backend,
  uid: string,
  cursor: PageCursor | null,
): Promise<Page<User>> {
  const { items, nextCursor } = await fetchBlockedIdPage(backend, uid, TRAVELER_PAGE_SIZE, cursor);
  return { items: await fetchProfiles(backend, items), nextCursor };
}

/** Also ends the blocker's follow. A trigger ends the other one, which the blocker does not own. */
export function createBlock(backend: Backend, uid: string, blockedUserId: string): Promise<void> {
  const reference = doc(backend.firestore, getBlockPath(uid, blockedUserId));
  return sendRequest(() =>
    writeBatch(backend.firestore)
      .set(reference, { blockedUserId, createdAt: serverTimestamp() })
      .delete(getFollowReference(backend, { followerId: uid, followeeId: blockedUserId }))
      .commit(),
  );
}

export function deleteBlock(backend: Backend, uid: string, blockedUserId: string): Promise<void> {
  return sendRequest(() => deleteDoc(doc(backend.firestore, getBlockPath(uid, blockedUserId))));
}
