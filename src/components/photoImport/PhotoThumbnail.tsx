import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';

interface PhotoThumbnailProps {
  uri: string;
  /** Sets the size and the corners. */
  className: string;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** A photo that is still on the device. The icon shows until it has loaded. */
export function PhotoThumbnail({ uri, className, children }: PhotoThumbnailProps): ReactElement {
  return (
    <View className={`items-center justify-center overflow-hidden bg-primary-tint ${className}`}>
      <Icon name="image-outline" tone="primary" />
      <Image source={{ uri }} recyclingKey={uri} alt="" style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
