import { useNavigation } from '@react-navigation/native';
import { formatPlanCopyName, type Plan, type PlanItem } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { ActionSheet, ConfirmDialog, IconButton, type SheetAction } from '@/components/ui';
import { useCopyPlan } from '@/hooks/plans/useCopyPlan';
import { usePlanExportActions } from '@/hooks/plans/usePlanExportActions';
import { useDeletePlan } from '@/hooks/plans/usePlanMutations';

interface PlanMenuButtonProps {
  plan: Plan;
  items: readonly PlanItem[];
  onArrange: () => void;
}

export function PlanMenuButton({ plan, items, onArrange }: PlanMenuButtonProps): ReactElement {
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);
  const { copyPlan, isCopying } = useCopyPlan(plan, items);
  const deletePlan = useDeletePlan(plan, navigation.goBack);
  const exportActions = usePlanExportActions(plan, items);
  const openForm = (): void => navigation.navigate('PlanForm', { planId: plan.id });

  const arrangeAction: SheetAction = {
    label: 'Arrange my days',
    description: 'Nearby places together, up to 6 a day',
    icon: 'sparkles',
    accent: 'primary',
    onPress: onArrange,
  };
  const addDatesAction: SheetAction = {
    label: 'Export to calendar',
    description: 'Choose a start date first',
    icon: 'calendar-outline',
    onPress: openForm,
  };
  const actions: SheetAction[] = [
    ...(items.length > 0 ? [arrangeAction] : []),
    { label: 'Edit plan', icon: 'create-outline', onPress: openForm },
    {
      label: 'Duplicate',
      icon: 'copy-outline',
      onPress: () => copyPlan(formatPlanCopyName(plan.name)),
    },
    ...(plan.startDate ? [] : [addDatesAction]),
    ...exportActions,
    {
      label: 'Delete plan',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Plan options"
        isLoading={isCopying}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        isOpen={overlay === 'menu'}
        onClose={() => setOverlay(null)}
        title={plan.name}
        actions={actions}
      />
      <ConfirmDialog
        isOpen={overlay === 'delete'}
        title="Delete this plan?"
        message="Its places and notes go with it, and its link stops working. This can't be undone."
        confirmLabel="Delete"
        isDestructive
        isLoading={deletePlan.isPending}
        onConfirm={() => deletePlan.mutate(undefined, { onSettled: () => setOverlay(null) })}
        onClose={() => setOverlay(null)}
      />
    </>
  );
}
