import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** The position of a stop in a route. */
export function NumberDisc({ value }: { value: number }): ReactElement {
  return (
    <View className="h-6 min-w-6 items-center justify-center rounded-full bg-primary px-1">
      <Text variant="badge" tone="onPrimary" isCompact>
        {value}
      </Text>
    </View>
  );
}
