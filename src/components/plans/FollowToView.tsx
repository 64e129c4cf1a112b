import { useQuery } from '@tanstack/react-query';
import type { UserSummary } from '@wayleaf/domain';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/media/Avatar';
import { FollowButton } from '@/components/social/FollowButton';
import { Text } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { getFollowQueryKey } from '@/hooks/social/followQueries';
import { fetchIsFollowing } from '@/services/social/follows';

interface FollowToViewProps {
  owner: UserSummary;
  /** Must be stable between renders. */
  onFollowed: () => unknown;
}

export function FollowToView({ owner, onFollowed }: FollowToViewProps): ReactElement {
  const { backend } = useDependencies();
  const { uid } = useAccount();
  // The link opens only once the follow is stored, and `useFollow` reports a tap before that.
  const { data: isFollowSaved } = useQuery({
    queryKey: getFollowQueryKey(owner.id),
    queryFn: () => fetchIsFollowing(backend, { followerId: uid, followeeId: owner.id }),
  });
  useEffect(() => {
    if (isFollowSaved) onFollowed();
  }, [isFollowSaved, onFollowed]);

  return (
    <View className="grow items-center justify-center gap-2 p-6">
      <Avatar user={owner} size={80} />
      <Text role="heading" variant="cardTitle" className="mt-2 text-center">
        Follow {owner.username} to see this plan
      </Text>
      <Text tone="muted" className="mb-2 max-w-80 text-center">
        It is shared with their followers, and opens as soon as you follow.
      </Text>
      <View className="min-w-32">
        <FollowButton userId={owner.id} />
      </View>
    </View>
  );
}
