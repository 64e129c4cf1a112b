import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { RatingInput, Text } from '@/components/ui';
import type { InsightForm } from '@/hooks/compose/useInsightForm';

export function RatingField({ form: { control } }: { form: InsightForm }): ReactElement {
  const { field } = useController({ control, name: 'rating' });
  return (
    <View className="-mt-2 flex-row flex-wrap items-center justify-between">
      <Text variant="label">
        Rating{' '}
        <Text variant="label" weight="regular" tone="muted">
          (optional)
        </Text>
      </Text>
      <RatingInput value={field.value} onChange={field.onChange} className="-mx-1.5" />
    </View>
  );
}
