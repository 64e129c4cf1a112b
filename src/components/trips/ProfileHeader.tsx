import { useNavigation } from '@react-navigation/native';
import { formatCount, type FollowListName, type User } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/media/Avatar';
import { UploadStatusBanner } from '@/components/media/UploadStatusBanner';
import { FollowButton } from '@/components/social/FollowButton';
import { Button, IconButton, Text, Touchable } from '@/components/ui';

const LONG_USERNAME_LENGTH = 12;
const COMPACT_MAX_WIDTH = 370;

function FollowLink({ user, list }: { user: User; list: FollowListName }): ReactElement {
  const navigation = useNavigation();
  const count = (list === 'followers' ? user.followerCount : user.followingCount) ?? 0;
  const noun = list === 'followers' && count === 1 ? 'follower' : list;
  return (
    <Touchable
      role="link"
      aria-label={`${formatCount(count)} ${noun}`}
      className="min-h-11 justify-center"
      onPress={() => navigation.navigate('FollowList', { userId: user.id, list })}
    >
      <Text variant="secondary" tone="muted">
        <Text variant="secondary" weight="bold">
          {formatCount(count)}
        </Text>
        {` ${noun}`}
      </Text>
    </Touchable>
  );
}

function OwnerActions({ hasIcons }: { hasIcons: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2">
      <Button
        size="medium"
        icon={hasIcons ? 'images-outline' : undefined}
        label="Import photos"
        className="shrink grow"
        onPress={() => navigation.navigate('ImportPhotos')}
      />
      <Button
        variant="tinted"
        size="medium"
        icon={hasIcons ? 'share-outline' : undefined}
        label="Share stats"
        className="shrink grow"
        onPress={() => navigation.navigate('ShareStats')}
      />
      <IconButton
        variant="filled"
        icon="create-outline"
        label="Edit profile"
        onPress={() => navigation.navigate('EditProfile')}
      />
    </View>
  );
}

export function ProfileHeader({ user, isOwner }: { user: User; isOwner: boolean }): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale <= COMPACT_MAX_WIDTH;
  const hasSmallName = isCompact || user.username.length > LONG_USERNAME_LENGTH;
  return (
    <View className="gap-3">
      <View className="-mb-2 flex-row items-center gap-3">
        <Avatar user={user} size={64} />
        <View className="flex-1">
          <View className="-mb-3 -mr-2.5 min-h-11 flex-row items-center">
            <Text
              role="heading"
              variant={hasSmallName ? 'cardTitle' : 'title'}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="flex-1"
            >
              {user.username}
            </Text>
            {isOwner && (
              <>
                <IconButton
                  icon="person-add-outline"
                  label="Find travelers"
                  onPress={() => navigation.navigate('FindTravelers')}
                />
                <IconButton
                  icon="settings-outline"
                  label="Settings"
                  onPress={() => navigation.navigate('Settings')}
                />
              </>
            )}
          </View>
          <View className="flex-row flex-wrap gap-x-3 self-start">
            <FollowLink user={user} list="followers" />
            <FollowLink user={user} list="following" />
          </View>
        </View>
      </View>
      {!!user.bio && <Text tone="body">{user.bio}</Text>}
      {isOwner ? (
        <OwnerActions hasIcons={!isCompact} />
      ) : (
        <FollowButton userId={user.id} size="medium" />
      )}
      {isOwner && <UploadStatusBanner />}
    </View>
  );
}
