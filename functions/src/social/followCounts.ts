import { firestore } from '../common/firestore';
import { isMissingOrDeleted } from '../common/snapshots';

const FOLLOW_FIELD_BY_COUNT = { followerCount: 'followeeId', followingCount: 'followerId' };

export function recomputeFollowCount(
  uid: string,
  countField: keyof typeof FOLLOW_FIELD_BY_COUNT,
): Promise<void> {
  const follows = firestore
    .collection('follows')
    .where(FOLLOW_FIELD_BY_COUNT[countField], '==', uid);
  return firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(firestore.doc(`users/${uid}`));
    if (isMissingOrDeleted(user)) return;
    const { count } = (await transaction.get(follows.count())).data();
    if (user.get(countField) !== count) transaction.update(user.ref, { [countField]: count });
  });
}
