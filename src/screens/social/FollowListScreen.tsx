import type { FollowListName } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TravelerRow } from '@/components/social/TravelerRow';
import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  UnderlinedTabs,
} from '@/components/ui';
import { useUser } from '@/hooks/accounts/useUser';
import { useAccount } from '@/hooks/common/useAccount';
import { useFollowList } from '@/hooks/social/useTravelerLists';
import type { ScreenProps } from '@/navigation/types';

const TABS: { value: FollowListName; label: string }[] = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
];

const EMPTY_TEXTS = {
  followers: {
    title: 'No followers yet',
    ownMessage: 'Find your friends, or send them your profile link.',
    otherMessage: 'Be the first to follow their journeys.',
  },
  following: {
    title: 'Not following anyone yet',
    ownMessage: 'Follow travelers to see their trips and insights in Discover.',
    otherMessage: 'The travelers they follow will appear here.',
  },
};

export function FollowListScreen({ route, navigation }: ScreenProps<'FollowList'>): ReactElement {
  const { userId, list } = route.params;
  const isOwner = useAccount().uid === userId;
  const { data: user } = useUser(userId);
  const travelers = useFollowList(userId, list);
  const { title, ownMessage, otherMessage } = EMPTY_TEXTS[list];
  const findAction = {
    label: 'Find travelers',
    onPress: () => navigation.navigate('FindTravelers'),
  };
  return (
    <Screen background="surface">
      <ScreenHeader
        title={user?.username ?? 'Traveler'}
        actions={isOwner && <IconButton icon="person-add-outline" {...findAction} />}
      >
        <UnderlinedTabs
          options={TABS}
          value={list}
          onChange={(nextList) => navigation.setParams({ list: nextList })}
        />
      </ScreenHeader>
      <PagedList
        key={list}
        query={travelers}
        header={<View className="h-1.5" />}
        renderItem={({ item }) => <TravelerRow user={item} />}
        empty={
          <EmptyState
            icon="people-outline"
            title={title}
            message={isOwner ? ownMessage : otherMessage}
            action={isOwner ? findAction : undefined}
          />
        }
      />
    </Screen>
  );
}
