import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text variant="caption" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
