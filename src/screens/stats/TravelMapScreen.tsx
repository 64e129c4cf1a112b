// SCAFFOLD (stats)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function TravelMapScreen(): ReactElement {
  return <Text>TravelMap screen</Text>;
}
