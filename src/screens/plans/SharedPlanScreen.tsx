// SCAFFOLD (plans)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function SharedPlanScreen(): ReactElement {
  return <Text>SharedPlan screen</Text>;
}
