import { hasChangedFields, type DocumentChange } from '../common/snapshots';
import { recomputeStats, STATS_SOURCE_FIELDS } from './recomputeStats';

export async function updateStatsOnChange(tripChange: DocumentChange): Promise<void> {
  if (!hasChangedFields(tripChange, STATS_SOURCE_FIELDS)) return;
  const { before, after } = tripChange;
  if (after.exists) await recomputeStats(after.get('ownerId'), after.updateTime);
  else await recomputeStats(before.get('ownerId'));
}
