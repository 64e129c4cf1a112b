import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsInForeground } from '@/hooks/common/useIsInForeground';
import { useMediaUrl } from '@/hooks/media/useMediaUrl';

interface PlaybackProps {
  isMuted?: boolean;
  isPaused?: boolean;
}

function VideoSurface({
  uri,
  isMuted = true,
  isPaused = false,
}: PlaybackProps & { uri: string }): ReactElement {
  const player = useVideoPlayer({ uri, useCaching: true }, (createdPlayer) => {
    createdPlayer.loop = true;
    createdPlayer.muted = true;
    // Leaves the user's music playing while the video is muted.
    createdPlayer.audioMixingMode = 'auto';
  });
  useEffect(() => {
    // eslint-disable-next-line react-hooks/immutability -- expo-video is controlled by assignment.
    player.muted = isMuted;
    if (isPaused) player.pause();
    else player.play();
  }, [player, isMuted, isPaused]);

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <VideoView
        player={player}
        style={{ width: '100%', height: '100%' }}
        contentFit="cover"
        nativeControls={false}
        playsInline
        // Android's default surface overflows its bounds with `cover` and hides the poster.
        surfaceType="textureView"
        useExoShutter={false}
      />
    </View>
  );
}

/** Plays over its parent's poster. It holds a player only while the screen and app have focus. */
export function InsightVideo({
  mediaId,
  ...playback
}: PlaybackProps & { mediaId: string }): ReactElement | null {
  const uri = useMediaUrl(mediaId);
  const isInForeground = useIsInForeground();
  return uri && isInForeground ? <VideoSurface uri={uri} {...playback} /> : null;
}
