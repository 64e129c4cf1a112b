import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState, PagedList, Skeleton } from '@/components/ui';
import { useReportQueue, useRestrictions } from '@/hooks/moderation/useModerationLists';

import { ModerationCard } from './ModerationCard';
import type { ModerationItem } from './ModerationCardLayout';

const LIST_PROPS = {
  renderItem: ({ item }: { item: ModerationItem }) => <ModerationCard item={item} />,
  gap: 12,
  isPadded: true,
  skeleton: (
    <View className="gap-3 px-4 pt-3">
      <Skeleton shape="card" className="h-64" />
      <Skeleton shape="card" className="h-64" />
    </View>
  ),
};

export function ReportQueue(): ReactElement {
  return (
    <PagedList<ModerationItem>
      {...LIST_PROPS}
      query={useReportQueue()}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title="All clear"
          message="New reports appear here as they come in."
        />
      }
    />
  );
}

export function RestrictionList(): ReactElement {
  return (
    <PagedList<ModerationItem>
      {...LIST_PROPS}
      query={useRestrictions()}
      empty={
        <EmptyState
          icon="eye-off-outline"
          accent="neutral"
          title="Nothing is restricted"
          message="Hidden posts and suspended accounts are listed here, so you can undo it later."
        />
      }
    />
  );
}
