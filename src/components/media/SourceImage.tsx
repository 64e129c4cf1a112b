import { Image, type ImageContentFit, type ImageLoadEventData } from 'expo-image';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Artwork } from '@/components/ui';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { MediaImageSource } from '@/services/media/imageSource';

const TRANSITION_MS = 150;
/** Long enough that the fallback doesn't flash before an image that resolves normally. */
const FALLBACK_DELAY_MS = 1000;

export interface ImageFrameProps {
  className?: string;
  style?: StyleProp<ViewStyle>;
  contentFit?: ImageContentFit;
  /** Omit for a decorative image. */
  accessibilityLabel?: string;
  /** Replaces the default artwork, which shows when there is no image or it cannot be loaded. */
  fallback?: ReactNode;
  /** Also shows the fallback, beneath the image, when the source is slow to resolve. */
  hasPlaceholder?: boolean;
  onLoad?: (event: ImageLoadEventData) => void;
}

interface SourceImageProps extends ImageFrameProps {
  /** Identifies the picture, whose `source` may change while it is displayed. */
  imageKey: string | null;
  /** Undefined while it is being resolved; null when there is none. */
  source: MediaImageSource | null | undefined;
}

/** True once `isPending` has lasted `FALLBACK_DELAY_MS`, and from then on for the same `imageKey`. */
function useIsDelayed(imageKey: string | null, isPending: boolean): boolean {
  const [delayedKey, setDelayedKey] = useState<string | null>();
  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setDelayedKey(imageKey), FALLBACK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [imageKey, isPending]);
  return delayedKey === imageKey;
}

export function SourceImage({
  imageKey,
  source,
  className = '',
  style,
  contentFit = 'cover',
  accessibilityLabel,
  fallback,
  hasPlaceholder = false,
  onLoad,
}: SourceImageProps): ReactElement {
  const [failedRequest, setFailedRequest] = useState<string | null>(null);
  // An image that failed to load is requested again when the connection changes.
  const request = `${useIsOnline()} ${source?.uri}`;
  const isUnavailable = source === null || failedRequest === request;
  const isDelayed = useIsDelayed(imageKey, hasPlaceholder && source === undefined);

  return (
    <View
      className={`overflow-hidden ${contentFit === 'cover' ? 'bg-fill' : ''} ${className}`}
      style={style}
      {...(accessibilityLabel
        ? { accessible: true, role: 'img', 'aria-label': accessibilityLabel }
        : { 'aria-hidden': true })}
    >
      {(isUnavailable || isDelayed) && (
        <View style={StyleSheet.absoluteFill}>
          {fallback ?? <Artwork seed={imageKey ?? ''} className="flex-1" />}
        </View>
      )}
      {source && !isUnavailable && (
        <Image
          testID="media-image"
          source={{ uri: source.uri, cacheKey: source.cacheKey }}
          recyclingKey={imageKey}
          cachePolicy={source.cacheKey ? 'memory-disk' : 'memory'}
          contentFit={contentFit}
          transition={TRANSITION_MS}
          style={StyleSheet.absoluteFill}
          accessibilityLabel=""
          onLoad={onLoad}
          onError={() => setFailedRequest(request)}
        />
      )}
    </View>
  );
}
