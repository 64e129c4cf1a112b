import { formatPlanDay, listPlanDays } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, Text } from '@/components/ui';

interface DayPickerProps {
  dayCount: number;
  value: number | null;
  onChange: (day: number | null) => void;
  /** Null omits the option. */
  noDayLabel?: string | null;
}

export function DayPicker({
  dayCount,
  value,
  onChange,
  noDayLabel = formatPlanDay(null),
}: DayPickerProps): ReactElement {
  return (
    <View className="gap-1">
      <Text variant="label">Day</Text>
      <ChipRow isWrapping>
        {noDayLabel !== null && (
          <Chip label={noDayLabel} isSelected={value === null} onPress={() => onChange(null)} />
        )}
        {listPlanDays({ days: dayCount }).map((day) => (
          <Chip
            key={day}
            label={formatPlanDay(day)}
            isSelected={day === value}
            onPress={() => onChange(day)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
