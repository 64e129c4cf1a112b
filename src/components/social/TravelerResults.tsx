import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryState } from '@/components/ui';
import { useTravelerSearch } from '@/hooks/social/useTravelerLists';

import { NoTravelersFound } from './NoTravelersFound';
import { ShowMoreButton } from './ShowMoreButton';
import { TravelerRow } from './TravelerRow';

/** Travelers whose username starts with `query`; a plain View, not a scroll view. */
export function TravelerResults({ query }: { query: string }): ReactElement {
  const search = useTravelerSearch(query);
  return (
    <QueryState
      query={search}
      isEmpty={(users) => users.length === 0 && !search.hasNextPage}
      empty={<NoTravelersFound />}
    >
      {(users) => (
        <View className="pt-1.5">
          {users.map((user) => (
            <TravelerRow key={user.id} user={user} />
          ))}
          <ShowMoreButton query={search} />
        </View>
      )}
    </QueryState>
  );
}
