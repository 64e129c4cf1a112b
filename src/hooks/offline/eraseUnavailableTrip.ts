import { partialMatchKey, type QueryCacheNotifyEvent } from '@tanstack/react-query';

import { createQueryKey } from '@/services/common/queryKeys';

import type { SyncContext } from './syncContext';

/** A deleted or refused trip loads as null, and then nothing asks for its photos again. */
export async function eraseUnavailableTrip(
  { mirror, queryClient }: SyncContext,
  event: QueryCacheNotifyEvent,
): Promise<void> {
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  const [resource, parameters] = event.query.queryKey;
  if (resource !== 'trip' || event.query.state.data !== null) return;

  const photosKey = createQueryKey('photos', { tripId: parameters.tripId });
  queryClient.removeQueries({ queryKey: photosKey });
  for (const queryKey of await mirror.listQueryKeys()) {
    if (partialMatchKey(queryKey, photosKey)) await mirror.removeEntry(queryKey);
  }
}
