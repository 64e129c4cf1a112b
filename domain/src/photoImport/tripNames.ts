import { listUnique } from '../common';
import { getCountryName, type CitySummary } from '../geo';
import { TRIP_TITLE_MAX_LENGTH } from '../trips';

interface VisitedLocation {
  countryCode: string;
  city: { name: string } | null;
}

function joinNames(names: readonly string[]): string {
  if (names.length === 1) return names[0];
  if (names.length > 3) return `${names[0]}, ${names[1]} & ${names.length - 2} more`;
  return `${names.slice(0, -1).join(', ')} & ${names[names.length - 1]}`;
}

/** Names a trip after its one or two cities, otherwise after its countries, in visiting order. */
export function createTripName(locations: readonly VisitedLocation[]): string {
  const countryCodes = listUnique(locations.map(({ countryCode }) => countryCode));
  const cityLocations = locations.filter(({ city }) => city !== null);
  const cityNames = listUnique(locations.flatMap(({ city }) => city?.name ?? []));
  const hasCityInEveryCountry =
    new Set(cityLocations.map(({ countryCode }) => countryCode)).size === countryCodes.length;
  const names =
    cityNames.length <= 2 && hasCityInEveryCountry ? cityNames : countryCodes.map(getCountryName);
  const name = joinNames(names);
  return name.length > TRIP_TITLE_MAX_LENGTH
    ? `${name.slice(0, TRIP_TITLE_MAX_LENGTH - 1).trimEnd()}…`
    : name;
}

export function createRouteName(cities: readonly CitySummary[]): string {
  return createTripName(cities.map((city) => ({ city, countryCode: city.countryCode })));
}
