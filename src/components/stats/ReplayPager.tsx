import {
  getCountryFlag,
  getCountryName,
  getPhotoDate,
  type ReplayFrame,
  type Trip,
} from '@wayleaf/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MediaImage } from '@/components/media/MediaImage';
import { getPhotoPlaceName } from '@/components/trips/photoText';
import { formatTripDay } from '@/components/trips/tripText';
import { Artwork, MediaScrim, Text } from '@/components/ui';
import type { Playback } from '@/hooks/stats/usePlayback';

const HEIGHT_FRACTION = 0.32;

function FrameCard({ trip, frame }: { trip: Trip; frame: ReplayFrame }): ReactElement {
  const { photo, stopIndex } = frame;
  const city = trip.cities[stopIndex];
  const countryCode = photo?.countryCode ?? city.countryCode;
  const date = photo && getPhotoDate(photo);
  const detail = date ? formatTripDay(date, trip) : getCountryName(countryCode);
  return (
    <View accessible className="mx-4 flex-1 justify-end overflow-hidden rounded-2xl bg-fill">
      <MediaImage
        mediaId={photo?.mediaId ?? null}
        variant="display"
        className="absolute inset-0"
        hasPlaceholder
        fallback={<Artwork seed={city.id} countryCode={countryCode} className="h-full w-full" />}
      />

      <View className="px-4 pb-3.5">
        <MediaScrim />
        <Text variant="title" tone="onMedia" numberOfLines={1}>
          {(photo && getPhotoPlaceName(photo)) ?? city.name}
        </Text>
        <Text variant="caption" tone="onMedia" numberOfLines={1}>
          {`${getCountryFlag(countryCode)} ${detail}`}
        </Text>
        {!!photo?.caption && (
          <Text variant="secondary" tone="onMedia" numberOfLines={2}>
            {photo.caption}
          </Text>
        )}
      </View>
    </View>
  );
}

interface ReplayPagerProps {
  trip: Trip;
  frames: ReplayFrame[];
  playback: Playback;
}

export function ReplayPager({ trip, frames, playback }: ReplayPagerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<ReplayFrame>>(null);
  // iOS also reports the end of a programmatic scroll, which must not pause the playback.
  const isUserScrolling = useRef(false);
  const { index } = playback;

  useEffect(() => {
    isUserScrolling.current = false;
    listRef.current?.scrollToOffset({ offset: index * width, animated: !isMotionReduced });
  }, [index, isMotionReduced, width]);

  return (
    <FlatList
      ref={listRef}
      data={frames}
      keyExtractor={({ id }) => id}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      initialNumToRender={2}
      windowSize={3}
      className="shrink-0 grow-0"
      getItemLayout={(_, frameIndex) => ({
        length: width,
        offset: width * frameIndex,
        index: frameIndex,
      })}
      onScrollBeginDrag={() => {
        isUserScrolling.current = true;
        playback.pause();
      }}
      onMomentumScrollEnd={({ nativeEvent }) => {
        if (!isUserScrolling.current) return;
        playback.seek(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)));
      }}
      renderItem={({ item: frame }) => (
        <View style={{ width, height: height * HEIGHT_FRACTION }}>
          <FrameCard trip={trip} frame={frame} />
        </View>
      )}
    />
  );
}
