import { addCalendarDays, countDaysBetween, type CalendarDate } from '../common';
import { sortPlanItems } from './itemEdits';
import type { PlanItem, PlanSummary } from './plan';

export type PlanDates = Pick<PlanSummary, 'startDate' | 'days'>;

/** Returns 1 to `days`. */
export function listPlanDays({ days }: Pick<PlanDates, 'days'>): number[] {
  return Array.from({ length: days }, (_, index) => index + 1);
}

export function getPlanDayDate({ startDate }: PlanDates, day: number): CalendarDate | null {
  return startDate && addCalendarDays(startDate, day - 1);
}

export function getPlanEndDate(plan: PlanDates): CalendarDate | null {
  return getPlanDayDate(plan, plan.days);
}

/** The one-based day that `date` falls on; null outside the plan and for a plan without dates. */
export function findPlanDay({ startDate, days }: PlanDates, date: CalendarDate): number | null {
  if (!startDate) return null;
  const day = countDaysBetween(startDate, date) + 1;
  return day >= 1 && day <= days ? day : null;
}

/** True for a dated plan whose last day is not before `today`. */
export function isUpcomingPlan(plan: PlanDates, today: CalendarDate): boolean {
  const endDate = getPlanEndDate(plan);
  return endDate !== null && endDate >= today;
}

/** The day that a plan opens on: today during the trip, otherwise the first that has items. */
export function getOpeningDay(
  plan: PlanDates,
  items: readonly PlanItem[],
  today: CalendarDate,
): number | null {
  const firstItem = sortPlanItems(items).at(0);
  return findPlanDay(plan, today) ?? (firstItem ? firstItem.day : 1);
}
