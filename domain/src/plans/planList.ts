import { groupBy, type CalendarDate } from '../common';
import type { PlanSummary } from './plan';
import { isUpcomingPlan } from './planDates';

/** Upcoming plans first, soonest first; then undated, then past ones, both in the given order. */
export function sortPlans<Source extends PlanSummary>(
  plans: readonly Source[],
  today: CalendarDate,
): Source[] {
  const upcomingPlans = plans
    .filter((plan) => isUpcomingPlan(plan, today))
    .sort((first, second) => (first.startDate ?? '').localeCompare(second.startDate ?? ''));
  const undatedPlans = plans.filter(({ startDate }) => !startDate);
  const pastPlans = plans.filter((plan) => plan.startDate && !isUpcomingPlan(plan, today));
  return [...upcomingPlans, ...undatedPlans, ...pastPlans];
}

/** One list for each city, in the order of `sortPlans`. */
export function groupPlansByCity<Source extends PlanSummary>(
  plans: readonly Source[],
  today: CalendarDate,
): Source[][] {
  return [...groupBy(sortPlans(plans, today), ({ city }) => city.id).values()];
}
