// SCAFFOLD (accountData)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function ExportDataScreen(): ReactElement {
  return <Text>ExportData screen</Text>;
}
