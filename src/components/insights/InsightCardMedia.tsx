import { toInsightPlace, type Insight } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SaveToPlanButton } from '@/components/plans/SaveToPlanButton';

import { InsightVideo } from './InsightVideo';
import { MediaBadges } from './MediaBadges';
import { MediaPager } from './MediaPager';

interface InsightCardMediaProps {
  insight: Insight;
  isVisible: boolean;
  onPress: () => void;
}

export function InsightCardMedia({
  insight,
  isVisible,
  onPress,
}: InsightCardMediaProps): ReactElement {
  const [index, setIndex] = useState(0);
  const media = insight.media.at(index);
  return (
    <View className={media ? 'aspect-[13/10] w-full' : 'h-40'}>
      <MediaPager
        insight={insight}
        index={index}
        onIndexChange={setIndex}
        label={`Open ${insight.placeName}`}
        onPress={onPress}
        video={isVisible && media?.type === 'video' && <InsightVideo mediaId={media.mediaId} />}
      />
      <MediaBadges
        media={insight.media}
        index={index}
        videoIcon="volume-mute"
        className="left-3 top-3"
      />
      <View className="absolute right-2.5 top-2.5">
        <SaveToPlanButton place={toInsightPlace(insight)} city={insight.city} variant="overlay" />
      </View>
    </View>
  );
}
