import { createTripName, type CitySummary, type PastTripForm } from '@wayleaf/domain';
import { useState } from 'react';

import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useTripWrite, type TripWrite } from '@/hooks/trips/useTripWrite';
import { createDocumentId } from '@/services/common/documents';
import { createManualTrip } from '@/services/trips/trips';

export function createRouteName(cities: readonly CitySummary[]): string {
  return createTripName(cities.map((city) => ({ city, countryCode: city.countryCode })));
}

export function useAddPastTrip(): TripWrite<PastTripForm> & { tripId: string } {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  // One id for all attempts, so that a retry after a timeout cannot add the trip twice.
  const [tripId] = useState(() => createDocumentId(backend));
  const mutation = useTripWrite<PastTripForm>({
    write: (_, { title, manualRoute, isPublic }) =>
      createManualTrip(backend, {
        id: tripId,
        ownerId: uid,
        title: title || createRouteName(manualRoute.cities),
        visibility: isPublic ? 'public' : 'private',
        manualRoute,
      }),
    getSuccessText: () => 'Trip added',
    resources: ['trips'],
  });
  return { ...mutation, tripId };
}
