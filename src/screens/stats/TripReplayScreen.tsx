import type { Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { ReplaySkeleton, TripReplay } from '@/components/stats/TripReplay';
import { BlockedUserNotice } from '@/components/trips/BlockedUserNotice';
import { TripUnavailable } from '@/components/trips/TripStates';
import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useBlockedUserIds } from '@/hooks/social/useBlockedUserIds';
import { useTrip } from '@/hooks/trips/useTrip';
import type { ScreenProps } from '@/navigation/types';

function ReplayContent({ trip }: { trip: Trip }): ReactElement {
  if (useBlockedUserIds().has(trip.ownerId)) return <BlockedUserNotice />;
  if (trip.cities.length > 0) return <TripReplay trip={trip} />;
  return (
    <EmptyState
      icon="map-outline"
      title="No route to replay"
      message="A replay needs at least one photo with a city."
    />
  );
}

export function TripReplayScreen({ route }: ScreenProps<'TripReplay'>): ReactElement {
  const query = useTrip(route.params.tripId);
  return (
    <Screen background="surface">
      <ScreenHeader title={query.data?.title ?? 'Replay'} leading="close" />
      <QueryState
        query={query}
        hasBanner={false}
        skeleton={<ReplaySkeleton />}
        empty={<TripUnavailable />}
      >
        {(trip) => <ReplayContent trip={trip} />}
      </QueryState>
    </Screen>
  );
}
