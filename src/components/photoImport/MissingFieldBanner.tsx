import { useNavigation } from '@react-navigation/native';
import {
  formatQuantity,
  groupBySuggestion,
  type ImportDraft,
  type MissingField,
} from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';

import { MISSING_FIELD_TITLES } from './importText';
import { PhotoThumbnail } from './PhotoThumbnail';

const DEFAULT_MESSAGES: Record<MissingField, string> = {
  location: 'Add a city to include them',
  date: 'Add a date to include them',
};

interface MissingFieldBannerProps {
  draft: ImportDraft;
  field: MissingField;
}

export function MissingFieldBanner({ draft, field }: MissingFieldBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const groups = groupBySuggestion(draft, field);
  if (groups.length === 0) return null;

  const photos = groups.flatMap((group) => group.photos);
  const title = `${MISSING_FIELD_TITLES[field]} · ${formatQuantity(photos.length, 'photo')}`;
  const suggestion = groups[0].suggestion;
  const message =
    groups.length === 1 ? suggestion?.reason : suggestion && 'We have suggestions for you';
  return (
    <Touchable
      aria-label={title}
      onPress={() => navigation.navigate('CompletePhotos', { field })}
      className="flex-row items-center gap-3 rounded-xl border border-warning-outline bg-warning-tint p-3"
    >
      <PhotoThumbnail uri={photos[0].uri} className="size-11 rounded-lg" />
      <View className="flex-1">
        <Text variant="label" tone="warning">
          {title}
        </Text>
        <Text variant="caption" tone="warning">
          {message ?? DEFAULT_MESSAGES[field]}
        </Text>
      </View>
      <Text variant="label" tone="primary">
        Review
      </Text>
    </Touchable>
  );
}
