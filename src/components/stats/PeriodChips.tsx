import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components/ui';

interface PeriodChipsProps {
  years: string[];
  /** Null selects all time. */
  year: string | null;
  onChange: (year: string | null) => void;
  className?: string;
}

export function PeriodChips({
  years,
  year,
  onChange,
  className,
}: PeriodChipsProps): ReactElement | null {
  if (years.length === 0 && year === null) return null;
  return (
    <ChipRow className={className}>
      {[null, ...years].map((option) => (
        <Chip
          key={option ?? 'allTime'}
          label={option ?? 'All time'}
          isSelected={option === year}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
