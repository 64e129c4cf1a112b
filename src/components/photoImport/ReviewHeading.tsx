import {
  formatQuantity,
  listKeptPhotos,
  listPhotoCountryCodes,
  type ImportDraft,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useStats } from '@/hooks/stats/useStats';

import { formatReviewHeading } from './importText';

export function ReviewHeading({ draft }: { draft: ImportDraft }): ReactElement {
  const { uid } = useAccount();
  const { data: stats } = useStats(uid);
  const photos = listKeptPhotos(draft);
  const photoCount = photos.length + draft.incompletePhotos.length;
  const newCountryCount = listPhotoCountryCodes(photos).filter(
    (code) => stats && !stats.countries.some(({ countryCode }) => countryCode === code),
  ).length;

  return (
    <View className="gap-0.5">
      <Text variant="section" role="heading">
        {formatReviewHeading(draft)}
      </Text>
      {photoCount > 0 && (
        <Text variant="secondary" tone="muted">
          {formatQuantity(photoCount, 'photo')}
          {newCountryCount > 0 &&
            ` · ${formatQuantity(newCountryCount, 'new country', 'new countries')} for your map`}
        </Text>
      )}
    </View>
  );
}
