import { createRouteName, type PastTripForm } from '@wayleaf/domain';

import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useDocumentId } from '@/hooks/common/useDocumentId';
import { useTripWrite, type TripWrite } from '@/hooks/trips/useTripWrite';
import { createManualTrip } from '@/services/trips/trips';

export function useAddPastTrip(): TripWrite<PastTripForm> & { tripId: string } {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  const tripId = useDocumentId();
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
