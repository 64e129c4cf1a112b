import { getFollowPath, type Follow, type FollowListName, type User } from '@wayleaf/domain';
import {
  collection,
  deleteDoc,
  doc,
  query,
  serverTimestamp,
  setDoc,
  where,
  type DocumentReference,
} from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchDocument, fetchPage, type Page, type PageCursor } from '@/services/common/documents';
import { AppError, getErrorCode } from '@/services/common/errors';
import { sendRequest } from '@/services/common/request';

import { fetchProfiles, TRAVELER_PAGE_SIZE } from './travelers';

export type FollowPair = Pick<Follow, 'followerId' | 'followeeId'>;

export function getFollowReference(
  { firestore }: Backend,
  { followerId, followeeId }: FollowPair,
): DocumentReference {
  return doc(firestore, getFollowPath(followerId, followeeId));
}

export async function fetchIsFollowing(backend: Backend, pair: FollowPair): Promise<boolean> {
  return (await fetchDocument<Follow>(getFollowReference(backend, pair))) !== null;
}

/** Safe to repeat. */
export async function createFollow(backend: Backend, pair: FollowPair): Promise<void> {
  const follow = { ...pair, createdAt: serverTimestamp() };
  try {
    await sendRequest(() => setDoc(getFollowReference(backend, pair), follow));
  } catch (error) {
    if (getErrorCode(error) !== 'permission-denied') throw error;
    // The rules also refuse to overwrite an existing follow.
    if (await fetchIsFollowing(backend, pair)) return;
    throw new AppError('follow-refused', `The rules refused followeeId=${pair.followeeId}.`, {
      userMessage: "You can't follow this traveler.",
    });
  }
}

export function deleteFollow(backend: Backend, pair: FollowPair): Promise<void> {
  return sendRequest(() => deleteDoc(getFollowReference(backend, pair)));
}

/** The most recent follow first. */
export async function fetchFollowListPage(
  backend: Backend,
  userId: string,
  list: FollowListName,
  cursor: PageCursor | null,
): Promise<Page<User>> {
  const [userField, listedField] =
    list === 'followers'
      ? (['followeeId', 'followerId'] as const)
      : (['followerId', 'followeeId'] as const);
  const { items, nextCursor } = await fetchPage<Follow>(
    query(collection(backend.firestore, 'follows'), where(userField, '==', userId)),
    { orderField: 'createdAt', direction: 'desc', pageSize: TRAVELER_PAGE_SIZE, cursor },
  );
  const userIds = items.map((follow) => follow[listedField]);
  return { items: await fetchProfiles(backend, userIds), nextCursor };
}
