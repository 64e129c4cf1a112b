import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Category, Insight } from '@wayleaf/domain';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/ui';
import { useAutoplay } from '@/hooks/insights/useAutoplay';
import { useFeed } from '@/hooks/insights/useFeed';

import { EmptyFeed } from './EmptyFeed';
import { InsightCard } from './InsightCard';
import { InsightCardSkeleton } from './InsightCardSkeleton';

function CardSeparator(): ReactElement {
  return <View className="h-2" />;
}

export function ForYouFeed({ category }: { category: Category | null }): ReactElement {
  const feed = useFeed(category);
  const { playingId, viewabilityProps } = useAutoplay(feed.data, ({ media }) => media);
  const listRef = useRef<FlashListRef<Insight>>(null);
  useScrollToTop(listRef);
  return (
    <PagedList<Insight>
      ref={listRef}
      testID="for-you-feed"
      query={feed}
      renderItem={({ item }) => (
        <InsightCard insight={item} isVisible={item.id === playingId} isRanked />
      )}
      ItemSeparatorComponent={CardSeparator}
      skeleton={
        <View className="gap-2">
          <InsightCardSkeleton />
          <InsightCardSkeleton />
        </View>
      }
      empty={<EmptyFeed category={category} />}
      offlineMessage="Showing saved posts."
      {...viewabilityProps}
    />
  );
}
