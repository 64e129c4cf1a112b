// SCAFFOLD (media)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function UploadsScreen(): ReactElement {
  return <Text>Uploads screen</Text>;
}
