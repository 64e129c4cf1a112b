import { onDocumentWritten } from 'firebase-functions/firestore';

import { firestore } from '../common/firestore';
import { hasChangedFields } from '../common/snapshots';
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

export const updateInsightVisitsOnTripWrite = onDocumentWritten(
  { document: 'trips/{tripId}', retry: true },
  async ({ data, params }) => {
    if (data?.before.get('visibility') !== 'public') return;
    if (hasChangedFields(data, VISIT_SOURCE_FIELDS)) await recomputeVisits(params.tripId);
  },
);
