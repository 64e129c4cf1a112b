import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Skeleton } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useBlockedUserIds } from '@/hooks/social/useBlockedUserIds';
import { useFollow } from '@/hooks/social/useFollow';

interface FollowButtonProps {
  userId: string;
  /** Tells the buttons of a list apart for screen readers. */
  username?: string;
  size?: 'small' | 'medium';
}

function FollowToggleButton({
  userId,
  username,
  size = 'medium',
}: FollowButtonProps): ReactElement | null {
  const { isFollowing, isLoading, toggleFollow } = useFollow(userId);
  const isSmall = size === 'small';
  const widthClass = isSmall ? 'min-w-[94px]' : '';
  if (isLoading) {
    return (
      <View aria-busy className={widthClass}>
        <Skeleton shape="card" className="h-11" />
      </View>
    );
  }
  if (isFollowing === undefined) return null;

  const label = isFollowing ? 'Following' : 'Follow';
  const followVariant = isSmall ? 'tinted' : 'primary';
  const icon = isFollowing ? 'checkmark' : 'person-add-outline';
  return (
    <Button
      label={label}
      aria-label={username ? `${label} ${username}` : label}
      variant={isFollowing ? 'neutral' : followVariant}
      size="medium"
      icon={isSmall ? undefined : icon}
      className={widthClass}
      onPress={toggleFollow}
    />
  );
}

/** Renders nothing for the signed-in user or for a user whom they have blocked. */
export function FollowButton(props: FollowButtonProps): ReactElement | null {
  const { uid } = useAccount();
  const blockedUserIds = useBlockedUserIds();
  if (props.userId === uid || blockedUserIds.has(props.userId)) return null;
  // Keyed, so that a recycled list row does not pass its queued taps to another traveler.
  return <FollowToggleButton key={props.userId} {...props} />;
}
