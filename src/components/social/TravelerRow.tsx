import { useNavigation } from '@react-navigation/native';
import { formatQuantity, getCountryFlag, getCountryName, type User } from '@wayleaf/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/media/Avatar';
import { Text, Touchable } from '@/components/ui';

import { FollowButton } from './FollowButton';

interface TravelerRowProps {
  user: User;
  /** Replaces the Follow button. */
  action?: ReactNode;
}

export function TravelerRow({ user, action }: TravelerRowProps): ReactElement {
  const navigation = useNavigation();
  const { id, username, homeCountry, followerCount } = user;
  const facts = [
    `${getCountryFlag(homeCountry)} ${getCountryName(homeCountry)}`,
    ...(followerCount ? [formatQuantity(followerCount, 'follower')] : []),
  ];
  return (
    <View className="flex-row items-center gap-3 px-4">
      <Touchable
        aria-label={`View ${username}'s profile`}
        className="flex-1 flex-row items-center gap-3 py-2.5"
        onPress={() => navigation.navigate('UserProfile', { userId: id })}
      >
        <Avatar user={user} size={48} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {username}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {facts.join(' · ')}
          </Text>
        </View>
      </Touchable>
      {action ?? <FollowButton userId={id} username={username} size="small" />}
    </View>
  );
}
