import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A `YYYY-MM-DD` string. It names the same day in every time zone and sorts as text. */
export type CalendarDate = string;

/** Includes both days. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const calendarDateSchema = z.string().date('Choose a date.');

/** Returns midnight of `date` in the device's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Returns the day that `instant` falls on in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return format(instant, 'yyyy-MM-dd');
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** `pattern` is a date-fns format string. */
export function formatCalendarDate(date: CalendarDate, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(date), pattern);
}

/** Returns "May 1 – 6, 2026". A range across two years always shows both. */
export function formatDateRange(
  startDate: CalendarDate,
  endDate: CalendarDate,
  { includeYear = true } = {},
): string {
  if (startDate.slice(0, 4) !== endDate.slice(0, 4)) {
    return `${formatCalendarDate(startDate)} – ${formatCalendarDate(endDate)}`;
  }
  const start = formatCalendarDate(startDate, 'MMM d');
  const year = includeYear ? `, ${startDate.slice(0, 4)}` : '';
  if (startDate === endDate) return `${start}${year}`;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${start} – ${formatCalendarDate(endDate, isSameMonth ? 'd' : 'MMM d')}${year}`;
}
