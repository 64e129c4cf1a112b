// SCAFFOLD (stats)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function TripReplayScreen(): ReactElement {
  return <Text>TripReplay screen</Text>;
}
