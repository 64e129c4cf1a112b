import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';

export function BlockedUserNotice(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="ban-outline"
      accent="neutral"
      title="You blocked this traveler"
      message="Their trips and insights stay hidden until you unblock them."
      action={{ label: 'Blocked travelers', onPress: () => navigation.navigate('BlockedUsers') }}
    />
  );
}
