import { getFollowPath, type Follow } from '@wayleaf/domain';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

import { firestore, toEntity } from '../common/firestore';
import { FAN_OUT_TRIGGER_OPTIONS } from '../common/triggerOptions';
import { backfillFeed, removeFolloweeFromFeed } from './feedEntries';
import { recomputeFollowCount } from './followCounts';
import { updateCitiesForFollow } from './followeeCities';

export const updateFollowDataOnFollowWrite = onDocumentWritten(
  { ...FAN_OUT_TRIGGER_OPTIONS, document: 'follows/{followId}' },
  async ({ data }) => {
    if (!data || data.before.exists === data.after.exists) return;
    const isCreated = data.after.exists;
    const { followerId, followeeId } = toEntity<Follow>(isCreated ? data.after : data.before);
    const feedUpdates = isCreated
      ? [
          backfillFeed(followerId, followeeId, 'insight'),
          backfillFeed(followerId, followeeId, 'trip'),
        ]
      : [removeFolloweeFromFeed(followerId, followeeId)];
    await Promise.all([updateCitiesForFollow(followerId, followeeId), ...feedUpdates]);
    // Last, because the app reloads the Following feed when `followingCount` changes.
    await recomputeFollowCount(followerId, 'followingCount');
    await recomputeFollowCount(followeeId, 'followerCount');
  },
);

export const endFollowsOnBlock = onDocumentCreated(
  { document: 'users/{uid}/blockedUsers/{blockedUserId}', retry: true },
  async ({ data: createdBlock, params: { uid, blockedUserId } }) => {
    if (!createdBlock) return;
    await firestore.runTransaction(async (transaction) => {
      const [currentBlock, ...follows] = await transaction.getAll(
        createdBlock.ref,
        firestore.doc(getFollowPath(uid, blockedUserId)),
        firestore.doc(getFollowPath(blockedUserId, uid)),
      );
      // When the event arrives after an unblock, only the follows from before the block end.
      for (const { ref, createTime } of follows) {
        if (createTime && (currentBlock.exists || createTime <= createdBlock.createTime)) {
          transaction.delete(ref);
        }
      }
    });
  },
);
