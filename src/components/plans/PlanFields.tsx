import { formatQuantity, PLAN_MAX_DAYS, type PlanDetails } from '@wayleaf/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { FormTextField, Stepper } from '@/components/ui';

interface PlanFieldProps {
  control: Control<PlanDetails>;
}

export function PlanNameField({ control }: PlanFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="name"
      label="Plan name"
      placeholder="A long weekend away"
      autoCapitalize="sentences"
      returnKeyType="done"
    />
  );
}

export function PlanLengthField({ control }: PlanFieldProps): ReactElement {
  const { field } = useController({ control, name: 'days' });
  return (
    <Stepper
      label="Length"
      value={field.value}
      onChange={field.onChange}
      min={1}
      max={PLAN_MAX_DAYS}
      formatValue={(days) => formatQuantity(days, 'day')}
    />
  );
}
