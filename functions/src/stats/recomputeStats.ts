import { isDeepStrictEqual } from 'node:util';

import {
  computeTravelStats,
  EMPTY_TRAVEL_STATS,
  isTripPublic,
  sanitizeTripCities,
  STATS_TRIP_FIELDS,
  type StatsTrip,
  type Trip,
} from '@wayleaf/domain';
import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { firestore, toEntity } from '../common/firestore';
import { isMissingOrDeleted } from '../common/snapshots';

export const STATS_SOURCE_FIELDS = [...STATS_TRIP_FIELDS, 'visibility', 'moderationStatus'];

type SourceTrip = StatsTrip & Pick<Trip, 'visibility' | 'moderationStatus'>;

function isScannedAfter(privateStats: DocumentSnapshot, time: Timestamp): boolean {
  const tripsReadAt: Timestamp | undefined = privateStats.get('tripsReadAt');
  return tripsReadAt !== undefined && tripsReadAt > time;
}

/**
 * Rewrites both stats documents from the owner's current trips. With `changedAt`, it does nothing
 * when the stats already include that write, so a batch of many trips costs one scan.
 */
export async function recomputeStats(ownerId: string, changedAt?: Timestamp): Promise<void> {
  const userReference = firestore.doc(`users/${ownerId}`);
  const privateReference = userReference.collection('stats').doc('private');
  const publicReference = userReference.collection('stats').doc('public');

  if (changedAt && isScannedAfter(await privateReference.get(), changedAt)) return;

  // Inside the transaction this scan would lock the trips against their owner's next write.
  // Comparing read times instead keeps an older scan from replacing a newer one.
  const { docs, readTime } = await firestore
    .collection('trips')
    .where('ownerId', '==', ownerId)
    .select(...STATS_SOURCE_FIELDS)
    .get();
  const trips = docs.map((document) => sanitizeTripCities(toEntity<SourceTrip>(document)));
  const nextPrivateStats = { ...computeTravelStats(trips), tripsReadAt: readTime };
  const nextPublicStats = computeTravelStats(trips.filter(isTripPublic));

  await firestore.runTransaction(async (transaction) => {
    const [user, privateStats, publicStats] = await transaction.getAll(
      userReference,
      privateReference,
      publicReference,
    );
    if (isMissingOrDeleted(user) || isScannedAfter(privateStats, readTime)) return;
    transaction.set(privateReference, nextPrivateStats);

    // An unchanged public document is not written: its update time would reveal a private trip.
    if (!isDeepStrictEqual(nextPublicStats, publicStats.data() ?? EMPTY_TRAVEL_STATS)) {
      transaction.set(publicReference, nextPublicStats);
    }
  });
}
