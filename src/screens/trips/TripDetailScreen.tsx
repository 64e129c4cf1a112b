import type { ReactElement } from 'react';

import { BlockedUserNotice } from '@/components/trips/BlockedUserNotice';
import { TripJournal } from '@/components/trips/TripJournal';
import { TripSkeleton, TripUnavailable } from '@/components/trips/TripStates';
import { HeroScreen, QueryState } from '@/components/ui';
import { useBlockedUserIds } from '@/hooks/social/useBlockedUserIds';
import { useTrip } from '@/hooks/trips/useTrip';
import type { ScreenProps } from '@/navigation/types';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>): ReactElement {
  const query = useTrip(route.params.tripId);
  const blockedUserIds = useBlockedUserIds();
  const trip = query.data;

  if (trip && !blockedUserIds.has(trip.ownerId)) return <TripJournal key={trip.id} trip={trip} />;
  return (
    <HeroScreen title="Trip" background="surface">
      <QueryState
        query={query}
        hasBanner={false}
        skeleton={<TripSkeleton />}
        empty={<TripUnavailable />}
      >
        {() => <BlockedUserNotice />}
      </QueryState>
    </HeroScreen>
  );
}
