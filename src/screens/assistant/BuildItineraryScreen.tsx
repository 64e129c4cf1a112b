// SCAFFOLD (assistant)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function BuildItineraryScreen(): ReactElement {
  return <Text>BuildItinerary screen</Text>;
}
