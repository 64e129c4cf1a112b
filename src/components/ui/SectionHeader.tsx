import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';

import { Button, type LabeledAction } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: LabeledAction;
  className?: string;
}

export function SectionHeader({
  title,
  detail,
  action,
  className = '',
}: SectionHeaderProps): ReactElement {
  const directionClasses = useIsLargeText() ? 'items-start' : 'flex-row items-center gap-2';
  return (
    <View className={`${directionClasses} ${className}`}>
      <View className="shrink grow flex-row flex-wrap items-baseline gap-x-2">
        <Text role="heading" variant="section" className="shrink">
          {title}
        </Text>
        {!!detail && (
          <Text variant="secondary" tone="muted" className="shrink">
            {detail}
          </Text>
        )}
      </View>
      {action && <Button variant="text" size="medium" {...action} />}
    </View>
  );
}
