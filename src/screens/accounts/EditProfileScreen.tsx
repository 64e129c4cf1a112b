// SCAFFOLD (accounts)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function EditProfileScreen(): ReactElement {
  return <Text>EditProfile screen</Text>;
}
