import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Skeleton } from '@/components/ui';

import { Poster } from './Poster';
import {
  describePoster,
  POSTER_SIZES,
  type PosterContent,
  type PosterFormat,
} from './posterContent';

const SCREEN_PADDING = 16;
/** Leaves the first options visible under a story. */
const MAX_HEIGHT_FRACTION = 0.52;

function usePreviewSize(format: PosterFormat): { width: number; height: number } {
  const window = useWindowDimensions();
  const aspectRatio = POSTER_SIZES[format].width / POSTER_SIZES[format].height;
  const width = Math.floor(
    Math.min(window.width - 2 * SCREEN_PADDING, window.height * MAX_HEIGHT_FRACTION * aspectRatio),
  );
  return { width, height: width / aspectRatio };
}

export function PosterPreview({ content }: { content: PosterContent }): ReactElement {
  const { width } = usePreviewSize(content.format);
  return (
    <View
      accessible
      role="img"
      aria-label={describePoster(content)}
      className="self-center overflow-hidden rounded-2xl"
    >
      <Poster content={content} width={width} />
    </View>
  );
}

export function PosterSkeleton({ format }: { format: PosterFormat }): ReactElement {
  return (
    <View className="self-center" style={usePreviewSize(format)}>
      <Skeleton shape="card" className="flex-1" />
    </View>
  );
}
