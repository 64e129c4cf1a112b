import { useNavigation } from '@react-navigation/native';
import { fitItemsToDays, type Plan, type PlanItem } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { AddPlaceButton } from '@/components/plans/AddPlaceButton';
import { PlanMenuButton } from '@/components/plans/PlanMenuButton';
import { PlanSkeleton } from '@/components/plans/PlanSkeleton';
import { PlanUnavailable } from '@/components/plans/PlanUnavailable';
import { PlanViewer } from '@/components/plans/PlanViewer';
import { SharePlanButton } from '@/components/plans/SharePlanButton';
import { EmptyState, QueryState, Screen, ScreenHeader, StaleDataBanner } from '@/components/ui';
import { usePlan } from '@/hooks/plans/usePlan';
import { usePlanEditor } from '@/hooks/plans/usePlanEditor';
import { usePlanItems } from '@/hooks/plans/usePlanItems';
import type { ScreenProps } from '@/navigation/types';

interface OwnPlanProps {
  plan: Plan;
  items: PlanItem[];
  error: Error | null;
  onRefresh: () => Promise<unknown>;
}

function OwnPlan({ plan, items, error, onRefresh }: OwnPlanProps): ReactElement {
  const navigation = useNavigation();
  const editor = usePlanEditor(plan, items);
  const { city } = plan;
  const actions = (
    <>
      <SharePlanButton plan={plan} />
      <PlanMenuButton
        plan={plan}
        items={fitItemsToDays(items, plan.days)}
        onArrange={editor.arrangeDays}
      />
    </>
  );
  const empty = (
    <EmptyState
      icon="bookmark-outline"
      title="No places yet"
      message={`Save travelers' tips for ${city.name}, or add places of your own.`}
      action={{
        label: 'Browse the city guide',
        onPress: () => navigation.navigate('CityGuide', { cityId: city.id }),
      }}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={plan.name} actions={actions} />
      <StaleDataBanner
        error={error}
        onRetry={() => void onRefresh()}
        offlineMessage="Showing your saved plan."
      />
      <PlanViewer
        plan={plan}
        items={items}
        editor={editor}
        empty={empty}
        onRefresh={onRefresh}
        renderFooter={(day) => (
          <AddPlaceButton city={city} onAdd={(place) => editor.addPlace(place, day)} />
        )}
      />
    </Screen>
  );
}

export function PlanDetailScreen({ route }: ScreenProps<'PlanDetail'>): ReactElement {
  const { planId } = route.params;
  const planQuery = usePlan(planId);
  const itemsQuery = usePlanItems(planId);
  const plan = planQuery.data;
  const items = itemsQuery.data;
  const error = planQuery.error ?? itemsQuery.error;
  const refetchPlan = (): Promise<unknown> =>
    Promise.all([planQuery.refetch(), itemsQuery.refetch()]);

  if (plan && items) {
    return <OwnPlan key={planId} plan={plan} items={items} error={error} onRefresh={refetchPlan} />;
  }
  return (
    <Screen>
      <ScreenHeader title={plan?.name ?? 'Plan'} />
      <QueryState
        query={{ data: plan === null ? null : undefined, error, refetch: refetchPlan }}
        skeleton={<PlanSkeleton />}
        empty={<PlanUnavailable />}
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
