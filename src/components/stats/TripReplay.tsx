import { buildReplayFrames, type Photo, type Trip } from '@wayleaf/domain';
import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, ProgressBar, QueryState, Skeleton, Text } from '@/components/ui';
import { usePlayback, type Playback } from '@/hooks/stats/usePlayback';
import { useTripPhotos } from '@/hooks/trips/useTripPhotos';

import { ReplayMap } from './ReplayMap';
import { ReplayPager } from './ReplayPager';

/** The next page of photos loads this many frames before it is needed. */
const PREFETCH_FRAME_COUNT = 10;

export function ReplaySkeleton(): ReactElement {
  return (
    <>
      <Skeleton shape="square" className="flex-1" />
      <Skeleton shape="card" className="m-4 mb-24 h-56" />
    </>
  );
}

function PlayButton({ playback }: { playback: Playback }): ReactElement {
  const { isPlaying, hasEnded, play, pause } = playback;
  if (isPlaying) return <IconButton variant="primary" icon="pause" label="Pause" onPress={pause} />;
  if (hasEnded) {
    return <IconButton variant="primary" icon="refresh" label="Play again" onPress={play} />;
  }
  return <IconButton variant="primary" icon="play" label="Play" onPress={play} />;
}

interface PlayerProps {
  trip: Trip;
  photos: Photo[];
  hasMorePhotos: boolean;
  /** Undefined while no further page should be requested. */
  onEndApproached?: () => void;
}

function Player({ trip, photos, hasMorePhotos, onEndApproached }: PlayerProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const frames = useMemo(
    () => buildReplayFrames(trip.cities, photos, { hasMorePhotos }),
    [trip.cities, photos, hasMorePhotos],
  );
  const playback = usePlayback(frames.length, hasMorePhotos);
  const { index, seek } = playback;
  const { stopIndex } = frames[index];
  const pendingPhotoCount = hasMorePhotos ? Math.max(0, trip.photoCount - photos.length) : 0;

  const isNearEnd = frames.length - index <= PREFETCH_FRAME_COUNT;
  useEffect(() => {
    if (isNearEnd) onEndApproached?.();
  }, [isNearEnd, onEndApproached]);

  function seekStop(targetStopIndex: number): void {
    const frameIndex = frames.findIndex((frame) => frame.stopIndex === targetStopIndex);
    // A stop whose photos have not loaded yet is beyond the last frame.
    seek(frameIndex >= 0 ? frameIndex : frames.length - 1);
  }

  return (
    <>
      <View className="mb-4 flex-1">
        <ReplayMap trip={trip} stopIndex={stopIndex} onStopPress={seekStop} />
      </View>
      <ReplayPager trip={trip} frames={frames} playback={playback} />
      <View className="gap-2.5 px-4 pt-4" style={{ paddingBottom: bottom + 12 }}>
        <ProgressBar
          label="Replay progress"
          progress={(index + 1) / (frames.length + pendingPhotoCount)}
        />
        <View className="flex-row items-center gap-2">
          <Text variant="label" tone="body" className="flex-1">
            {`Stop ${stopIndex + 1} of ${trip.cities.length}`}
          </Text>
          <IconButton
            icon="play-skip-back"
            label="Previous"
            isDisabled={index === 0}
            onPress={() => seek(index - 1)}
          />
          <PlayButton playback={playback} />
          <IconButton
            icon="play-skip-forward"
            label="Next"
            isDisabled={index === frames.length - 1}
            onPress={() => seek(index + 1)}
          />
        </View>
      </View>
    </>
  );
}

/** `trip` must have at least one city. */
export function TripReplay({ trip }: { trip: Trip }): ReactElement {
  const query = useTripPhotos(trip);
  // A trip without photos plays at once, also offline.
  const photosQuery = trip.photoCount > 0 ? query : { ...query, data: [], error: null };
  return (
    <QueryState query={photosQuery} isEmpty={() => false} skeleton={<ReplaySkeleton />}>
      {(photos) => (
        <Player
          trip={trip}
          photos={photos}
          hasMorePhotos={trip.photoCount > 0 && query.hasNextPage}
          onEndApproached={query.error ? undefined : query.loadNextPage}
        />
      )}
    </QueryState>
  );
}
