import { getDistanceKm, groupBy } from '@wayleaf/domain';
import type KDBush from 'kdbush';

import { findRowsAround } from '../src/geo/spatialIndex';
import { getUrbanRadiusKm, MIN_WELL_KNOWN_NAME_COUNT } from '../src/geo/tableFormat';
import { FEATURE_CODE, type Place } from './places';

/** A capital is a district only of a city this many times its size, as New Delhi is of Delhi. */
const MIN_CAPITAL_RATIO = 20;
/** Level 0 is the country, which is the city in Hong Kong and Singapore. */
const ADMIN_LEVELS = [0, 1, 2, 3, 4];
/** Smaller towns absorb only the places that GeoNames marks as sections. */
const MIN_CITY_POPULATION = 50_000;
const MIN_TOWN_POPULATION = 5000;
const MIN_SECTION_DISTANCE_KM = 4;
/** A reach is a multiple of the city's urban radius. */
const SECTION_REACH = 1.6;
const DIVISION_REACH = 1.2;
/**
 * A division is the city itself if `minCompactShare` of its places lie within `DIVISION_REACH`.
 * Within `coreReach`, a place is a district unless its codes say otherwise.
 */
const DEFAULT_LIMITS = { minCompactShare: 0.6, coreReach: 0.6 };
/** A county around a large city holds independent towns, such as Santa Monica. */
const US_COUNTY_LIMITS = { minCompactShare: 0.9, coreReach: 0.5 };
/** Below this size, a subdivision with a code of its own is a neighbour and not a borough. */
const MIN_METROPOLIS_POPULATION = 3_000_000;
/** A place with at most this many alternate names is little known beyond its own area. */
const MAX_MINOR_NAME_COUNT = 1;
const MINOR_SUBURB_REACH = 0.8;
/** A little-known place ranks below a city that is up to this many times smaller. */
const MAX_DUPLICATE_RATIO = 2;
/** Here the second level is the municipality, and deeper codes are its wards or parishes. */
const COUNTRIES_WITH_WARD_CODES = ['CN', 'JP', 'KR', 'PT', 'TW'];

/** Unincorporated areas that go by a city's name, which nothing in the table shows. */
const CITY_ID_BY_DISTRICT_ID = new Map([
  // Paradise and Winchester hold the Las Vegas Strip.
  [5509952, 5506956],
  [5515345, 5506956],
]);

const getDivisionKey = ({ countryCode, adminCodes }: Place, level: number): string =>
  [countryCode, ...adminCodes.slice(0, level)].join('.');

const getLimits = ({ countryCode, adminCodes }: Place): typeof DEFAULT_LIMITS =>
  countryCode === 'US' && adminCodes[1] ? US_COUNTY_LIMITS : DEFAULT_LIMITS;

const isMinor = (place: Place): boolean => place.alternateNames.length <= MAX_MINOR_NAME_COUNT;

/** Travelers name the city for its little-known suburbs, even those that are municipalities. */
function isMinorSuburbOf(place: Place, city: Place): boolean {
  const isCityOfItsOwn =
    place.population >= MIN_CITY_POPULATION && place.population < city.population;
  return (
    isMinor(place) && !isCityOfItsOwn && city.alternateNames.length >= MIN_WELL_KNOWN_NAME_COUNT
  );
}

/** GeoNames gives some districts their whole city's population, as it does New South Memphis. */
function getRankingPopulation(place: Place): number {
  return isMinor(place) ? place.population / MAX_DUPLICATE_RATIO : place.population;
}

function hasConflictingDivision(place: Place, city: Place): boolean {
  return place.adminCodes.some(
    (code, index) => code && city.adminCodes[index] && code !== city.adminCodes[index],
  );
}

/** The level of the widest division that consists of `city` alone, such as Greater London. */
function findCityLevel(
  city: Place,
  neighbors: Place[],
  divisions: Map<string, Place[]>[],
): number | undefined {
  const reachKm = getUrbanRadiusKm(city.population) * DIVISION_REACH;
  const { minCompactShare } = getLimits(city);
  const nearPlaces = neighbors.filter((place) => getDistanceKm(place, city) <= reachKm);
  return ADMIN_LEVELS.find((level) => {
    if (level > 0 && !city.adminCodes[level - 1]) return false;
    const key = getDivisionKey(city, level);
    const members = divisions[level].get(key) ?? [];
    const nearCount = nearPlaces.filter((place) => getDivisionKey(place, level) === key).length;
    return nearCount >= members.length * minCompactShare;
  });
}

function isDistrictOf(place: Place, city: Place, cityLevel: number | undefined): boolean {
  const radiusKm = getUrbanRadiusKm(city.population);
  const distanceKm = getDistanceKm(place, city);
  if (place.featureCode === FEATURE_CODE.section) {
    return distanceKm <= Math.max(MIN_SECTION_DISTANCE_KM, radiusKm * SECTION_REACH);
  }
  if (city.population < MIN_CITY_POPULATION) return false;
  const isOtherMunicipality = hasConflictingDivision(place, city);
  if (isMinorSuburbOf(place, city) && distanceKm <= radiusKm * MINOR_SUBURB_REACH) return true;
  // GeoNames lists the seats of a city's wards without a population.
  if (place.population === 0 && !isOtherMunicipality && distanceKm <= radiusKm) return true;
  if (
    cityLevel !== undefined &&
    getDivisionKey(place, cityLevel) === getDivisionKey(city, cityLevel)
  ) {
    const hasBoroughs =
      cityLevel <= 1 ||
      city.population >= MIN_METROPOLIS_POPULATION ||
      COUNTRIES_WITH_WARD_CODES.includes(city.countryCode);
    return distanceKm <= radiusKm * DIVISION_REACH && (hasBoroughs || !isOtherMunicipality);
  }
  return distanceKm <= radiusKm * getLimits(city).coreReach && !isOtherMunicipality;
}

/**
 * Returns, for each row, the row of the city that it is a district of, or the row itself. The
 * feature code does not suffice: Brooklyn is a county seat, and Shibuya a municipality.
 */
export function assignCityRows(places: Place[], spatialIndex: KDBush): number[] {
  const divisions = ADMIN_LEVELS.map((level) =>
    groupBy(places, (place) => getDivisionKey(place, level)),
  );
  const cityRows = places.map((place, row) => {
    const cityId = CITY_ID_BY_DISTRICT_ID.get(place.id);
    return cityId ? places.findIndex(({ id }) => id === cityId) : row;
  });
  const bestScores = cityRows.map((cityRow, row) => (cityRow === row ? Infinity : 0));
  const rowsByPopulation = [...places.keys()]
    .filter((row) => places[row].population >= MIN_TOWN_POPULATION)
    .sort((a, b) => getRankingPopulation(places[b]) - getRankingPopulation(places[a]));

  for (const cityRow of rowsByPopulation) {
    const city = places[cityRow];
    if (cityRows[cityRow] !== cityRow || city.featureCode === FEATURE_CODE.section) continue;
    const radiusKm = getUrbanRadiusKm(city.population);
    const reachKm = Math.max(MIN_SECTION_DISTANCE_KM, radiusKm * SECTION_REACH);
    const neighborRows = findRowsAround(spatialIndex, city, reachKm);
    const neighbors = neighborRows.map((row) => places[row]);
    const cityLevel =
      city.population >= MIN_CITY_POPULATION
        ? findCityLevel(city, neighbors, divisions)
        : undefined;
    for (const row of neighborRows) {
      const place = places[row];
      const sizeRatio = place.featureCode === FEATURE_CODE.capital ? MIN_CAPITAL_RATIO : 1;
      const isCandidate =
        place.countryCode === city.countryCode &&
        getRankingPopulation(place) * sizeRatio < getRankingPopulation(city);
      if (!isCandidate || !isDistrictOf(place, city, cityLevel)) continue;
      const score = getDistanceKm(place, city) / radiusKm;
      if (score < bestScores[row]) [bestScores[row], cityRows[row]] = [score, cityRow];
    }
  }
  return cityRows;
}
