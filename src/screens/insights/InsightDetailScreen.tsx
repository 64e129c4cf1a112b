// SCAFFOLD (insights)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function InsightDetailScreen(): ReactElement {
  return <Text>InsightDetail screen</Text>;
}
