import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';

import { InsightCard } from '@/components/insights/InsightCard';
import { InsightCardSkeleton } from '@/components/insights/InsightCardSkeleton';
import { EmptyState, PagedList } from '@/components/ui';
import { useCurrentUser } from '@/hooks/accounts/useCurrentUser';
import { useAutoplay } from '@/hooks/insights/useAutoplay';
import { useFollowingFeed } from '@/hooks/social/useFollowingFeed';
import type { FeedPost } from '@/services/social/followingFeed';

import { TripPost } from './TripPost';

function EmptyFollowingFeed(): ReactElement {
  const navigation = useNavigation();
  const followsAnyone = !!useCurrentUser().followingCount;
  return (
    <EmptyState
      icon="people-outline"
      title={followsAnyone ? 'No recent posts' : 'Travel along with friends'}
      message={
        followsAnyone
          ? "The travelers you follow haven't shared a trip or an insight lately."
          : 'Follow travelers to see their public trips and insights here.'
      }
      action={{ label: 'Find travelers', onPress: () => navigation.navigate('FindTravelers') }}
    />
  );
}

/** The list in Discover's Following tab. */
export function FollowingFeed(): ReactElement {
  const feed = useFollowingFeed();
  const { playingId, viewabilityProps } = useAutoplay(feed.data, (post) =>
    'insight' in post ? post.insight.media : [],
  );
  const listRef = useRef<FlashListRef<FeedPost>>(null);
  useScrollToTop(listRef);
  return (
    <PagedList<FeedPost>
      ref={listRef}
      query={feed}
      getItemType={(post) => post.contentType}
      renderItem={({ item: post }) =>
        'insight' in post ? (
          <InsightCard insight={post.insight} isVisible={post.id === playingId} />
        ) : (
          <TripPost trip={post.trip} owner={post.owner} publishedAt={post.publishedAt} />
        )
      }
      gap={8}
      skeleton={
        <>
          <InsightCardSkeleton />
          <InsightCardSkeleton />
        </>
      }
      empty={<EmptyFollowingFeed />}
      offlineMessage="Showing posts loaded earlier."
      {...viewabilityProps}
    />
  );
}
