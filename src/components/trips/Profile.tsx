import type { User } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { InsightTile } from '@/components/insights/InsightTile';
import { ProfileStats } from '@/components/stats/ProfileStats';
import { PagedList, Skeleton, Text, UnderlinedTabs } from '@/components/ui';
import { useAccount } from '@/hooks/common/useAccount';
import { useAuthorInsights } from '@/hooks/insights/useAuthorInsights';
import { useTrips } from '@/hooks/trips/useTrips';

import { NoInsights, NoTrips } from './ProfileEmptyStates';
import { ProfileHeader } from './ProfileHeader';
import {
  buildInsightRows,
  buildTripRows,
  INSIGHT_COLUMN_COUNT,
  type ProfileRow,
} from './profileRows';
import { TripCard } from './TripCard';
import { TripShortcuts } from './TripShortcuts';

const TABS = [
  { value: 'trips', label: 'Trips' },
  { value: 'insights', label: 'Insights' },
] as const;

function renderRow({ item: row }: { item: ProfileRow }): ReactElement {
  if (row.type === 'trip') return <TripCard trip={row.trip} includeYear={false} />;
  if (row.type === 'year') {
    return (
      <Text role="heading" weight="bold" tone="muted">
        {row.year}
      </Text>
    );
  }
  return (
    <View className="flex-row gap-3">
      {Array.from({ length: INSIGHT_COLUMN_COUNT }, (_, index) => (
        <View key={index} className="flex-1">
          {index < row.insights.length && <InsightTile insight={row.insights[index]} />}
        </View>
      ))}
    </View>
  );
}

/** A traveler's header, stats, trips and insights. It is read-only for everyone else. */
export function Profile({ user }: { user: User }): ReactElement {
  const isOwner = useAccount().uid === user.id;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('trips');
  const trips = useTrips(user.id);
  const insights = useAuthorInsights(user.id);
  const isTripsTab = tab === 'trips';
  const EmptyTab = isTripsTab ? NoTrips : NoInsights;

  // Both tabs share one list, so that switching keeps the header and the scroll position.
  return (
    <PagedList
      query={isTripsTab ? trips : insights}
      items={isTripsTab ? buildTripRows(trips.data ?? []) : buildInsightRows(insights.data ?? [])}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      gap={12}
      isPadded
      header={
        <>
          <View className="bg-surface">
            <View className="gap-3 px-4 pb-2 pt-1">
              <ProfileHeader user={user} isOwner={isOwner} />
              <ProfileStats userId={user.id} />
            </View>
            <UnderlinedTabs options={TABS} value={tab} onChange={setTab} />
          </View>
          {isOwner && isTripsTab && !!trips.data?.length && (
            <TripShortcuts className="-mb-1 pt-2" />
          )}
        </>
      }
      skeleton={
        <View className="gap-3 p-4">
          <Skeleton className="h-5 w-12" />
          <Skeleton shape="card" className="h-[170px]" />
        </View>
      }
      empty={<EmptyTab user={user} isOwner={isOwner} />}
    />
  );
}
