// SCAFFOLD (trips)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function UserProfileScreen(): ReactElement {
  return <Text>UserProfile screen</Text>;
}
