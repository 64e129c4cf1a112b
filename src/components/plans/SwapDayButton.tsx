import {
  formatPlanDay,
  formatQuantity,
  listDayItems,
  listPlanDays,
  type PlanItem,
  type PlanSummary,
} from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { ActionSheet, Button, type SheetAction } from '@/components/ui';

interface SwapDayButtonProps {
  plan: PlanSummary;
  items: readonly PlanItem[];
  day: number;
  onSwap: (firstDay: number, secondDay: number) => void;
}

export function SwapDayButton({ plan, items, day, onSwap }: SwapDayButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const actions = listPlanDays(plan)
    .filter((otherDay) => otherDay !== day)
    .map((otherDay): SheetAction => ({
      label: formatPlanDay(otherDay),
      description: formatQuantity(listDayItems(items, otherDay).length, 'stop'),
      icon: 'calendar-outline',
      onPress: () => onSwap(day, otherDay),
    }));
  return (
    <>
      <Button
        variant="neutral"
        size="medium"
        icon="swap-horizontal"
        label="Swap with another day"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Swap day ${day} with`}
        actions={actions}
      />
    </>
  );
}
