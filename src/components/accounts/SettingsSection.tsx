import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard, Text } from '@/components/ui';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="mb-2 gap-2">
      <Text role="heading" variant="label" tone="muted" className="px-1">
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </View>
  );
}
