import type { Insight, MediaVariant } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { MediaImage } from '@/components/media/MediaImage';
import { Artwork } from '@/components/ui';

interface InsightCoverProps {
  insight: Insight;
  mediaIndex?: number;
  variant?: MediaVariant;
  className: string;
}

/** A photo, a video's poster, or the category's artwork when there is neither. */
export function InsightCover({
  insight,
  mediaIndex = 0,
  variant = 'thumbnail',
  className,
}: InsightCoverProps): ReactElement {
  const media = insight.media.at(mediaIndex);
  return (
    <MediaImage
      mediaId={media?.mediaId ?? null}
      variant={media?.type === 'photo' ? variant : 'thumbnail'}
      className={className}
      hasPlaceholder
      fallback={<Artwork seed={insight.id} category={insight.category} className="flex-1" />}
    />
  );
}
