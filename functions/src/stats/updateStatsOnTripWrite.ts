import { onDocumentWritten } from 'firebase-functions/firestore';

import { hasChangedFields } from '../common/snapshots';
import { recomputeStats, STATS_SOURCE_FIELDS } from './recomputeStats';

export const updateStatsOnTripWrite = onDocumentWritten(
  { document: 'trips/{tripId}', retry: true },
  async ({ data }) => {
    if (!data || !hasChangedFields(data, STATS_SOURCE_FIELDS)) return;
    const { before, after } = data;
    if (after.exists) await recomputeStats(after.get('ownerId'), after.updateTime);
    else await recomputeStats(before.get('ownerId'));
  },
);
