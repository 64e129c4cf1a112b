import { CATEGORIES, CATEGORY_LABELS, listUnique, type Category } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { CATEGORY_OUTLINE_ICONS, Chip, ChipRow, FieldError } from '@/components/ui';
import type { InsightForm } from '@/hooks/compose/useInsightForm';

interface CategoryOptionsProps {
  value: Category | null;
  onChange: (category: Category) => void;
}

/** The category that is selected on mount comes first, where it is visible without scrolling. */
function CategoryOptions({ value, onChange }: CategoryOptionsProps): ReactElement {
  const [categories] = useState(() => listUnique([value ?? CATEGORIES[0], ...CATEGORIES]));
  return (
    <ChipRow className="-mx-4">
      {categories.map((category) => (
        <Chip
          key={category}
          label={CATEGORY_LABELS[category]}
          icon={CATEGORY_OUTLINE_ICONS[category]}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}

export function CategoryField({ form: { control } }: { form: InsightForm }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'category' });
  const place = useWatch({ control, name: 'place' });
  return (
    <View role="radiogroup" aria-label="Category" className="-my-1 gap-0.5">
      {/* Choosing a place can select its category. */}
      <CategoryOptions key={place?.placeName} value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
