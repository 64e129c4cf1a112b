// SCAFFOLD (assistant)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function AssistantScreen(): ReactElement {
  return <Text>Assistant screen</Text>;
}
