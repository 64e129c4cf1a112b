import {
  countDaysBetween,
  formatCalendarDate,
  formatDateRange,
  formatQuantity,
  type CalendarDate,
} from '../common';
import { PLAN_NAME_MAX_LENGTH, type PlanSummary } from './plan';
import { findPlanDay, getPlanDayDate, getPlanEndDate, type PlanDates } from './planDates';

const WEEKDAY_COUNT = 7;

export function formatPlanDay(day: number | null): string {
  return day === null ? 'No day' : `Day ${day}`;
}

/** Returns "Sat 13"; "Sat, Mar 13" in a plan longer than a week; "Day 2" without a start date. */
export function formatPlanDayDate(plan: PlanDates, day: number): string {
  const date = getPlanDayDate(plan, day);
  if (!date) return formatPlanDay(day);
  return formatCalendarDate(date, plan.days > WEEKDAY_COUNT ? 'EEE, MMM d' : 'EEE d');
}

/** Returns "Mar 12 – 14 · 11 places", or "3 days · 11 places" without a start date. */
export function formatPlanSummary(plan: PlanSummary, today: CalendarDate): string {
  const { startDate, days, itemCount = 0 } = plan;
  const endDate = getPlanEndDate(plan);
  const includeYear = startDate?.slice(0, 4) !== today.slice(0, 4);
  const period =
    startDate && endDate
      ? formatDateRange(startDate, endDate, { includeYear })
      : formatQuantity(days, 'day');
  return `${period} · ${formatQuantity(itemCount, 'place')}`;
}

/** Returns "In 61 days", "Tomorrow" or "Today: day 2 of 3"; null for a past or undated plan. */
export function formatPlanCountdown(plan: PlanDates, today: CalendarDate): string | null {
  const currentDay = findPlanDay(plan, today);
  if (currentDay) return `Today: day ${currentDay} of ${plan.days}`;
  if (!plan.startDate || plan.startDate < today) return null;
  const dayCount = countDaysBetween(today, plan.startDate);
  return dayCount === 1 ? 'Tomorrow' : `In ${formatQuantity(dayCount, 'day')}`;
}

export function formatPlanCopyName(name: string): string {
  const copyName = `${name} (copy)`;
  return copyName.length <= PLAN_NAME_MAX_LENGTH ? copyName : name;
}
