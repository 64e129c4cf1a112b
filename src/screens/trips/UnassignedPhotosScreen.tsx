import type { ReactElement } from 'react';

import { PhotoList } from '@/components/trips/PhotoList';
import { Banner, Button, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { usePhotos } from '@/hooks/trips/usePhotos';
import { usePhotoSelection } from '@/hooks/trips/usePhotoSelection';
import type { ScreenProps } from '@/navigation/types';

export function UnassignedPhotosScreen({
  navigation,
}: ScreenProps<'UnassignedPhotos'>): ReactElement {
  const photos = usePhotos({ ownerId: useAccount().uid, tripId: null });
  const selection = usePhotoSelection(photos.data);
  const hasPhotos = !!photos.data?.length;

  return (
    <Screen background="surface">
      <ScreenHeader
        title="Unassigned photos"
        actions={
          hasPhotos &&
          !selection.isActive && (
            <Button
              variant="text"
              size="medium"
              label="Select"
              className="mr-1.5"
              onPress={selection.startSelection}
            />
          )
        }
      />
      <PhotoList
        query={photos}
        selection={selection}
        header={
          hasPhotos && (
            <Banner
              accent="neutral"
              icon="lock-closed-outline"
              message="Only you see these photos. Move them into a trip to count them in your stats."
              className="mx-4"
            />
          )
        }
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="Every photo has a trip"
            message="When you delete a trip, its photos are kept here."
            action={{ label: 'Back to profile', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
