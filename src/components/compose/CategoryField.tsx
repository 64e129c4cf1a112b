import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { CategoryChips, FieldError } from '@/components/ui';
import type { InsightForm } from '@/hooks/compose/useInsightForm';

export function CategoryField({ form: { control } }: { form: InsightForm }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'category' });
  return (
    <View role="radiogroup" aria-label="Category" className="-my-1 gap-0.5">
      <CategoryChips value={field.value} onChange={field.onChange} className="-mx-4" />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
