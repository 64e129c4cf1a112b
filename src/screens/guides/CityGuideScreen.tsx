// SCAFFOLD (guides)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function CityGuideScreen(): ReactElement {
  return <Text>CityGuide screen</Text>;
}
