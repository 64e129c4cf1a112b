import { listSharedPlansContract, type SharedPlanSummary } from '@wayleaf/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { defineCallable } from '../common/defineCallable';
import { firestore } from '../common/firestore';
import { checkLinkAccess } from './linkAccess';

const PAGE_SIZE = 10;

/**
 * Checks every listed link again, and deletes the records of those that no longer open. The record
 * of a suspended owner's link is kept, because a suspension can be lifted.
 */
export const listSharedPlans = defineCallable(listSharedPlansContract, async ({ cursor }, user) => {
  const firstPageQuery = firestore
    .collection('planViewers')
    .where('viewerId', '==', user.id)
    .orderBy('openedAt', 'desc')
    .limit(PAGE_SIZE);
  const pageQuery =
    cursor === null ? firstPageQuery : firstPageQuery.startAfter(Timestamp.fromMillis(cursor));
  const { docs } = await pageQuery.get();
  const accessResults = await Promise.all(
    docs.map((record) => checkLinkAccess(record.get('shareToken'), user.id)),
  );

  const items: SharedPlanSummary[] = accessResults.flatMap((access) =>
    access.status === 'available' ? access.plan : [],
  );
  const unavailableRecords = docs.filter((_, index) => accessResults[index].status !== 'available');
  const revokedRecords = docs.filter(
    (_, index) => !['available', 'ownerSuspended'].includes(accessResults[index].status),
  );
  await Promise.all(revokedRecords.map(({ ref }) => ref.delete()));
  return {
    items,
    nextCursor: docs.length === PAGE_SIZE ? docs[PAGE_SIZE - 1].get('openedAt').toMillis() : null,
    revokedTokens: unavailableRecords.map((record) => record.get('shareToken')),
  };
});
