import { addCalendarDays, type Trip } from '@wayleaf/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { firestore, toEntity } from '../common/firestore';

export interface VisitFields {
  visitedMonth: string | null;
  /** The public trip that confirms `visitedMonth`. */
  visitedTripId: string | null;
}

export const NO_VISIT: VisitFields = { visitedMonth: null, visitedTripId: null };

const getMonth = (date: string): string => date.slice(0, 'YYYY-MM'.length);

/** On a trip that spans months, the first photo in the city tells in which one it was visited. */
async function findVisitedMonth(
  transaction: Transaction,
  trip: Trip,
  cityId: string,
): Promise<string> {
  if (getMonth(trip.startDate) === getMonth(trip.endDate)) return getMonth(trip.startDate);
  const { docs } = await transaction.get(
    firestore
      .collection('photos')
      .where('ownerId', '==', trip.ownerId)
      .where('tripId', '==', trip.id)
      .where('cityId', '==', cityId)
      .orderBy('takenAt')
      .limit(1),
  );
  return getMonth(docs[0]?.get('localDateTime') ?? trip.startDate);
}

/** The author's latest public trip to the city that has started, or `NO_VISIT`. */
export async function findVisit(
  transaction: Transaction,
  authorId: string,
  cityId: string,
): Promise<VisitFields> {
  // The author's date can be a day ahead of UTC.
  const latestDate = addCalendarDays(new Date().toISOString().slice(0, 10), 1);
  const { docs } = await transaction.get(
    firestore
      .collection('trips')
      .where('ownerId', '==', authorId)
      .where('visibility', '==', 'public')
      .where('moderationStatus', '==', 'visible')
      .where('cityIds', 'array-contains', cityId)
      .where('startDate', '<=', latestDate)
      .orderBy('startDate', 'desc')
      .limit(1),
  );
  if (docs.length === 0) return NO_VISIT;
  const trip = toEntity<Trip>(docs[0]);
  return {
    visitedMonth: await findVisitedMonth(transaction, trip, cityId),
    visitedTripId: trip.id,
  };
}
