// SCAFFOLD (stats)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function StatsDetailScreen(): ReactElement {
  return <Text>StatsDetail screen</Text>;
}
