import type { CitySummary } from '../geo';

export type StatsAudience = 'public' | 'private';

export interface TravelTotals {
  countryCount: number;
  cityCount: number;
  tripCount: number;
  photoCount: number;
  /** Days away. A day that several trips share counts once. */
  dayCount: number;
  /** The summed length of the trips' routes, in whole kilometres. */
  distanceKm: number;
}

export interface VisitCounts {
  tripCount: number;
  /** Keyed by `YYYY`; years without a visit are absent. */
  tripCountByYear: Record<string, number>;
}

export type VisitedCountry = VisitCounts & { countryCode: string };
export type VisitedCity = VisitCounts & CitySummary;

/** `countries` and `cities` are sorted by `tripCount`, highest first. */
export interface PeriodStats {
  totals: TravelTotals;
  countries: VisitedCountry[];
  cities: VisitedCity[];
}

/** `users/{uid}/stats/{audience}` */
export interface TravelStats extends PeriodStats {
  /** Keyed by `YYYY`. A trip counts in the year it starts; its days count in their own year. */
  totalsByYear: Record<string, TravelTotals>;
}

/** The stats of a user without trips, who has no stats documents. */
export const EMPTY_TRAVEL_STATS: TravelStats = {
  totals: {
    countryCount: 0,
    cityCount: 0,
    tripCount: 0,
    photoCount: 0,
    dayCount: 0,
    distanceKm: 0,
  },
  totalsByYear: {},
  countries: [],
  cities: [],
};

/** `trips` may be only the first pages of the user's trips. */
export function hasUncountedTrips(
  trips: readonly { photoCount: number }[],
  { totals }: PeriodStats,
): boolean {
  const photoCount = trips.reduce((sum, trip) => sum + trip.photoCount, 0);
  return trips.length > totals.tripCount || photoCount > totals.photoCount;
}

/** Newest first. */
export function listStatsYears({ totalsByYear }: TravelStats): string[] {
  return Object.keys(totalsByYear).sort().reverse();
}

function selectVisitsInYear<Visit extends VisitCounts>(visits: Visit[], year: string): Visit[] {
  return visits
    .filter((visit) => year in visit.tripCountByYear)
    .map((visit) => ({ ...visit, tripCount: visit.tripCountByYear[year] }))
    .sort((first, second) => second.tripCount - first.tripCount);
}

/** Narrows `stats` to one year. A null `year` selects all time. */
export function selectStatsPeriod(stats: TravelStats, year: string | null): PeriodStats {
  if (year === null) return stats;
  return {
    totals: stats.totalsByYear[year] ?? EMPTY_TRAVEL_STATS.totals,
    countries: selectVisitsInYear(stats.countries, year),
    cities: selectVisitsInYear(stats.cities, year),
  };
}
