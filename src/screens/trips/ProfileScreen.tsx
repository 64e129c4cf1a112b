import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Profile } from '@/components/trips/Profile';
import { Screen } from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';

export function ProfileScreen(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Screen>
      <View className="bg-surface" style={{ height: top }} />
      <Profile user={useCurrentUser()} />
    </Screen>
  );
}
