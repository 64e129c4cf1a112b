import { createTripName, listUnique, toCalendarDate } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import type { JourneyPhoto } from '@/hooks/photoImport/useLibraryScan';

import { formatTripDetails } from './importText';
import { PhotoStrip } from './PhotoStrip';

interface JourneyCardProps {
  /** Oldest first. */
  photos: JourneyPhoto[];
  onPress: () => void;
}

export function JourneyCard({ photos, onPress }: JourneyCardProps): ReactElement {
  const title = createTripName(photos);
  const details = formatTripDetails(
    listUnique(photos.map(({ countryCode }) => countryCode)),
    {
      startDate: toCalendarDate(new Date(photos[0].takenAt)),
      endDate: toCalendarDate(new Date(photos[photos.length - 1].takenAt)),
    },
    photos.length,
  );
  return (
    <Card aria-label={`Review ${title}, ${details}`} onPress={onPress} className="mx-4 mb-3 gap-3">
      <View className="gap-0.5">
        <View className="flex-row items-center gap-3">
          <Text variant="cardTitle" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <Text variant="label" tone="primary">
            Review
          </Text>
        </View>
        <Text variant="secondary" tone="muted">
          {details}
        </Text>
      </View>
      <PhotoStrip uris={photos.map(({ asset }) => asset.previewUri)} />
    </Card>
  );
}
