import { isOwnMediaId, type User } from '@wayleaf/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import { createCallableError } from '../common/errors';
import { firestore } from '../common/firestore';
import { hasObject } from '../media/objectStore';
import { deleteMediaIfUnreferenced } from '../media/references';

export async function assertOwnUploadedMedia(mediaId: string, uid: string): Promise<void> {
  if (!isOwnMediaId(mediaId, uid, 'public')) {
    throw createCallableError('permission-denied', `mediaId=${mediaId} is not in public/${uid}/.`);
  }
  if (await hasObject(mediaId)) return;
  throw createCallableError('failed-precondition', `No object for mediaId=${mediaId}.`, {
    userMessage: "A photo or video hasn't finished uploading. Retry it or remove it.",
    mediaId,
  });
}

/** An object belongs to one record, so that deleting a record never breaks another. */
export async function assertUnusedMedia(
  transaction: Transaction,
  mediaIds: string[],
  author: User,
): Promise<void> {
  if (mediaIds.length === 0) return;
  const owningInsights = await transaction.get(
    firestore.collection('insights').where('mediaIds', 'array-contains-any', mediaIds).limit(1),
  );
  if (owningInsights.empty && !mediaIds.some((id) => id === author.avatarMediaId)) return;
  throw createCallableError('already-exists', `Another record uses one of mediaIds=${mediaIds}.`, {
    userMessage: 'A photo or video is already used elsewhere. Remove it and add it again.',
  });
}

/** Runs after the commit, so a failure must not fail the call; the daily sweep retries it. */
export async function deleteReleasedMedia(mediaIds: string[]): Promise<void> {
  await Promise.all(mediaIds.map(deleteMediaIfUnreferenced)).catch((error: unknown) =>
    logger.error(`Deletion of mediaIds=${mediaIds} failed.`, error),
  );
}
