import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { Trip } from '@wayleaf/domain';

import { useDependencies } from '@/hooks/common/useDependencies';

import { getTripQueryOptions } from './tripQueries';

/** Opens a trip from a list. The list's copy shows until the live one arrives, also offline. */
export function useOpenTrip(): (trip: Trip) => void {
  const { backend } = useDependencies();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (trip) => {
    const { queryKey } = getTripQueryOptions(backend, trip.id);
    const cachedTrip = queryClient.getQueryData<Trip | null>(queryKey);
    if (!cachedTrip || cachedTrip.updatedAt < trip.updatedAt) {
      queryClient.setQueryData(queryKey, trip);
    }
    navigation.navigate('TripDetail', { tripId: trip.id });
  };
}
