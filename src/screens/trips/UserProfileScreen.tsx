import { isActiveUser, type User } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UserMenuButton } from '@/components/social/UserMenuButton';
import { BlockedUserNotice } from '@/components/trips/BlockedUserNotice';
import { Profile } from '@/components/trips/Profile';
import { EmptyState, QueryState, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { useUser } from '@/hooks/accounts/useUser';
import { useAccount } from '@/hooks/common/useAccount';
import { useBlockedUserIds } from '@/hooks/social/useBlockedUserIds';
import type { ScreenProps } from '@/navigation/types';

/** A record has no username until onboarding is complete. */
const hasProfile = (user: User): boolean => !!user.username && isActiveUser(user);

function ProfileSkeleton(): ReactElement {
  return (
    <View className="gap-3 bg-surface p-4">
      <View className="flex-row items-center gap-3">
        <Skeleton shape="circle" className="h-16 w-16" />
        <Skeleton className="h-6 w-40" />
      </View>
      <Skeleton shape="card" className="h-11" />
      <Skeleton shape="card" className="h-44" />
      <Skeleton shape="card" className="h-[60px]" />
    </View>
  );
}

export function UserProfileScreen({ route, navigation }: ScreenProps<'UserProfile'>): ReactElement {
  const { userId } = route.params;
  const { uid } = useAccount();
  const query = useUser(userId);
  const isBlocked = useBlockedUserIds().has(userId);
  const user = query.data;
  const isSuspended = user?.status === 'suspended';

  return (
    <Screen>
      <ScreenHeader
        title="Traveler"
        actions={user && hasProfile(user) && userId !== uid && <UserMenuButton user={user} />}
      />
      <QueryState
        query={query}
        hasBanner={false}
        skeleton={<ProfileSkeleton />}
        isEmpty={(loadedUser) => !hasProfile(loadedUser)}
        empty={
          <EmptyState
            icon="person-outline"
            accent="neutral"
            title={isSuspended ? 'This account is suspended' : "This traveler isn't on Wayleaf"}
            message={
              isSuspended
                ? 'Its trips and insights are hidden.'
                : 'The account may have been deleted.'
            }
            action={{
              label: 'Find travelers',
              onPress: () => navigation.navigate('FindTravelers'),
            }}
          />
        }
      >
        {(loadedUser) => (isBlocked ? <BlockedUserNotice /> : <Profile user={loadedUser} />)}
      </QueryState>
    </Screen>
  );
}
