import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

export function GuideParagraph({ title, text }: { title?: string; text: string }): ReactElement {
  return (
    <View className="gap-0.5">
      {!!title && <Text variant="label">{title}</Text>}
      <Text tone="body">{text}</Text>
    </View>
  );
}
