import { getCountryName, listUnique, normalizePlaceName } from '@wayleaf/domain';

import { NAME_TYPE } from '../src/geo/tableFormat';
import cityAliases from './cityAliases.json';
import { FEATURE_CODE, type Place } from './places';

export interface SearchEntry {
  name: string;
  row: number;
  nameType: number;
}

const aliasesByCityId = new Map(cityAliases.map(({ cityId, aliases }) => [cityId, aliases]));

/** A search for "Bavaria" or "Maldives" offers the seat or the capital. */
function listGovernedAreaNames(place: Place, getRegion: (place: Place) => string | null): string[] {
  if (place.featureCode === FEATURE_CODE.capital) return [getCountryName(place.countryCode)];
  return place.featureCode === FEATURE_CODE.regionSeat ? [getRegion(place) ?? ''] : [];
}

function listPlaceEntries(place: Place, row: number, areaNames: string[]): SearchEntry[] {
  const toEntries = (names: string[], nameType: number, excludedNames: string[]): SearchEntry[] =>
    listUnique(names.map(normalizePlaceName))
      .filter((name) => name && !excludedNames.includes(name))
      .map((name) => ({ name, row, nameType }));
  const primaryEntries = toEntries(
    listUnique([place.name, place.asciiName]),
    NAME_TYPE.primary,
    [],
  );
  const primaryNames = primaryEntries.map(({ name }) => name);
  return [
    ...primaryEntries,
    ...toEntries(place.alternateNames, NAME_TYPE.alternate, primaryNames),
    ...toEntries(areaNames, NAME_TYPE.region, primaryNames),
    ...toEntries(aliasesByCityId.get(place.id) ?? [], NAME_TYPE.alias, []),
  ];
}

/** Sorted by UTF-16 code unit, the order in which the search compares names. */
export function buildSearchEntries(
  places: Place[],
  getRegion: (place: Place) => string | null,
): SearchEntry[] {
  return places
    .flatMap((place, row) => listPlaceEntries(place, row, listGovernedAreaNames(place, getRegion)))
    .sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)));
}
