import { formatVideoDuration, type InsightMedia } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MediaBadge, type IconName } from '@/components/ui';

interface MediaBadgesProps {
  media: InsightMedia[];
  index: number;
  videoIcon?: IconName;
  className: string;
}

/** The pager's position, and the duration of a video. */
export function MediaBadges({
  media,
  index,
  videoIcon = 'videocam',
  className,
}: MediaBadgesProps): ReactElement {
  const { type, durationSeconds } = media.at(index) ?? {};
  return (
    <View pointerEvents="none" className={`absolute flex-row gap-1.5 ${className}`}>
      {media.length > 1 && <MediaBadge label={`${index + 1}/${media.length}`} />}
      {type === 'video' && (
        <MediaBadge
          icon={videoIcon}
          label={durationSeconds ? formatVideoDuration(durationSeconds) : 'Video'}
        />
      )}
    </View>
  );
}
