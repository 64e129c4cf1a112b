import { useNavigation } from '@react-navigation/native';
import type { CitySummary, Insight } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InsightTile } from '@/components/insights/InsightTile';
import { Card, EmptyState, QueryState, SectionHeader, Skeleton } from '@/components/ui';
import type { PagedQuery } from '@/hooks/common/usePagedQuery';

import { TwoColumnGrid } from './TwoColumnGrid';

const LOCAL_TIP_COUNT = 6;

const SKELETON = (
  <View className="flex-row gap-2">
    <Skeleton shape="card" className="h-44 flex-1" />
    <Skeleton shape="card" className="h-44 flex-1" />
  </View>
);

interface LocalTipsProps {
  city: CitySummary;
  insights: PagedQuery<Insight>;
}

export function LocalTips({ city, insights }: LocalTipsProps): ReactElement {
  const navigation = useNavigation();
  const mapAction = {
    label: 'See all on the map',
    onPress: () => navigation.navigate('DiscoverMap', { city }),
  };
  const emptyState = (
    <Card isPadded={false}>
      <EmptyState
        icon="bulb-outline"
        title="No tips yet"
        message={`Know ${city.name}? Share a place you'd send a friend to.`}
        action={{
          label: 'Share a tip',
          onPress: () => navigation.navigate('ComposeInsight', { city }),
        }}
      />
    </Card>
  );
  return (
    <View className="gap-2">
      <SectionHeader title="Local tips" action={insights.data?.length ? mapAction : undefined} />
      <QueryState query={insights} hasBanner={false} skeleton={SKELETON} empty={emptyState}>
        {(items) => (
          <TwoColumnGrid
            items={items.slice(0, LOCAL_TIP_COUNT)}
            renderItem={(insight) => <InsightTile insight={insight} />}
          />
        )}
      </QueryState>
    </View>
  );
}
