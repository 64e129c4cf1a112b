import { useNavigation } from '@react-navigation/native';
import { type Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoCell } from '@/components/trips/PhotoCell';
import { PhotoGridRow, PhotoGridSkeleton } from '@/components/trips/PhotoGridRow';
import { PHOTO_COLUMN_COUNT, splitIntoRows } from '@/components/trips/photoRows';
import { TripCard } from '@/components/trips/TripCard';
import { formatTripFacts, prefixFlags } from '@/components/trips/tripText';
import { ListRow, PagedList, QueryState, Skeleton } from '@/components/ui';
import { useAlbumPreview } from '@/hooks/stats/useAlbumPreview';
import { useTripsInYear } from '@/hooks/stats/useTripsInYear';
import { useOpenTrip } from '@/hooks/trips/useOpenTrip';

import { NoTravels } from './NoTravels';
import type { StatsListProps } from './PlaceLists';

const PREVIEW_PHOTO_COUNT = 2 * PHOTO_COLUMN_COUNT;

export function TripList({ userId, year, header }: StatsListProps): ReactElement {
  return (
    <PagedList
      query={useTripsInYear(userId, year)}
      renderItem={({ item: trip }) => <TripCard trip={trip} />}
      header={header}
      hasBanner={false}
      gap={12}
      isPadded
      skeleton={<Skeleton shape="card" className="m-4 h-[170px]" />}
      empty={<NoTravels userId={userId} year={year} subject="trips" icon="airplane-outline" />}
    />
  );
}

function TripAlbum({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const openTrip = useOpenTrip();
  const query = useAlbumPreview(trip, PREVIEW_PHOTO_COUNT);
  const openPhoto = (photoId: string): void =>
    navigation.navigate('PhotoViewer', { ownerId: trip.ownerId, tripId: trip.id, photoId });
  return (
    <View>
      <ListRow
        title={trip.title}
        subtitle={prefixFlags(trip, formatTripFacts(trip))}
        onPress={() => openTrip(trip)}
      />
      <QueryState
        query={query}
        hasBanner={false}
        skeleton={<Skeleton shape="square" className="aspect-[1.5]" />}
        empty={null}
      >
        {(photos) =>
          splitIntoRows(photos).map((row) => (
            <PhotoGridRow
              key={row[0].id}
              photos={row}
              renderPhoto={(photo, variant) => (
                <PhotoCell variant={variant} photo={photo} onPress={() => openPhoto(photo.id)} />
              )}
            />
          ))
        }
      </QueryState>
    </View>
  );
}

/** Photos are listed by trip, because the rules grant other users access one trip at a time. */
export function AlbumList({ userId, year, header }: StatsListProps): ReactElement {
  const query = useTripsInYear(userId, year);
  return (
    <PagedList
      query={query}
      items={query.data?.filter((trip) => trip.photoCount > 0)}
      renderItem={({ item: trip }) => <TripAlbum trip={trip} />}
      header={header}
      hasBanner={false}
      gap={8}
      skeleton={<PhotoGridSkeleton />}
      empty={<NoTravels userId={userId} year={year} subject="photos" icon="images-outline" />}
    />
  );
}
