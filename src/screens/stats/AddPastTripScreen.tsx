// SCAFFOLD (stats)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function AddPastTripScreen(): ReactElement {
  return <Text>AddPastTrip screen</Text>;
}
