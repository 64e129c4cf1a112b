// SCAFFOLD (plans)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function PlanFormScreen(): ReactElement {
  return <Text>PlanForm screen</Text>;
}
