import { useNavigation } from '@react-navigation/native';
import { listUniqueById, POPULAR_GUIDE_CITIES } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, ListRow, ScreenScrollView, SectionHeader, StaleDataBanner } from '@/components/ui';
import { useSavedGuides } from '@/hooks/guides/useSavedGuides';
import { usePlans } from '@/hooks/plans/usePlans';

import { GuideCarousel } from './GuideCarousel';
import { GuideTile } from './GuideTile';
import { TwoColumnGrid } from './TwoColumnGrid';

export function GuideOverview(): ReactElement {
  const navigation = useNavigation();
  const plans = usePlans();
  const { savedCities } = useSavedGuides();
  const planCities = listUniqueById(plans.data?.map(({ city }) => city) ?? []);
  return (
    <ScreenScrollView isPadded={false} onRefresh={plans.refetch}>
      <StaleDataBanner
        error={plans.error}
        onRetry={plans.refetch}
        offlineMessage="Guides you've opened still work."
      />
      <View className="gap-5 pt-4">
        <Card variant="tinted" isPadded={false} className="mx-4">
          <ListRow
            icon="sparkles"
            accent="primary"
            title="Ask the assistant"
            subtitle="Quick answers and day plans"
            className="py-1.5"
            onPress={() => navigation.navigate('Assistant')}
          />
        </Card>
        <GuideCarousel
          title="For your plans"
          cities={planCities}
          onEndReached={plans.loadNextPage}
        />
        <GuideCarousel title="Saved guides" cities={savedCities} />
        <View className="gap-2 px-4">
          <SectionHeader title="Popular guides" />
          <TwoColumnGrid
            items={POPULAR_GUIDE_CITIES}
            renderItem={(city) => <GuideTile city={city} />}
          />
        </View>
      </View>
    </ScreenScrollView>
  );
}
