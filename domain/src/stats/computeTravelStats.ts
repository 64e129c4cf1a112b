import { getRouteLengthKm, groupBy } from '../common';
import type { Trip } from '../trips';
import { countDaysAwayByYear } from './daysAway';
import type { TravelStats, TravelTotals, VisitCounts } from './travelStats';

/** Keeps a stats document below Firestore's 1 MiB. The totals count every city regardless. */
const STATS_MAX_CITY_COUNT = 4000;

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

interface PlaceVisits<Place> {
  id: string;
  place: Place;
  /** One entry for each trip to the place. */
  years: string[];
}

/** Most visited first. `listPlaces` keys a trip's places by id, so each counts once for a trip. */
function rankPlaces<Place>(
  trips: readonly StatsTrip[],
  listPlaces: (trip: StatsTrip) => Map<string, Place>,
): PlaceVisits<Place>[] {
  const visitsById = new Map<string, PlaceVisits<Place>>();
  for (const trip of trips) {
    const year = getTripYear(trip);
    for (const [id, place] of listPlaces(trip)) {
      const visits = visitsById.get(id);
      if (visits) visits.years.push(year);
      else visitsById.set(id, { id, place, years: [year] });
    }
  }
  return [...visitsById.values()].sort(
    (first, second) => second.years.length - first.years.length || (first.id < second.id ? -1 : 1),
  );
}

function addVisitCounts<Place>({ place, years }: PlaceVisits<Place>): Place & VisitCounts {
  const tripCountByYear: Record<string, number> = {};
  for (const year of years) tripCountByYear[year] = (tripCountByYear[year] ?? 0) + 1;
  return { ...place, tripCount: years.length, tripCountByYear };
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
    countries: rankPlaces(
      trips,
      (trip) => new Map(trip.countryCodes.map((countryCode) => [countryCode, { countryCode }])),
    ).map(addVisitCounts),
    cities: rankPlaces(trips, (trip) => new Map(trip.cities.map((city) => [city.id, city])))
      .slice(0, STATS_MAX_CITY_COUNT)
      .map(addVisitCounts),
  };
}
