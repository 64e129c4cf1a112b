import type { Photo } from '@wayleaf/domain';
import { useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { IconButton } from '@/components/ui';

import { PhotoPage } from './PhotoPage';

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
  onEndReached: () => void;
}

/** Full-screen pages of photos. The arrow buttons are the alternative to swiping. */
export function PhotoPager(props: PhotoPagerProps): ReactElement {
  const { photos, index, onIndexChange, onEndReached } = props;
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<Photo>>(null);
  const [initialIndex] = useState(index);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  const isZoomed = zoomedPhotoId === photos[index].id;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    onIndexChange(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)));
  }

  function showPhoto(nextIndex: number): void {
    listRef.current?.scrollToIndex({ index: nextIndex, animated: false });
    onIndexChange(nextIndex);
  }

  return (
    <View className="absolute inset-0">
      <FlatList
        ref={listRef}
        data={photos}
        keyExtractor={(photo) => photo.id}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, itemIndex) => ({
          length: width,
          offset: width * itemIndex,
          index: itemIndex,
        })}
        onScroll={handleScroll}
        onEndReached={onEndReached}
        onEndReachedThreshold={3}
        renderItem={({ item: photo }) => (
          <PhotoPage
            photo={photo}
            isZoomed={zoomedPhotoId === photo.id}
            onZoomChange={(isPhotoZoomed) => setZoomedPhotoId(isPhotoZoomed ? photo.id : null)}
          />
        )}
      />
      {!isZoomed && index > 0 && (
        <IconButton
          icon="chevron-back"
          label="Previous photo"
          className="absolute left-2 top-1/2 -mt-6 rounded-full bg-scrim"
          onPress={() => showPhoto(index - 1)}
        />
      )}
      {!isZoomed && index < photos.length - 1 && (
        <IconButton
          icon="chevron-forward"
          label="Next photo"
          className="absolute right-2 top-1/2 -mt-6 rounded-full bg-scrim"
          onPress={() => showPhoto(index + 1)}
        />
      )}
    </View>
  );
}
