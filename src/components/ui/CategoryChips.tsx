import { CATEGORIES, CATEGORY_LABELS, type Category } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { CATEGORY_OUTLINE_ICONS } from './categoryIcons';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

interface CategoryChipsProps {
  value: Category | null;
  onChange: (category: Category | null) => void;
  /** Adds an "All" chip, which selects null. */
  hasAllOption?: boolean;
  isWrapping?: boolean;
  className?: string;
}

export function CategoryChips({
  value,
  onChange,
  hasAllOption = false,
  ...rowProps
}: CategoryChipsProps): ReactElement {
  return (
    <ChipRow {...rowProps}>
      {hasAllOption && (
        <Chip label="All" isSelected={value === null} onPress={() => onChange(null)} />
      )}
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={CATEGORY_LABELS[category]}
          icon={CATEGORY_OUTLINE_ICONS[category]}
          isSelected={value === category}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
