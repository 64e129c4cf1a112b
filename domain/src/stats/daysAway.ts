import { DAY_MS, type CalendarDate, type DateRange } from '../common';

// `Date.parse` reads a date without a time as UTC, where every day has 24 hours.
const toDayNumber = (date: CalendarDate): number => Date.parse(date) / DAY_MS;

function mergeOverlappingRanges(ranges: readonly DateRange[]): DateRange[] {
  const sortedRanges = [...ranges].sort((first, second) =>
    first.startDate < second.startDate ? -1 : 1,
  );
  const mergedRanges: DateRange[] = [];
  for (const { startDate, endDate } of sortedRanges) {
    const previous = mergedRanges.at(-1);
    if (!previous || startDate > previous.endDate) mergedRanges.push({ startDate, endDate });
    else if (endDate > previous.endDate) previous.endDate = endDate;
  }
  return mergedRanges;
}

/** Counts the days that at least one range includes, keyed by `YYYY`. */
export function countDaysAwayByYear(ranges: readonly DateRange[]): Map<string, number> {
  const dayCountByYear = new Map<string, number>();
  for (const { startDate, endDate } of mergeOverlappingRanges(ranges)) {
    const lastYear = Number(endDate.slice(0, 4));
    for (let yearNumber = Number(startDate.slice(0, 4)); yearNumber <= lastYear; yearNumber++) {
      const year = String(yearNumber).padStart(4, '0');
      const firstDay = Math.max(toDayNumber(startDate), toDayNumber(`${year}-01-01`));
      const lastDay = Math.min(toDayNumber(endDate), toDayNumber(`${year}-12-31`));
      dayCountByYear.set(year, (dayCountByYear.get(year) ?? 0) + lastDay - firstDay + 1);
    }
  }
  return dayCountByYear;
}
