import {
  getCoordinateKey,
  getDistanceKm,
  type Coordinate,
  type GeocodeResult,
} from '@wayleaf/domain';
import KDBush from 'kdbush';

import { cityRows, getArea, getCity, getCoordinate, nameCounts, populations } from './cityTable';
import { findCountryCodeByBorders } from './countryBorders';
import { findRowsAround } from './spatialIndex';
import { readTableFile } from './tableFiles';
import { getUrbanRadiusKm, LAND_MASK } from './tableFormat';

interface NearbyPlace {
  row: number;
  distanceKm: number;
}

const SEARCH_RADIUS_KM = 45;
/** A coordinate this near a populated place is not open sea, even off an unmapped atoll. */
const COASTAL_DISTANCE_KM = 25;
const BORDER_TOWN_DISTANCE_KM = 3;
/** Covers the rounding of a coordinate to 2 decimals and an imprecise town centre. */
const TOWN_CENTER_RADIUS_KM = 1;
const ROUNDING_ERROR_KM = 0.5;
const WELL_KNOWN_NAME_COUNT = 40;
const RENOWN_EXPONENT = 0.25;
const DISTRICT_RADIUS_KM = 3;
/** How far beyond its built-up area a town still gives its name to a coordinate. */
const OUTSKIRTS_KM = 8;

const spatialIndex = KDBush.from(readTableFile('spatialIndex.bin').buffer);
const landMask = readTableFile('landMask.bin');

const isDistrict = ({ row }: NearbyPlace): boolean => cityRows[row] !== row;
const getRadiusKm = ({ row }: NearbyPlace): number => getUrbanRadiusKm(populations[row]);

function isLandOrCoast({ lat, lng }: Coordinate): boolean {
  const { cellsPerDegree, width, height } = LAND_MASK;
  const x = Math.floor((lng + 180) * cellsPerDegree) % width;
  const y = Math.min(height - 1, Math.floor((90 - lat) * cellsPerDegree));
  const cellIndex = y * width + x;
  return (landMask[cellIndex >> 3] & (1 << (cellIndex & 7))) !== 0;
}

/** Nearest first. */
function listNearbyPlaces(coordinate: Coordinate): NearbyPlace[] {
  return findRowsAround(spatialIndex, coordinate, SEARCH_RADIUS_KM)
    .map((row) => ({ row, distanceKm: getDistanceKm(coordinate, getCoordinate(row)) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

function findCountryCode(coordinate: Coordinate, nearest?: NearbyPlace): string | null {
  const borderCode = findCountryCodeByBorders(coordinate);
  if (!nearest || nearest.distanceKm > COASTAL_DISTANCE_KM) {
    return isLandOrCoast(coordinate) ? borderCode : null;
  }
  // The borders are simplified. GeoNames decides where they misplace the nearest town as well,
  // and where rounding alone separates the coordinate from it, as in the Vatican.
  const townCenter = getCoordinate(nearest.row);
  const isInNearestTown =
    getCoordinateKey(townCenter) === getCoordinateKey(coordinate) ||
    (nearest.distanceKm <= BORDER_TOWN_DISTANCE_KM &&
      findCountryCodeByBorders(townCenter) === borderCode);
  return isInNearestTown || !borderCode ? getArea(nearest.row).countryCode : borderCode;
}

/** Grows with a town's size and renown, and falls with its distance. */
function getAttraction(place: NearbyPlace): number {
  const renown = Math.min(nameCounts[place.row], WELL_KNOWN_NAME_COUNT) ** RENOWN_EXPONENT;
  return (getRadiusKm(place) * renown) / (place.distanceKm + ROUNDING_ERROR_KM);
}

/** `places` are those of one country, nearest first. */
function selectCityRow(places: NearbyPlace[]): number | null {
  const [nearest] = places;
  if (!nearest) return null;
  if (isDistrict(nearest) && nearest.distanceKm <= DISTRICT_RADIUS_KM) return cityRows[nearest.row];

  const towns = places.filter(
    (place) => !isDistrict(place) && place.distanceKm <= getRadiusKm(place) + OUTSKIRTS_KM,
  );
  const centeredTowns = towns.filter(({ distanceKm }) => distanceKm <= TOWN_CENTER_RADIUS_KM);
  const [best] = (centeredTowns.length > 0 ? centeredTowns : towns).sort(
    (a, b) => getAttraction(b) - getAttraction(a),
  );
  return best?.row ?? null;
}

export function reverseGeocode(coordinate: Coordinate): GeocodeResult {
  const places = listNearbyPlaces(coordinate);
  const countryCode = findCountryCode(coordinate, places[0]);
  const row = selectCityRow(places.filter(({ row }) => getArea(row).countryCode === countryCode));
  return { countryCode, city: row === null ? null : getCity(row) };
}
