import { toInsightPlace } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { InsightArticle } from '@/components/insights/InsightArticle';
import { InsightCardSkeleton } from '@/components/insights/InsightCardSkeleton';
import { InsightHero } from '@/components/insights/InsightHero';
import { InsightMenu } from '@/components/insights/InsightMenu';
import { SaveToPlanButton } from '@/components/plans/SaveToPlanButton';
import { BottomBar, EmptyState, HeroScreen, QueryState, ScreenScrollView } from '@/components/ui';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { useInsight } from '@/hooks/insights/useInsight';
import { useBlockedUserIds } from '@/hooks/social/useBlockedUserIds';
import type { ScreenProps } from '@/navigation/types';

export function InsightDetailScreen({
  route,
  navigation,
}: ScreenProps<'InsightDetail'>): ReactElement {
  const { data, error, refetch } = useInsight(route.params.insightId);
  const blockedUserIds = useBlockedUserIds();
  const insight = data && blockedUserIds.has(data.authorId) ? null : data;
  const closeScreen = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  return (
    <HeroScreen
      title={insight?.placeName ?? 'Insight'}
      background="surface"
      actions={
        insight && <InsightMenu insight={insight} variant="overlay" onDeleted={closeScreen} />
      }
    >
      <ScreenScrollView isPadded={false}>
        <QueryState
          query={{ data: insight, error, refetch }}
          hasBanner={false}
          skeleton={<InsightCardSkeleton />}
          empty={
            <EmptyState
              icon="eye-off-outline"
              accent="neutral"
              title="This insight isn't available"
              message={
                data
                  ? "It's by a traveler you blocked."
                  : 'Its author may have deleted it, or it was hidden.'
              }
              action={{
                label: 'Explore Discover',
                onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
              }}
            />
          }
        >
          {(loadedInsight) => (
            <>
              <InsightHero
                key={loadedInsight.media.map(({ mediaId }) => mediaId).join()}
                insight={loadedInsight}
              />
              <StaleDataBanner error={error} onRetry={() => void refetch()} />
              <InsightArticle insight={loadedInsight} />
            </>
          )}
        </QueryState>
      </ScreenScrollView>
      {insight?.status === 'published' && (
        <BottomBar>
          <SaveToPlanButton place={toInsightPlace(insight)} city={insight.city} variant="button" />
        </BottomBar>
      )}
    </HeroScreen>
  );
}
