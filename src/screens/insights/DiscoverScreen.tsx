import { useNavigation } from '@react-navigation/native';
import type { Category } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ForYouFeed } from '@/components/insights/ForYouFeed';
import { FollowingFeed } from '@/components/social/FollowingFeed';
import { CategoryChips, IconButton, Screen, ScreenHeader, UnderlinedTabs } from '@/components/ui';

type FeedTab = 'forYou' | 'following';

const TABS: { value: FeedTab; label: string }[] = [
  { value: 'forYou', label: 'For you' },
  { value: 'following', label: 'Following' },
];

export function DiscoverScreen(): ReactElement {
  const navigation = useNavigation();
  const [tab, setTab] = useState<FeedTab>('forYou');
  const [category, setCategory] = useState<Category | null>(null);
  return (
    <Screen>
      <ScreenHeader
        title="Discover"
        variant="large"
        actions={
          <>
            <IconButton
              icon="search-outline"
              label="Search"
              onPress={() => navigation.navigate('Search')}
            />
            <IconButton
              icon="map-outline"
              label="Discover map"
              onPress={() => navigation.navigate('DiscoverMap')}
            />
            <IconButton
              icon="sparkles-outline"
              label="Assistant"
              onPress={() => navigation.navigate('Assistant')}
            />
          </>
        }
      >
        <UnderlinedTabs options={TABS} value={tab} onChange={setTab} />
        {tab === 'forYou' && (
          <View className="py-1.5">
            <CategoryChips hasAllOption value={category} onChange={setCategory} />
          </View>
        )}
      </ScreenHeader>
      {tab === 'forYou' ? <ForYouFeed key={category} category={category} /> : <FollowingFeed />}
    </Screen>
  );
}
