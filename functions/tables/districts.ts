import { getDistanceKm, groupBy } from '@wayleaf/domain';
import type KDBush from 'kdbush';

import { findRowsAround } from '../src/geo/spatialIndex';
import { getUrbanRadiusKm } from '../src/geo/tableFormat';
import type { Place } from './places';

const SECTION_FEATURE_CODE = 'PPLX';
const ADMIN_LEVELS = [1, 2, 3, 4];
/** Smaller towns absorb only the places that GeoNames marks as sections. */
const MIN_CITY_POPULATION = 50_000;
const MIN_TOWN_POPULATION = 5000;
const MIN_SECTION_DISTANCE_KM = 4;
/** The following three are multiples of the city's urban radius. */
const SECTION_REACH = 1.6;
const DIVISION_REACH = 1.2;
const CORE_REACH = 0.6;
/** A division is the city itself if this share of its places lies within `DIVISION_REACH`. */
const MIN_COMPACT_SHARE = 0.6;
/** A county around a large city holds independent towns, such as Santa Monica. */
const MIN_COMPACT_SHARE_IN_US = 0.9;
const MIN_METROPOLIS_POPULATION = 3_000_000;

const getDivisionKey = ({ countryCode, adminCodes }: Place, level: number): string =>
  [countryCode, ...adminCodes.slice(0, level)].join('.');

function hasConflictingDivision(place: Place, city: Place): boolean {
  return place.adminCodes.some(
    (code, index) => code && city.adminCodes[index] && code !== city.adminCodes[index],
  );
}

/** The level of the widest division that consists of `city` alone, such as Greater London. */
function findCityLevel(city: Place, divisions: Map<string, Place[]>[]): number | undefined {
  const reachKm = getUrbanRadiusKm(city.population) * DIVISION_REACH;
  const minShare = city.countryCode === 'US' ? MIN_COMPACT_SHARE_IN_US : MIN_COMPACT_SHARE;
  return ADMIN_LEVELS.find((level) => {
    if (!city.adminCodes[level - 1]) return false;
    const members = divisions[level - 1].get(getDivisionKey(city, level)) ?? [];
    const nearCount = members.filter((member) => getDistanceKm(member, city) <= reachKm).length;
    return nearCount >= members.length * minShare;
  });
}

function isDistrictOf(place: Place, city: Place, cityLevel: number | undefined): boolean {
  const radiusKm = getUrbanRadiusKm(city.population);
  const distanceKm = getDistanceKm(place, city);
  if (place.featureCode === SECTION_FEATURE_CODE) {
    return distanceKm <= Math.max(MIN_SECTION_DISTANCE_KM, radiusKm * SECTION_REACH);
  }
  if (city.population < MIN_CITY_POPULATION) return false;
  const isOtherMunicipality = hasConflictingDivision(place, city);
  if (cityLevel && getDivisionKey(place, cityLevel) === getDivisionKey(city, cityLevel)) {
    // Only a city-state or a metropolis consists of several municipalities.
    const hasBoroughs = cityLevel === 1 || city.population >= MIN_METROPOLIS_POPULATION;
    return distanceKm <= radiusKm * DIVISION_REACH && (hasBoroughs || !isOtherMunicipality);
  }
  return distanceKm <= radiusKm * CORE_REACH && !isOtherMunicipality;
}

/**
 * Returns, for each row, the row of the city that it is a district of, or the row itself. The
 * feature code does not suffice: Brooklyn is a county seat, and Shibuya a municipality.
 */
export function assignCityRows(places: Place[], spatialIndex: KDBush): number[] {
  const divisions = ADMIN_LEVELS.map((level) =>
    groupBy(places, (place) => getDivisionKey(place, level)),
  );
  const cityRows = places.map((_, row) => row);
  const bestScores = places.map(() => Infinity);
  const rowsByPopulation = cityRows
    .filter((row) => places[row].population >= MIN_TOWN_POPULATION)
    .sort((a, b) => places[b].population - places[a].population);

  for (const cityRow of rowsByPopulation) {
    const city = places[cityRow];
    if (cityRows[cityRow] !== cityRow || city.featureCode === SECTION_FEATURE_CODE) continue;
    const radiusKm = getUrbanRadiusKm(city.population);
    const cityLevel =
      city.population >= MIN_CITY_POPULATION ? findCityLevel(city, divisions) : undefined;
    const reachKm = Math.max(MIN_SECTION_DISTANCE_KM, radiusKm * SECTION_REACH);
    for (const row of findRowsAround(spatialIndex, city, reachKm)) {
      const place = places[row];
      const isCandidate =
        place.countryCode === city.countryCode &&
        place.population < city.population &&
        place.featureCode !== 'PPLC';
      if (!isCandidate || !isDistrictOf(place, city, cityLevel)) continue;
      const score = getDistanceKm(place, city) / radiusKm;
      if (score < bestScores[row]) [bestScores[row], cityRows[row]] = [score, cityRow];
    }
  }
  return cityRows;
}
