import { useNavigation } from '@react-navigation/native';
import { getCountryFlag, getCountryName, type User } from '@wayleaf/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/media/Avatar';
import { Text, Touchable } from '@/components/ui';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';

import { FollowButton } from './FollowButton';

interface TravelerRowProps {
  user: User;
  /** Replaces the Follow button. */
  action?: ReactNode;
}

export function TravelerRow({ user, action }: TravelerRowProps): ReactElement {
  const navigation = useNavigation();
  const { id, username, homeCountry, bio } = user;
  const isLargeText = useIsLargeText();
  return (
    <View className={`px-4 ${isLargeText ? 'pb-3' : 'flex-row items-center gap-3'}`}>
      <Touchable
        aria-label={`View ${username}'s profile`}
        className="shrink grow flex-row items-center gap-3 py-2.5"
        onPress={() => navigation.navigate('UserProfile', { userId: id })}
      >
        <Avatar user={user} size={48} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {username}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {getCountryFlag(homeCountry)} {getCountryName(homeCountry)}
          </Text>
          {!!bio && (
            <Text variant="caption" tone="body" numberOfLines={1}>
              {bio}
            </Text>
          )}
        </View>
      </Touchable>
      {action ?? <FollowButton userId={id} username={username} size="small" />}
    </View>
  );
}
