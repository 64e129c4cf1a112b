import type { Photo } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Icon, Text } from '@/components/ui';

import type { Size } from './panLimits';
import { getPhotoLabel } from './photoText';
import { ZoomableView } from './ZoomableView';

interface PhotoPageProps {
  photo: Photo;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

function MissingImage(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-2">
      <Icon name="image-outline" size={40} tone="muted" />
      <Text tone="muted">{"This photo isn't available right now."}</Text>
    </View>
  );
}

export function PhotoPage({ photo, ...zoomProps }: PhotoPageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [imageSize, setImageSize] = useState<Size>();
  return (
    <ZoomableView width={width} height={height} contentSize={imageSize} {...zoomProps}>
      <MediaImage
        mediaId={photo.mediaId}
        variant="display"
        contentFit="contain"
        accessibilityLabel={getPhotoLabel(photo)}
        className="h-full w-full"
        fallback={<MissingImage />}
        onLoad={({ source }) => setImageSize(source)}
      />
    </ZoomableView>
  );
}
