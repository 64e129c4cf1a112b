// SCAFFOLD (moderation)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ReportsScreen(): ReactElement {
  return <Text>Reports screen</Text>;
}
