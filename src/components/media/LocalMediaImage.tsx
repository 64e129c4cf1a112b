import type { MediaFile } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { useLocalImageSource } from '@/hooks/media/useImageSource';

import { SourceImage, type ImageFrameProps } from './SourceImage';

/** Shows a picked or kept photo, or a video's poster. */
export function LocalMediaImage({
  file,
  ...frameProps
}: ImageFrameProps & { file: MediaFile }): ReactElement {
  const source = useLocalImageSource(file);
  return <SourceImage imageKey={file.uri} source={source} {...frameProps} />;
}
