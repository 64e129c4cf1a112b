// SCAFFOLD (social)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function FollowListScreen(): ReactElement {
  return <Text>FollowList screen</Text>;
}
