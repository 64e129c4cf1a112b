// SCAFFOLD (social)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function FindTravelersScreen(): ReactElement {
  return <Text>FindTravelers screen</Text>;
}
