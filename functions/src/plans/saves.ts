import { computeRankScore, splitIntoChunks } from '@wayleaf/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { firestore } from '../common/firestore';
import { isMissingOrDeleted } from '../common/snapshots';

const CONCURRENT_INSIGHT_COUNT = 10;

/** Keeps one `saves` record for as long as any plan of `userId` links another user's insight. */
async function updateSaveRecord(insightId: string, userId: string): Promise<void> {
  const linkingPlansQuery = firestore
    .collection('plans')
    .where('insightIds', 'array-contains', insightId)
    .where('ownerId', '==', userId)
    .limit(1);
  // Read outside the transaction, which would otherwise lock a document that all savers share.
  const insight = await firestore.doc(`insights/${insightId}`).get();
  const isCountable = !isMissingOrDeleted(insight) && insight.get('authorId') !== userId;
  await firestore.runTransaction(async (transaction) => {
    const linkingPlans = await transaction.get(linkingPlansQuery);
    const [user, save] = await transaction.getAll(
      firestore.doc(`users/${userId}`),
      firestore.doc(`saves/${insightId}_${userId}`),
    );
    const isSaved = isCountable && !isMissingOrDeleted(user) && !linkingPlans.empty;
    if (isSaved === save.exists) return;
    if (!isSaved) transaction.delete(save.ref);
    else transaction.set(save.ref, { insightId, userId, createdAt: FieldValue.serverTimestamp() });
  });
}

async function updateSaveCount(insightId: string): Promise<void> {
  const countQuery = firestore.collection('saves').where('insightId', '==', insightId).count();
  await firestore.runTransaction(async (transaction) => {
    const insight = await transaction.get(firestore.doc(`insights/${insightId}`));
    if (isMissingOrDeleted(insight)) return;
    const saveCount = (await transaction.get(countQuery)).data().count;
    if (saveCount === insight.get('saveCount')) return;
    const rankScore = computeRankScore(insight.get('createdAt').toMillis(), saveCount);
    transaction.update(insight.ref, { saveCount, rankScore });
  });
}

export async function updateSaves(userId: string, insightIds: readonly string[]): Promise<void> {
  for (const chunk of splitIntoChunks(insightIds, CONCURRENT_INSIGHT_COUNT)) {
    await Promise.all(
      chunk.map(async (insightId) => {
        await updateSaveRecord(insightId, userId);
        await updateSaveCount(insightId);
      }),
    );
  }
}
