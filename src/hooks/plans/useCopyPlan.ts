import { useNavigation } from '@react-navigation/native';
import { sortPlanItems, type PlanItem, type PlanSummary } from '@wayleaf/domain';
import { useRef } from 'react';

import { showToast } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';
import { createDocumentId } from '@/services/common/documents';

import { useCreatePlan } from './useCreatePlan';

interface PlanCopier {
  isCopying: boolean;
  /** Creates a private copy with this name, and opens it. */
  copyPlan: (name: string) => void;
}

export function useCopyPlan(plan: PlanSummary, items: readonly PlanItem[]): PlanCopier {
  const { backend } = useDependencies();
  const navigation = useNavigation();
  const createPlan = useCreatePlan();
  // Kept until a copy succeeds, so that a retry writes the same plan.
  const pendingPlanId = useRef<string | null>(null);

  function copyPlan(name: string): void {
    const planId = pendingPlanId.current ?? createDocumentId(backend);
    pendingPlanId.current = planId;
    const { city, startDate, days } = plan;
    createPlan.mutate(
      { planId, name, city, startDate, days, places: sortPlanItems(items) },
      {
        onSuccess() {
          pendingPlanId.current = null;
          showToast('Copied to your plans');
          navigation.navigate('PlanDetail', { planId });
        },
      },
    );
  }

  return { isCopying: createPlan.isPending, copyPlan };
}
