import { EMPTY_TRAVEL_STATS, type StatsAudience, type TravelStats } from '@wayleaf/domain';
import { doc, documentId, query, where, type DocumentReference } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import {
  fetchDocument,
  watchDocument,
  watchDocuments,
  type Subscribe,
} from '@/services/common/documents';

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

/**
 * The first trip creates the document while its owner watches it. A listener on a missing document
 * can lose that creation on the Firestore emulator (see docs/testing.md); a query listener cannot.
 */
function watchByQuery(reference: DocumentReference): Subscribe<TravelStats | null> {
  const subscribe = watchDocuments<TravelStats>(
    query(reference.parent, where(documentId(), '==', reference.id)),
  );
  return (onData, onError) => subscribe(([stats]) => onData(stats ?? null), onError);
}

export function watchStats(backend: Backend, source: StatsSource): Subscribe<TravelStats> {
  const reference = getStatsReference(backend, source);
  const subscribe =
    source.audience === 'private' ? watchByQuery(reference) : watchDocument<TravelStats>(reference);
  return (onData, onError) => subscribe((stats) => onData(stats ?? EMPTY_TRAVEL_STATS), onError);
}
