import { toCitySummary } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { GuideActions } from '@/components/guides/GuideActions';
import { GuideContent } from '@/components/guides/GuideContent';
import { GuideHero } from '@/components/guides/GuideHero';
import { GuideSkeleton } from '@/components/guides/GuideSkeleton';
import { HeroScreen, QueryState, ScreenScrollView, StaleDataBanner } from '@/components/ui';
import { useCityGuide } from '@/hooks/guides/useCityGuide';
import { useCityInsights } from '@/hooks/insights/useCityInsights';
import type { ScreenProps } from '@/navigation/types';

export function CityGuideScreen({ route }: ScreenProps<'CityGuide'>): ReactElement {
  const { cityId } = route.params;
  const guideQuery = useCityGuide(cityId);
  const insights = useCityInsights(cityId);
  const city = guideQuery.data?.city;
  const refetchGuide = (): Promise<unknown> =>
    Promise.all([guideQuery.refetch(), insights.refetch()]);
  return (
    <HeroScreen
      title={city?.name ?? 'City guide'}
      actions={city && <GuideActions city={toCitySummary(city)} />}
      isKeyboardAvoiding
    >
      <ScreenScrollView isPadded={false} onRefresh={refetchGuide}>
        <QueryState query={guideQuery} hasBanner={false} skeleton={<GuideSkeleton />}>
          {(guide) => (
            <>
              <GuideHero city={guide.city} insights={insights.data ?? []} />
              <StaleDataBanner error={guideQuery.error} onRetry={refetchGuide} />
              <GuideContent guide={guide} insights={insights} />
            </>
          )}
        </QueryState>
      </ScreenScrollView>
    </HeroScreen>
  );
}
