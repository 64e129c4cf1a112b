// SCAFFOLD (plans)
import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function PlanDetailScreen(): ReactElement {
  return <Text>PlanDetail screen</Text>;
}
