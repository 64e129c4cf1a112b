import { formatCount } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import { PhotoThumbnail } from './PhotoThumbnail';

const SLOTS = [0, 1, 2, 3];

/** Four photos from across `uris`. With more, the last shows how many are not visible. */
export function PhotoStrip({ uris }: { uris: readonly string[] }): ReactElement {
  const step = Math.max(1, Math.floor(uris.length / SLOTS.length));
  const hasMore = uris.length > SLOTS.length;
  return (
    <View className="flex-row gap-1">
      {SLOTS.map((slot) =>
        slot < uris.length ? (
          <PhotoThumbnail
            key={slot}
            uri={uris[slot * step]}
            className="aspect-square flex-1 rounded-lg"
          >
            {hasMore && slot === SLOTS.length - 1 && (
              <View className="absolute inset-0 items-center justify-center bg-scrim">
                <Text variant="headline" tone="onMedia" weight="bold" numberOfLines={1}>
                  +{formatCount(uris.length - slot)}
                </Text>
              </View>
            )}
          </PhotoThumbnail>
        ) : (
          <View key={slot} className="flex-1" />
        ),
      )}
    </View>
  );
}
