// SCAFFOLD (photoImport)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ImportPhotosScreen(): ReactElement {
  return <Text>ImportPhotos screen</Text>;
}
