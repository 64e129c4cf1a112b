import { getFollowPath, type TravelStats } from '@wayleaf/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { firestore } from '../common/firestore';
import { writeInPages } from '../common/pagedWrites';

export function listCityIds(publicStats: DocumentSnapshot): string[] {
  const cities: TravelStats['cities'] = publicStats.get('cities') ?? [];
  return cities.map(({ id }) => id).sort();
}

async function writeFolloweeCities(
  transaction: Transaction,
  followeeId: string,
  follows: DocumentSnapshot[],
): Promise<void> {
  const publicStats = await transaction.get(firestore.doc(`users/${followeeId}/stats/public`));
  const cityIds = listCityIds(publicStats);
  for (const follow of follows) {
    const reference = firestore.doc(`followeeCities/${follow.id}`);
    if (follow.exists && cityIds.length > 0) {
      transaction.set(reference, { followerId: follow.get('followerId'), followeeId, cityIds });
    } else {
      transaction.delete(reference);
    }
  }
}

export function updateCitiesForFollow(followerId: string, followeeId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const follow = await transaction.get(firestore.doc(getFollowPath(followerId, followeeId)));
    await writeFolloweeCities(transaction, followeeId, [follow]);
  });
}

export function updateCitiesForAllFollowers(followeeId: string): Promise<void> {
  const follows = firestore.collection('follows').where('followeeId', '==', followeeId);
  return writeInPages(follows, (transaction, page) =>
    writeFolloweeCities(transaction, followeeId, page),
  );
}
