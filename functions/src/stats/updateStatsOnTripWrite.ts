import { isDeepStrictEqual } from 'node:util';

import { onDocumentWritten } from 'firebase-functions/firestore';

import { recomputeStats, STATS_SOURCE_FIELDS } from './recomputeStats';

export const updateStatsOnTripWrite = onDocumentWritten(
  { document: 'trips/{tripId}', retry: true },
  async ({ data }) => {
    if (!data) return;
    const { before, after } = data;
    const isUnchanged = STATS_SOURCE_FIELDS.every((field) =>
      isDeepStrictEqual(before.get(field), after.get(field)),
    );
    if (isUnchanged) return;
    if (after.exists) await recomputeStats(after.get('ownerId'), after.updateTime);
    else await recomputeStats(before.get('ownerId'));
  },
);
