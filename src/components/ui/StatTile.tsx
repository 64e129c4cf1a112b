import { formatCount } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { Card } from './Card';
import { Text } from './Text';

interface StatTileProps {
  value: number | string;
  label: string;
  onPress?: () => void;
}

export function StatTile({ value, label, onPress }: StatTileProps): ReactElement {
  const valueText = typeof value === 'number' ? formatCount(value) : value;
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${valueText} ${label}`}
      variant="filled"
      isPadded={false}
      className="min-h-[60px] flex-1 items-center justify-center px-0.5 py-2"
      onPress={onPress}
    >
      <Text
        variant={valueText.length > 5 ? 'headline' : 'section'}
        weight="bold"
        numberOfLines={1}
        isCompact
        adjustsFontSizeToFit
      >
        {valueText}
      </Text>
      <Text
        variant="badge"
        weight="regular"
        tone="muted"
        numberOfLines={1}
        isCompact
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Card>
  );
}
