// SCAFFOLD (discoverMap)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function DiscoverMapScreen(): ReactElement {
  return <Text>DiscoverMap screen</Text>;
}
