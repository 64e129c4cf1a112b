import { useState, type ReactElement } from 'react';

import { ReportQueue, RestrictionList } from '@/components/moderation/ModerationLists';
import { EmptyState, Screen, ScreenHeader, UnderlinedTabs } from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';

const TABS = [
  { value: 'open', label: 'Open' },
  { value: 'restricted', label: 'Restricted' },
] as const;

export function ReportsScreen(): ReactElement {
  const { role } = useCurrentUser();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('open');
  if (role !== 'moderator') {
    return (
      <Screen>
        <ScreenHeader title="Reports" />
        <EmptyState
          icon="lock-closed-outline"
          accent="neutral"
          title="For moderators only"
          message="To report a post or a profile, open its menu."
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Reports">
        <UnderlinedTabs options={TABS} value={tab} onChange={setTab} />
      </ScreenHeader>
      {tab === 'open' ? <ReportQueue /> : <RestrictionList />}
    </Screen>
  );
}
