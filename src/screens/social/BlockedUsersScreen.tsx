import type { User } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { TravelerRow } from '@/components/social/TravelerRow';
import { Button, EmptyState, PagedList, Screen, ScreenHeader, Text } from '@/components/ui';
import { useSetBlocked } from '@/hooks/social/useSetBlocked';
import { useBlockedUsers } from '@/hooks/social/useTravelerLists';

function UnblockButton({ user }: { user: User }): ReactElement {
  const blocking = useSetBlocked(user);
  return (
    <Button
      label="Unblock"
      aria-label={`Unblock ${user.username}`}
      variant="neutral"
      size="medium"
      isLoading={blocking.isPending}
      onPress={() => blocking.mutate(false)}
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  const blockedUsers = useBlockedUsers();
  return (
    <Screen background="surface">
      <ScreenHeader title="Blocked travelers" />
      <PagedList
        query={blockedUsers}
        header={
          !!blockedUsers.data?.length && (
            <Text variant="secondary" tone="muted" className="px-4 pb-1.5 pt-4">
              They can't follow you, and you don't see their trips or insights.
            </Text>
          )
        }
        renderItem={({ item }) => (
          <TravelerRow user={item} action={<UnblockButton key={item.id} user={item} />} />
        )}
        empty={
          <EmptyState
            icon="ban-outline"
            accent="neutral"
            title="You haven't blocked anyone"
            message="To block a traveler, open the menu on their profile."
          />
        }
      />
    </Screen>
  );
}
