import { firestore } from '../common/firestore';
import { hasChangedFields, type DocumentChange } from '../common/snapshots';
import { findVisit } from './visits';

const VISIT_SOURCE_FIELDS = ['visibility', 'moderationStatus', 'cityIds', 'startDate', 'endDate'];

/** Moves each visit that the trip confirmed to the author's latest public trip, or clears it. */
export function recomputeVisits(tripId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(
      firestore.collection('insights').where('visitedTripId', '==', tripId),
    );
    const visits = await Promise.all(
      docs.map((insight) => findVisit(transaction, insight.get('authorId'), insight.get('cityId'))),
    );
    docs.forEach((insight, index) => transaction.update(insight.ref, { ...visits[index] }));
  });
}

export async function updateInsightVisitsOnChange(tripChange: DocumentChange): Promise<void> {
  if (tripChange.before.get('visibility') !== 'public') return;
  if (hasChangedFields(tripChange, VISIT_SOURCE_FIELDS)) await recomputeVisits(tripChange.after.id);
}
