import {
  countDaysBetween,
  formatCalendarDate,
  formatDateRange,
  formatQuantity,
  getCountryFlag,
  type CalendarDate,
  type Trip,
} from '@wayleaf/domain';

const MAX_FLAG_COUNT = 4;

/** Puts the flags of the trip's first countries before `text`. */
export function prefixFlags(
  { countryCodes }: { countryCodes: readonly string[] },
  text: string,
): string {
  return [...countryCodes.slice(0, MAX_FLAG_COUNT).map(getCountryFlag), text].join(' ');
}

/** Returns "Nov 3 – 16 · 4 cities · 182 photos". A single city is named, unless it is the title. */
export function formatTripFacts(trip: Trip, { includeYear = true } = {}): string {
  const { title, cities, cityIds, photoCount } = trip;
  const cityText =
    cityIds.length > 1 ? formatQuantity(cityIds.length, 'city', 'cities') : cities.at(0)?.name;
  return [
    formatDateRange(trip.startDate, trip.endDate, { includeYear }),
    cityText !== title && cityText,
    photoCount > 0 && formatQuantity(photoCount, 'photo'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns "Day 1 · Tue, Nov 3", or the full date for a day that is not part of `trip`. */
export function formatTripDay(date: CalendarDate, trip?: Trip): string {
  if (!trip || date < trip.startDate || date > trip.endDate) {
    return formatCalendarDate(date, 'EEE, MMM d, yyyy');
  }
  const dayNumber = countDaysBetween(trip.startDate, date) + 1;
  return `Day ${dayNumber} · ${formatCalendarDate(date, 'EEE, MMM d')}`;
}
