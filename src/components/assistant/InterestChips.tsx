import { CATEGORIES, CATEGORY_LABELS, type Category } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { CATEGORY_OUTLINE_ICONS, Chip, ChipRow, Field } from '@/components/ui';

interface InterestChipsProps {
  value: Category[];
  onChange: (interests: Category[]) => void;
}

export function InterestChips({ value, onChange }: InterestChipsProps): ReactElement {
  const toggleInterest = (toggled: Category): void =>
    onChange(CATEGORIES.filter((category) => value.includes(category) !== (category === toggled)));
  return (
    <Field
      label="Interests"
      error={value.length === 0 ? 'Choose at least one interest.' : undefined}
    >
      <ChipRow isWrapping>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={category === 'other' ? 'Landmarks' : CATEGORY_LABELS[category]}
            icon={CATEGORY_OUTLINE_ICONS[category]}
            isSelected={value.includes(category)}
            onPress={() => toggleInterest(category)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
