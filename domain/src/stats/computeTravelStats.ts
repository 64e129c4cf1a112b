import { getRouteLengthKm, groupBy } from '../common';
import type { Trip } from '../trips';
import { countDaysAwayByYear } from './daysAway';
import type { TravelStats, TravelTotals, VisitCounts } from './travelStats';

/** Keeps a stats document below Firestore's 1 MiB. The totals count every city regardless. */
export const STATS_MAX_CITY_COUNT = 4000;

export const STATS_TRIP_FIELDS = [
  'startDate',
  'endDate',
  'countryCodes',
  'cities',
  'photoCount',
] as const;

export type StatsTrip = Pick<Trip, (typeof STATS_TRIP_FIELDS)[number]>;

export function getTripYear({ startDate }: Pick<Trip, 'startDate'>): string {
  return startDate.slice(0, 4);
}

const sumValues = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

function computeTotals(trips: readonly StatsTrip[], dayCount: number): TravelTotals {
  return {
    countryCount: new Set(trips.flatMap((trip) => trip.countryCodes)).size,
    cityCount: new Set(trips.flatMap((trip) => trip.cities.map((city) => city.id))).size,
    tripCount: trips.length,
    photoCount: sumValues(trips.map((trip) => trip.photoCount)),
    dayCount,
    distanceKm: Math.round(sumValues(trips.map((trip) => getRouteLengthKm(trip.cities)))),
  };
}

/** `listPlaces` returns a trip's places by id, so a place counts once for each trip. */
function countVisits<Place extends object>(
  trips: readonly StatsTrip[],
  listPlaces: (trip: StatsTrip) => Map<string, Place>,
): (Place & VisitCounts)[] {
  const visitsById = new Map<string, Place & VisitCounts>();
  for (const trip of trips) {
    const year = getTripYear(trip);
    for (const [id, place] of listPlaces(trip)) {
      const visits: Place & VisitCounts = visitsById.get(id) ?? {
        ...place,
        tripCount: 0,
        tripCountByYear: {},
      };
      visits.tripCount += 1;
      visits.tripCountByYear[year] = (visits.tripCountByYear[year] ?? 0) + 1;
      visitsById.set(id, visits);
    }
  }
  return [...visitsById]
    .sort(
      ([firstId, first], [secondId, second]) =>
        second.tripCount - first.tripCount || (firstId < secondId ? -1 : 1),
    )
    .map(([, visits]) => visits);
}

export function computeTravelStats(trips: readonly StatsTrip[]): TravelStats {
  const dayCountByYear = countDaysAwayByYear(trips);
  const tripsByYear = groupBy(trips, getTripYear);
  return {
    totals: computeTotals(trips, sumValues([...dayCountByYear.values()])),
    totalsByYear: Object.fromEntries(
      [...dayCountByYear].map(([year, dayCount]) => [
        year,
        computeTotals(tripsByYear.get(year) ?? [], dayCount),
      ]),
    ),
    countries: countVisits(
      trips,
      (trip) => new Map(trip.countryCodes.map((countryCode) => [countryCode, { countryCode }])),
    ),
    cities: countVisits(trips, (trip) => new Map(trip.cities.map((city) => [city.id, city]))).slice(
      0,
      STATS_MAX_CITY_COUNT,
    ),
  };
}
