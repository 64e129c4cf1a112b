import { listUnique } from '../common';
import { sortPlanItems } from './itemEdits';
import type { Plan, PlanItem } from './plan';

type PlanCounts = Required<Pick<Plan, 'itemCount' | 'insightIds'>>;

/** `storedInsightIds` keep their order, so the plan's cover stays the same. */
export function computePlanCounts(
  items: readonly PlanItem[],
  storedInsightIds: readonly string[] = [],
): PlanCounts {
  const linkedIds = sortPlanItems(items).flatMap(({ insightId }) => insightId ?? []);
  const keptIds = storedInsightIds.filter((insightId) => linkedIds.includes(insightId));
  return { itemCount: items.length, insightIds: listUnique([...keptIds, ...linkedIds]) };
}

/** Counts `items` until the server has counted the plan's latest change. */
export function applyPendingCounts(plan: Plan, items: readonly PlanItem[] | undefined): Plan {
  if (!items || plan.placesCountedAt === plan.placesUpdatedAt) return plan;
  return { ...plan, ...computePlanCounts(items, plan.insightIds) };
}
