import type { ReactElement, Ref } from 'react';
import { PixelRatio, View } from 'react-native';

import { Poster } from './Poster';
import { POSTER_SIZES, type PosterContent } from './posterContent';

interface CaptureSurfaceProps {
  content: PosterContent;
  ref: Ref<View>;
}

/**
 * The poster at the shared image's size in physical pixels, to be covered by the screen's content.
 * On Android view-shot stretches a view's bitmap, so a capture of the preview would be blurred.
 */
export function CaptureSurface({ content, ref }: CaptureSurfaceProps): ReactElement {
  const width = POSTER_SIZES[content.format].width / PixelRatio.get();
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <Poster ref={ref} content={content} width={width} />
    </View>
  );
}
