// SCAFFOLD (insights)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function DiscoverScreen(): ReactElement {
  return <Text>Discover screen</Text>;
}
