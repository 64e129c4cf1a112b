// SCAFFOLD (stats)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ShareStatsScreen(): ReactElement {
  return <Text>ShareStats screen</Text>;
}
