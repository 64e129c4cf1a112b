import type { CitySummary } from '@wayleaf/domain';

import { PlanDetailScreen } from '@/screens/plans/PlanDetailScreen';
import { PlanFormScreen } from '@/screens/plans/PlanFormScreen';
import { SharedPlanScreen } from '@/screens/plans/SharedPlanScreen';

import type { RouteTable } from '../types';

export type PlansParams = {
  PlanForm: { planId?: string; city?: CitySummary } | undefined;
  PlanDetail: { planId: string };
  SharedPlan: { shareToken: string };
};

export const plansRoutes: RouteTable<PlansParams> = {
  PlanForm: { screen: PlanFormScreen, options: { animation: 'slide_from_bottom' } },
  PlanDetail: { screen: PlanDetailScreen },
  SharedPlan: { screen: SharedPlanScreen, path: 'plans/shared/:shareToken' },
};
