import { groupBy, type Coordinate } from '../common';
import { findCountry, fitRegion, getCountryRegion, type Continent, type MapRegion } from '../geo';
import type { PeriodStats, VisitedCountry } from './travelStats';

/** The widest region that a phone's map can show; it cannot zoom out to the whole world. */
const MAX_MAP_LNG_DELTA = 100;
const MIN_OVERVIEW_DELTA = 12;

export interface ContinentVisits {
  continent: Continent;
  countries: VisitedCountry[];
}

export function listCountryCodes({ countries }: Pick<PeriodStats, 'countries'>): string[] {
  return countries.map(({ countryCode }) => countryCode);
}

/** The continent with the most countries comes first. Unknown country codes are omitted. */
export function groupCountriesByContinent(countries: readonly VisitedCountry[]): ContinentVisits[] {
  return [...groupBy(countries, ({ countryCode }) => findCountry(countryCode)?.continent)]
    .flatMap(([continent, group]) => (continent ? [{ continent, countries: group }] : []))
    .sort((first, second) => second.countries.length - first.countries.length);
}

/** Fits the visited cities of `countries`, or the centre of a country that has none. */
export function fitVisitedCountries({ countries, cities }: Omit<PeriodStats, 'totals'>): MapRegion {
  const citiesByCountry = groupBy(cities, ({ countryCode }) => countryCode);
  const coordinates = countries.flatMap(
    ({ countryCode }): Coordinate[] =>
      citiesByCountry.get(countryCode) ?? [getCountryRegion(countryCode)],
  );
  return fitRegion(coordinates, MIN_OVERVIEW_DELTA);
}

/** Everything visited if a phone's map can show it; otherwise the most visited continent. */
export function getTravelMapRegion(stats: Omit<PeriodStats, 'totals'>): MapRegion {
  const region = fitVisitedCountries(stats);
  const topContinent = groupCountriesByContinent(stats.countries).at(0);
  if (!topContinent || region.lngDelta <= MAX_MAP_LNG_DELTA) return region;
  return fitVisitedCountries({ countries: topContinent.countries, cities: stats.cities });
}
