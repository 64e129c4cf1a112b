import { normalizePlaceName } from '@wayleaf/domain';

import { NAME_TYPE } from '../src/geo/tableFormat';
import type { Place } from './places';

export interface SearchEntry {
  name: string;
  row: number;
  nameType: number;
}

const REGION_SEAT_FEATURE_CODE = 'PPLA';

/** Adds the other spelling of "Saint" and "St". */
function listSpellings(name: string): string[] {
  const text = normalizePlaceName(name);
  return [text, text.replace(/^saint /, 'st '), text.replace(/^st /, 'saint ')];
}

function listPlaceEntries(place: Place, row: number, region: string | null): SearchEntry[] {
  const typeByName = new Map<string, number>();
  const addNames = (names: string[], nameType: number): void => {
    for (const name of names.flatMap(listSpellings)) {
      if (name && !typeByName.has(name)) typeByName.set(name, nameType);
    }
  };
  addNames([place.name, place.asciiName], NAME_TYPE.primary);
  addNames(place.alternateNames, NAME_TYPE.alternate);
  // A search for "Bali" or "Tuscany" offers the region's seat.
  if (region && place.featureCode === REGION_SEAT_FEATURE_CODE)
    addNames([region], NAME_TYPE.region);
  return [...typeByName].map(([name, nameType]) => ({ name, row, nameType }));
}

/** Sorted by UTF-16 code unit, the order in which the search compares names. */
export function buildSearchEntries(
  places: Place[],
  getRegion: (place: Place) => string | null,
): SearchEntry[] {
  return places
    .flatMap((place, row) => listPlaceEntries(place, row, getRegion(place)))
    .sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)));
}
