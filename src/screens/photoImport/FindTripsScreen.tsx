// SCAFFOLD (photoImport)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function FindTripsScreen(): ReactElement {
  return <Text>FindTrips screen</Text>;
}
