import {
  formatDateRange,
  getPhotoDate,
  isTripPublic,
  TRIP_TITLE_MAX_LENGTH,
  type Photo,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, EmptyState, ListRow, PagedList } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import type { MoveTarget } from '@/hooks/trips/usePhotoMutations';
import { useTrips } from '@/hooks/trips/useTrips';

import { getPhotoPlaceName } from './photoText';
import { TripCover } from './TripCover';
import { getVisibilityBadge } from './TripVisibilityBadge';

interface MoveTargetListProps {
  photos: Photo[];
  newTripId: string;
  onSelect: (target: MoveTarget) => void;
}

/** The signed-in user's other trips, after a row that starts a new one from `photos`. */
export function MoveTargetList({ photos, newTripId, onSelect }: MoveTargetListProps): ReactElement {
  const { uid } = useAccount();
  const trips = useTrips(uid);
  const placeName = photos.map(getPhotoPlaceName).find(Boolean);
  const title = placeName?.slice(0, TRIP_TITLE_MAX_LENGTH) ?? 'New trip';
  const newTrip = { id: newTripId, ownerId: uid, title, visibility: 'private' } as const;

  return (
    <PagedList
      query={trips}
      items={trips.data?.filter((trip) => trip.id !== photos.at(0)?.tripId)}
      header={
        photos.some(getPhotoDate) && (
          <ListRow
            aria-label="New trip"
            title="New trip"
            subtitle="Private, made from these photos"
            icon="add"
            accent="primary"
            onPress={() => onSelect({ isNew: true, trip: newTrip })}
          />
        )
      }
      empty={
        <EmptyState
          icon="albums-outline"
          title="No other trips"
          message="Trips that you add will be listed here."
        />
      }
      renderItem={({ item: trip }) => (
        <ListRow
          aria-label={`Move to ${trip.title}`}
          title={trip.title}
          subtitle={formatDateRange(trip.startDate, trip.endDate)}
          leading={
            <View className="h-10 w-10 overflow-hidden rounded-xl">
              <TripCover trip={trip} variant="thumbnail" />
            </View>
          }
          trailing={
            <Badge
              {...getVisibilityBadge(trip)}
              accent={isTripPublic(trip) ? 'primary' : 'neutral'}
            />
          }
          onPress={() => onSelect({ isNew: false, trip })}
        />
      )}
    />
  );
}
