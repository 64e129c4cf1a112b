import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/media/Avatar';
import { FollowButton } from '@/components/social/FollowButton';
import { ListRow, Skeleton } from '@/components/ui';
import { useUser } from '@/hooks/accounts/useUser';

export function TripOwnerRow({ ownerId }: { ownerId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { data: owner, isPending } = useUser(ownerId);
  if (isPending) return <Skeleton shape="card" className="h-14" />;
  if (!owner) return null;
  return (
    <ListRow
      aria-label={`Open ${owner.username}'s profile`}
      title={owner.username}
      leading={<Avatar user={owner} size={40} />}
      trailing={<FollowButton userId={ownerId} size="small" />}
      isPadded={false}
      onPress={() => navigation.navigate('UserProfile', { userId: ownerId })}
    />
  );
}
