import { formatCount } from '@wayleaf/domain';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoDetails } from '@/components/trips/PhotoDetails';
import { PhotoMenuButton } from '@/components/trips/PhotoMenuButton';
import { PhotoPager } from '@/components/trips/PhotoPager';
import { BackButton, EmptyState, QueryState, Skeleton, Text, ThemeScope } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { usePhotos } from '@/hooks/trips/usePhotos';
import type { ScreenProps } from '@/navigation/types';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { ownerId, tripId, photoId } = route.params;
  const { top, bottom } = useSafeAreaInsets();
  const isOwner = useAccount().uid === ownerId;
  const query = usePhotos({ ownerId, tripId });
  const photos = query.data ?? [];
  const openedIndex = photos.findIndex(({ id }) => id === photoId);
  const [pagedIndex, setPagedIndex] = useState<number | null>(null);
  // Fixes the position once it is known, so that deleting the photo shows its neighbour.
  if (pagedIndex === null && openedIndex >= 0) setPagedIndex(openedIndex);
  const index = Math.min(pagedIndex ?? 0, photos.length - 1);
  const photo = photos.at(index);

  return (
    <ThemeScope scheme="dark" className="flex-1 bg-media-backdrop">
      <StatusBar style="light" />
      <QueryState
        query={query}
        hasBanner={false}
        skeleton={<Skeleton shape="square" className="my-auto aspect-square" />}
        empty={
          <EmptyState
            icon="images-outline"
            title="No photos left"
            message="They were moved or deleted."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        }
      >
        {() => (
          <PhotoPager
            photos={photos}
            index={index}
            onIndexChange={setPagedIndex}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryState>
      <View
        className="absolute inset-x-0 top-0 flex-row items-center justify-between bg-scrim px-1.5 pb-1.5"
        style={{ paddingTop: top + 6 }}
      >
        <BackButton icon="close" />
        {photo && (
          <Text variant="label" aria-live="polite">
            {`${formatCount(index + 1)} of ${formatCount(photos.length)}${query.hasNextPage ? '+' : ''}`}
          </Text>
        )}
        <View className="w-11">{photo && isOwner && <PhotoMenuButton photo={photo} />}</View>
      </View>
      {photo && (
        <View
          className="absolute inset-x-0 bottom-0 bg-scrim"
          style={{ paddingBottom: bottom + 8 }}
        >
          <PhotoDetails photo={photo} isOwner={isOwner} />
        </View>
      )}
    </ThemeScope>
  );
}
