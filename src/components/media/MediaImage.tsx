import type { MediaVariant } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { useImageSource } from '@/hooks/media/useImageSource';

import { SourceImage, type ImageFrameProps } from './SourceImage';

interface MediaImageProps extends ImageFrameProps {
  mediaId: string | null;
  /** A video has only a `thumbnail`, its poster. */
  variant: MediaVariant;
}

export function MediaImage({ mediaId, variant, ...frameProps }: MediaImageProps): ReactElement {
  const source = useImageSource(mediaId, variant);
  return <SourceImage imageKey={mediaId} source={source} {...frameProps} />;
}
