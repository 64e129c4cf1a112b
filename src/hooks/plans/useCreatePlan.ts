// SCAFFOLD (plans)
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CitySummary, PlanPlace } from '@wayleaf/domain';

export interface NewPlan {
  planId: string;
  name: string;
  city: CitySummary;
  startDate: string | null;
  days: number;
  places: (PlanPlace & { day: number | null })[];
}

/** Creates a plan with its items in one batch; safe to repeat with one `planId`. */
export function useCreatePlan(): UseMutationResult<void, Error, NewPlan> {
  return useMutation({ mutationFn: async (_plan: NewPlan) => {} });
}
