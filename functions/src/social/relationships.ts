import { getBlockPath, getFollowPath } from '@wayleaf/domain';

import { firestore } from '../common/firestore';

/** True when either user has blocked the other. */
export async function isBlocked(firstUserId: string, secondUserId: string): Promise<boolean> {
  const blocks = await firestore.getAll(
    firestore.doc(getBlockPath(firstUserId, secondUserId)),
    firestore.doc(getBlockPath(secondUserId, firstUserId)),
  );
  return blocks.some((block) => block.exists);
}

/** False from the moment of a block, before its trigger has deleted the follow. */
export async function isFollowing(followerId: string, followeeId: string): Promise<boolean> {
  const [follow, hasBlock] = await Promise.all([
    firestore.doc(getFollowPath(followerId, followeeId)).get(),
    isBlocked(followerId, followeeId),
  ]);
  return follow.exists && !hasBlock;
}
