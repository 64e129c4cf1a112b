// SCAFFOLD (compose)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ComposeInsightScreen(): ReactElement {
  return <Text>ComposeInsight screen</Text>;
}
