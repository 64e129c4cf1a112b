import { toUsernamePrefix } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { NoTravelersFound } from '@/components/social/NoTravelersFound';
import { TravelerRow } from '@/components/social/TravelerRow';
import {
  Card,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  SectionHeader,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import { useShareProfile } from '@/hooks/social/useShareProfile';
import { useTravelerSearch } from '@/hooks/social/useTravelerLists';

const SEARCH_TEXT_MAX_LENGTH = 60;

const NO_SUGGESTIONS = (
  <EmptyState
    icon="people-outline"
    title="Bring your friends"
    message="Search for their username, or send them your profile link."
  />
);

export function FindTravelersScreen(): ReactElement {
  const user = useCurrentUser();
  const shareProfile = useShareProfile(user);
  const [text, setText] = useState('');
  const search = useTravelerSearch(text);
  const isSearching = toUsernamePrefix(text) !== '';
  const travelers = isSearching ? search.data : search.data?.filter(({ id }) => id !== user.id);

  const suggestionsHeader = (
    <View className="gap-4 px-4 pb-1 pt-3">
      <Card variant="tinted" isPadded={false}>
        <ListRow
          aria-label="Share your profile"
          title="Share your profile"
          subtitle={`Send friends a link to @${user.username}`}
          icon="share-outline"
          accent="primary"
          className="py-1"
          onPress={shareProfile}
        />
      </Card>
      {!!travelers?.length && <SectionHeader title="Popular travelers" />}
    </View>
  );

  return (
    <Screen background="surface">
      <ScreenHeader title="Find travelers">
        <SearchField
          label="Search by username"
          value={text}
          onChangeText={setText}
          maxLength={SEARCH_TEXT_MAX_LENGTH}
          autoCapitalize="none"
          className="mx-4 mb-3"
        />
      </ScreenHeader>
      <PagedList
        query={search}
        items={travelers}
        header={isSearching ? <View className="h-1.5" /> : suggestionsHeader}
        renderItem={({ item }) => <TravelerRow user={item} />}
        empty={isSearching ? <NoTravelersFound /> : NO_SUGGESTIONS}
      />
    </Screen>
  );
}
