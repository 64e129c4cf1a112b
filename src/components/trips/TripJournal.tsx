import { useNavigation } from '@react-navigation/native';
import { isTripPublic, type Trip } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { EmptyState, HeroScreen } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { usePhotoSelection } from '@/hooks/trips/usePhotoSelection';
import { useTripPhotos } from '@/hooks/trips/useTripPhotos';

import { PhotoList } from './PhotoList';
import { ReportTripButton } from './ReportTripButton';
import { ShareTripButton } from './ShareTripButton';
import { TripMenuButton } from './TripMenuButton';
import { TripOverview } from './TripOverview';

/** A loaded trip. It is read-only for everyone but its owner. */
export function TripJournal({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const isOwner = useAccount().uid === trip.ownerId;
  const photos = useTripPhotos(trip);
  const selection = usePhotoSelection(photos.data);
  // A page that is not loaded yet may also contain such photos.
  const hasPendingUploads =
    photos.hasNextPage || !!photos.data?.some(({ status }) => status !== 'ready');
  const addAction = {
    label: 'Add photos',
    onPress: () => navigation.navigate('ImportPhotos', { tripId: trip.id }),
  };

  return (
    <HeroScreen
      title={trip.title}
      background="surface"
      actions={
        !selection.isActive && (
          <>
            {isTripPublic(trip) && <ShareTripButton trip={trip} />}
            {isOwner ? (
              <TripMenuButton trip={trip} onSelectPhotos={selection.startSelection} />
            ) : (
              <ReportTripButton tripId={trip.id} />
            )}
          </>
        )
      }
    >
      <PhotoList
        query={photos}
        trip={trip}
        selection={isOwner ? selection : undefined}
        hasBanner={false}
        header={
          <TripOverview trip={trip} isOwner={isOwner} hasPendingUploads={hasPendingUploads} />
        }
        empty={
          <EmptyState
            icon="images-outline"
            title="No photos yet"
            message={
              isOwner
                ? 'Add some and they are sorted into days.'
                : 'This trip is on the map without photos.'
            }
            action={isOwner ? addAction : undefined}
          />
        }
      />
    </HeroScreen>
  );
}
