import { EMPTY_TRAVEL_STATS, type StatsAudience, type TravelStats } from '@wayleaf/domain';
import { doc, type DocumentReference } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchDocument, watchDocument, type Subscribe } from '@/services/common/documents';

export interface StatsSource {
  userId: string;
  audience: StatsAudience;
}

function getStatsReference(backend: Backend, { userId, audience }: StatsSource): DocumentReference {
  return doc(backend.firestore, 'users', userId, 'stats', audience);
}

export async function fetchStats(backend: Backend, source: StatsSource): Promise<TravelStats> {
  const stats = await fetchDocument<TravelStats>(getStatsReference(backend, source));
  return stats ?? EMPTY_TRAVEL_STATS;
}

export function watchStats(backend: Backend, source: StatsSource): Subscribe<TravelStats> {
  const subscribe = watchDocument<TravelStats>(getStatsReference(backend, source));
  return (onData, onError) => subscribe((stats) => onData(stats ?? EMPTY_TRAVEL_STATS), onError);
}
