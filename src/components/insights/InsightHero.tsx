import type { Insight } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { HeroHeader, IconButton } from '@/components/ui';

import { FullScreenMedia } from './FullScreenMedia';
import { InsightCover } from './InsightCover';
import { InsightVideo } from './InsightVideo';
import { MediaBadges } from './MediaBadges';
import { MediaPager } from './MediaPager';

const MEDIA_MAX_HEIGHT = 340;
const MEDIA_WINDOW_SHARE = 0.42;
const ARTWORK_HEIGHT = 200;

export function InsightHero({ insight }: { insight: Insight }): ReactElement {
  const [index, setIndex] = useState(0);
  const [isMuted, setIsMuted] = useState(true);
  const [isPaused, setIsPaused] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const mediaHeight = Math.min(MEDIA_MAX_HEIGHT, useWindowDimensions().height * MEDIA_WINDOW_SHARE);
  const media = insight.media.at(index);
  if (!media) {
    const artwork = <InsightCover insight={insight} className="flex-1" />;
    return <HeroHeader height={ARTWORK_HEIGHT} cover={artwork} />;
  }

  const isVideo = media.type === 'video';
  const pager = (
    <MediaPager
      insight={insight}
      index={index}
      onIndexChange={setIndex}
      label="View full screen"
      onPress={() => setIsFullScreen(true)}
      video={
        isVideo &&
        !isFullScreen && (
          <InsightVideo mediaId={media.mediaId} isMuted={isMuted} isPaused={isPaused} />
        )
      }
    />
  );
  return (
    <View>
      <HeroHeader height={mediaHeight} cover={pager} />
      <MediaBadges media={insight.media} index={index} className="bottom-3.5 right-4" />
      {isVideo && (
        <View className="absolute bottom-2 left-3.5 flex-row gap-1">
          <IconButton
            variant="overlay"
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Play video' : 'Pause video'}
            onPress={() => setIsPaused(!isPaused)}
          />
          <IconButton
            variant="overlay"
            icon={isMuted ? 'volume-mute' : 'volume-high'}
            label={isMuted ? 'Turn sound on' : 'Turn sound off'}
            onPress={() => setIsMuted(!isMuted)}
          />
        </View>
      )}
      {isFullScreen && (
        <FullScreenMedia
          media={media}
          label={insight.placeName}
          onClose={() => setIsFullScreen(false)}
        />
      )}
    </View>
  );
}
