import { useQuery } from '@tanstack/react-query';
import type { UserSummary } from '@wayleaf/domain';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/media/Avatar';
import { FollowButton } from '@/components/social/FollowButton';
import { Text } from '@/components/ui';
import { getFollowQueryKey } from '@/hooks/social/followQueries';

interface FollowToViewProps {
  owner: UserSummary;
  /** Must be stable between renders. */
  onFollowed: () => unknown;
}

export function FollowToView({ owner, onFollowed }: FollowToViewProps): ReactElement {
  // Observes the saved follow, which `FollowButton` fetches. Its own state is optimistic.
  const { data: isFollowSaved } = useQuery<boolean>({
    queryKey: getFollowQueryKey(owner.id),
    enabled: false,
  });
  useEffect(() => {
    if (isFollowSaved) onFollowed();
  }, [isFollowSaved, onFollowed]);

  return (
    <View className="grow items-center justify-center gap-2 px-8 py-6">
      <Avatar user={owner} size={80} />
      <Text role="heading" variant="cardTitle" className="mt-2 text-center">
        Follow {owner.username} to see this plan
      </Text>
      <Text tone="muted" className="mb-2 max-w-80 text-center">
        It is shared with their followers, and opens as soon as you follow.
      </Text>
      <FollowButton userId={owner.id} />
    </View>
  );
}
