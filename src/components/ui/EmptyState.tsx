import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { Accent } from '@/hooks/ui/useAccentColors';

import { Button, type LabeledAction } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  action?: LabeledAction;
  accent?: Accent;
  className?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  accent,
  className = '',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className={`grow items-center justify-center gap-2 p-6 ${className}`}>
      <IconDisc icon={icon} accent={accent} size="large" className="mb-1" />
      <Text role="heading" variant="cardTitle" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-80 text-center">
        {message}
      </Text>
      {action && <Button size="medium" className="mt-2 min-w-32 px-5" {...action} />}
      {children}
    </View>
  );
}
