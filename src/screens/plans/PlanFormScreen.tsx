import type { ReactElement } from 'react';

import { PlanForm } from '@/components/plans/PlanForm';
import { PlanUnavailable } from '@/components/plans/PlanUnavailable';
import { QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useDocumentId } from '@/hooks/common/useDocumentId';
import { useCreatePlan } from '@/hooks/plans/useCreatePlan';
import { usePlan } from '@/hooks/plans/usePlan';
import { useUpdatePlan } from '@/hooks/plans/usePlanMutations';
import type { ScreenProps } from '@/navigation/types';

type PlanFormScreenProps = ScreenProps<'PlanForm'>;

function NewPlanForm({ navigation, route }: PlanFormScreenProps): ReactElement {
  const planId = useDocumentId();
  const createPlan = useCreatePlan();
  return (
    <PlanForm
      title="New plan"
      submitLabel="Create plan"
      initialDetails={{ city: route.params?.city }}
      isSaving={createPlan.isPending}
      onSubmit={(details, allowLeaving) =>
        createPlan.mutate(
          { ...details, planId, places: [] },
          {
            onSuccess() {
              allowLeaving();
              navigation.replace('PlanDetail', { planId });
            },
          },
        )
      }
    />
  );
}

function EditPlanForm({
  navigation,
  planId,
}: PlanFormScreenProps & { planId: string }): ReactElement {
  const planQuery = usePlan(planId);
  const updatePlan = useUpdatePlan();
  const plan = planQuery.data;
  if (!plan) {
    return (
      <Screen>
        <ScreenHeader title="Edit plan" leading="close" />
        <QueryState query={planQuery} empty={<PlanUnavailable />}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  return (
    <PlanForm
      title="Edit plan"
      submitLabel="Save changes"
      initialDetails={plan}
      isSaving={updatePlan.isPending}
      onSubmit={(details, allowLeaving) =>
        updatePlan.mutate(
          { plan, details },
          {
            onSuccess() {
              allowLeaving();
              navigation.goBack();
            },
          },
        )
      }
    />
  );
}

export function PlanFormScreen(props: PlanFormScreenProps): ReactElement {
  const planId = props.route.params?.planId;
  return planId ? <EditPlanForm {...props} planId={planId} /> : <NewPlanForm {...props} />;
}
