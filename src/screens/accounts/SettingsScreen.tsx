// SCAFFOLD (accounts)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function SettingsScreen(): ReactElement {
  return <Text>Settings screen</Text>;
}
