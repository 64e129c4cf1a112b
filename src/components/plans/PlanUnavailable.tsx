import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, type IconName } from '@/components/ui';

interface PlanUnavailableProps {
  icon?: IconName;
  title?: string;
  message?: string;
}

export function PlanUnavailable({
  icon = 'calendar-outline',
  title = 'This plan is gone',
  message = 'It may have been deleted on another device.',
}: PlanUnavailableProps): ReactElement {
  const navigation = useNavigation();
  const openPlans = (): void => navigation.navigate('Tabs', { screen: 'Plans' }, { pop: true });
  return (
    <EmptyState
      icon={icon}
      accent="neutral"
      title={title}
      message={message}
      action={{ label: 'Go to my plans', onPress: openPlans }}
    />
  );
}
