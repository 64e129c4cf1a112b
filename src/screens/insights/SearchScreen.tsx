// SCAFFOLD (insights)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function SearchScreen(): ReactElement {
  return <Text>Search screen</Text>;
}
