// SCAFFOLD (social)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function BlockedUsersScreen(): ReactElement {
  return <Text>BlockedUsers screen</Text>;
}
