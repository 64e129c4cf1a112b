// SCAFFOLD (trips)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function UnassignedPhotosScreen(): ReactElement {
  return <Text>UnassignedPhotos screen</Text>;
}
