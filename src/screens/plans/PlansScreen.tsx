import { useNavigation } from '@react-navigation/native';
import { getCountryFlag, groupPlansByCity, toCalendarDate, type Plan } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlanCard } from '@/components/plans/PlanCard';
import { PlanListSkeleton } from '@/components/plans/PlanSkeleton';
import { SharedPlanList } from '@/components/plans/SharedPlanList';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { usePlans } from '@/hooks/plans/usePlans';
import { useSharedPlans } from '@/hooks/plans/useSharedPlans';

interface PlanRow {
  id: string;
  plan: Plan;
  isFirstInCity: boolean;
}

function listRows(plans: readonly Plan[]): PlanRow[] {
  return groupPlansByCity(plans, toCalendarDate(new Date())).flatMap((cityPlans) =>
    cityPlans.map((plan, index) => ({ id: plan.id, plan, isFirstInCity: index === 0 })),
  );
}

function renderRow({ item: { plan, isFirstInCity } }: { item: PlanRow }): ReactElement {
  const { name, countryCode } = plan.city;
  return (
    <View className="gap-2.5">
      {isFirstInCity && (
        <Text role="heading" aria-label={name} weight="semibold" tone="muted" className="pt-1">
          {getCountryFlag(countryCode)} {name}
        </Text>
      )}
      <PlanCard plan={plan} />
    </View>
  );
}

export function PlansScreen(): ReactElement {
  const navigation = useNavigation();
  const plans = usePlans();
  const sharedPlans = useSharedPlans();
  const openForm = (): void => navigation.navigate('PlanForm');
  const footer = plans.data && (
    <View className="gap-3 px-4 pt-3">
      <SharedPlanList query={sharedPlans} />
      <Card variant="tinted" isPadded={false}>
        <ListRow
          icon="sparkles"
          accent="primary"
          title="Build an itinerary"
          subtitle="Pick a city. Travelers' tips do the rest."
          className="py-1.5"
          onPress={() => navigation.navigate('BuildItinerary')}
        />
      </Card>
    </View>
  );
  return (
    <Screen>
      <ScreenHeader
        variant="large"
        title="Plans"
        actions={
          <Button
            variant="tinted"
            size="medium"
            icon="add"
            label="New plan"
            className="mr-1"
            onPress={openForm}
          />
        }
      />
      <PagedList
        query={plans}
        items={plans.data && listRows(plans.data)}
        renderItem={renderRow}
        gap={12}
        isPadded
        skeleton={<PlanListSkeleton />}
        offlineMessage="Your plans still work."
        onRefresh={sharedPlans.refetch}
        footer={footer}
        empty={
          <EmptyState
            icon="calendar-outline"
            title="No plans yet"
            message="Pick a city, save the tips you like, and turn them into days on foot."
            action={{ label: 'Start a plan', onPress: openForm }}
            className="mt-10"
          />
        }
      />
    </Screen>
  );
}
