// SCAFFOLD (trips)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function TripDetailScreen(): ReactElement {
  return <Text>TripDetail screen</Text>;
}
