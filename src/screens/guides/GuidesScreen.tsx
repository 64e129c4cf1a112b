// SCAFFOLD (guides)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function GuidesScreen(): ReactElement {
  return <Text>Guides screen</Text>;
}
