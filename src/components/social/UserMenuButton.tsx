import type { UserSummary } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, ConfirmDialog, IconButton } from '@/components/ui';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useBlockedUserIds } from '@/hooks/social/useBlockedUserIds';
import { useSetBlocked } from '@/hooks/social/useSetBlocked';
import { useShareProfile } from '@/hooks/social/useShareProfile';

/** The menu on another traveler's profile: share link, report, block or unblock. */
export function UserMenuButton({ user }: { user: UserSummary }): ReactElement {
  const isBlocked = useBlockedUserIds().has(user.id);
  const blocking = useSetBlocked(user);
  const shareProfile = useShareProfile(user);
  const [overlay, setOverlay] = useState<'actions' | 'report' | 'block' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const blockAction: SheetAction = isBlocked
    ? { label: 'Unblock', icon: 'lock-open-outline', onPress: () => blocking.mutate(false) }
    : {
        label: 'Block',
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => setOverlay('block'),
      };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${user.username}`}
        onPress={() => setOverlay('actions')}
      />
      <ActionSheet
        isOpen={overlay === 'actions'}
        onClose={closeOverlay}
        title={user.username}
        actions={[
          { label: 'Share profile', icon: 'share-outline', onPress: shareProfile },
          {
            label: 'Report',
            icon: 'flag-outline',
            isDestructive: true,
            onPress: () => setOverlay('report'),
          },
          blockAction,
        ]}
      />
      <ReportSheet
        isOpen={overlay === 'report'}
        onClose={closeOverlay}
        targetType="user"
        targetId={user.id}
      />
      <ConfirmDialog
        isOpen={overlay === 'block'}
        onClose={closeOverlay}
        title={`Block ${user.username}?`}
        message="You'll stop following each other, they can't follow you again, and you won't see their trips or insights. We won't tell them."
        confirmLabel="Block traveler"
        isDestructive
        isLoading={blocking.isPending}
        onConfirm={() => blocking.mutate(true, { onSettled: closeOverlay })}
      />
    </>
  );
}
