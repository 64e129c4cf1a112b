import type { Plan } from '@wayleaf/domain';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui';
import { usePlans } from '@/hooks/plans/usePlans';

interface OtherCityPlansProps {
  /** The plans that the sheet already shows. */
  excludedPlans: readonly Plan[];
  renderPlan: (plan: Plan) => ReactElement;
}

export function OtherCityPlans({
  excludedPlans,
  renderPlan,
}: OtherCityPlansProps): ReactElement | null {
  const plans = usePlans();
  const [isExpanded, setIsExpanded] = useState(false);
  const otherPlans = (plans.data ?? []).filter((plan) =>
    excludedPlans.every(({ id }) => id !== plan.id),
  );
  const hasMorePlans = plans.hasNextPage || (!isExpanded && otherPlans.length > 0);
  return (
    <>
      {isExpanded && otherPlans.map(renderPlan)}
      {hasMorePlans && (
        <Button
          variant="text"
          size="medium"
          label={isExpanded ? 'Show more plans' : 'Choose another plan'}
          isLoading={plans.isFetchingNextPage}
          className="-mx-1 -my-2 self-start"
          onPress={isExpanded ? plans.loadNextPage : () => setIsExpanded(true)}
        />
      )}
    </>
  );
}
