import { zodResolver } from '@hookform/resolvers/zod';
import {
  PLAN_DEFAULT_DAYS,
  planDetailsSchema,
  suggestPlanName,
  type PlanDetails,
} from '@wayleaf/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';

export function usePlanForm({
  city,
  name = city ? suggestPlanName(city) : '',
  startDate = null,
  days = PLAN_DEFAULT_DAYS,
}: Partial<PlanDetails>): UseFormReturn<PlanDetails> {
  return useForm<PlanDetails>({
    resolver: zodResolver(planDetailsSchema),
    defaultValues: { name, city, startDate, days },
  });
}
