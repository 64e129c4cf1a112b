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
import type { Timestamp } from 'firebase-admin/firestore';

import { firestore, toEntity } from '../common/firestore';
import { isMissingOrDeleted } from '../common/snapshots';

export const STATS_SOURCE_FIELDS = [...STATS_TRIP_FIELDS, 'visibility', 'moderationStatus'];

type SourceTrip = StatsTrip & Pick<Trip, 'visibility' | 'moderationStatus'>;

/**
 * Rewrites both stats documents from the owner's current trips. With `changedAt`, it does nothing
 * when the stats already include that write, so a batch of many trips costs one scan.
 */
export async function recomputeStats(ownerId: string, changedAt?: Timestamp): Promise<void> {
  const userReference = firestore.doc(`users/${ownerId}`);
  const privateReference = userReference.collection('stats').doc('private');
  const publicReference = userReference.collection('stats').doc('public');

  await firestore.runTransaction(async (transaction) => {
    const [user, privateStats, publicStats] = await transaction.getAll(
      userReference,
      privateReference,
      publicReference,
    );
    if (isMissingOrDeleted(user)) return;
    const tripsReadAt: Timestamp | undefined = privateStats.get('tripsReadAt');
    if (changedAt && tripsReadAt && tripsReadAt > changedAt) return;

    const { docs, readTime } = await transaction.get(
      firestore
        .collection('trips')
        .where('ownerId', '==', ownerId)
        .select(...STATS_SOURCE_FIELDS),
    );
    const trips = docs.map((document) => sanitizeTripCities(toEntity<SourceTrip>(document)));
    transaction.set(privateReference, { ...computeTravelStats(trips), tripsReadAt: readTime });

    // An unchanged public document is not written: its update time would reveal a private trip.
    const nextPublicStats = computeTravelStats(trips.filter(isTripPublic));
    if (!isDeepStrictEqual(nextPublicStats, publicStats.data() ?? EMPTY_TRAVEL_STATS)) {
      transaction.set(publicReference, nextPublicStats);
    }
  });
}
