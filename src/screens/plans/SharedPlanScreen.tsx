import type { ReactElement } from 'react';

import { FollowToView } from '@/components/plans/FollowToView';
import { PlanSkeleton } from '@/components/plans/PlanSkeleton';
import { PlanUnavailable } from '@/components/plans/PlanUnavailable';
import { SharedPlanView } from '@/components/plans/SharedPlanView';
import { QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useSharedPlan } from '@/hooks/plans/useSharedPlan';
import type { ScreenProps } from '@/navigation/types';

export function SharedPlanScreen({ route }: ScreenProps<'SharedPlan'>): ReactElement {
  const { data, error, refetch } = useSharedPlan(route.params.shareToken);
  if (data?.status === 'available') {
    const { plan, items } = data;
    return (
      <Screen>
        <SharedPlanView key={plan.id} plan={plan} items={items} error={error} onRefresh={refetch} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Shared plan" />
      <QueryState query={{ data, error, refetch }} skeleton={<PlanSkeleton />}>
        {(result) =>
          result.status === 'followRequired' ? (
            <FollowToView owner={result.owner} onFollowed={refetch} />
          ) : (
            <PlanUnavailable
              icon="unlink-outline"
              title="Link no longer valid"
              message="This plan isn't shared any more. Ask whoever sent it for a new link."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
