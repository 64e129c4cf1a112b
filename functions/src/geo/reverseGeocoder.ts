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
/** A city of this size keeps the inner half of its built-up area beside a larger neighbour. */
const MIN_TWIN_CITY_POPULATION = 150_000;
const ROUNDING_ERROR_KM = 0.5;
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

/** Grows with a town's size and falls with its distance. */
function getTownScore(place: NearbyPlace): number {
  return getRadiusKm(place) / (place.distanceKm + ROUNDING_ERROR_KM);
}

/** Between centres that the rounding cannot tell apart, the better-known town is the likelier. */
function getCenterScore(place: NearbyPlace): number {
  return getTownScore(place) * Math.sqrt(nameCounts[place.row]);
}

function findBestRow(places: NearbyPlace[], getScore: typeof getTownScore): number | null {
  return [...places].sort((a, b) => getScore(b) - getScore(a))[0]?.row ?? null;
}

/** `places` are those of one country, nearest first. */
function selectCityRow(places: NearbyPlace[]): number | null {
  const [nearest] = places;
  if (!nearest) return null;
  if (isDistrict(nearest) && nearest.distanceKm <= DISTRICT_RADIUS_KM) return cityRows[nearest.row];
  if (
    populations[nearest.row] >= MIN_TWIN_CITY_POPULATION &&
    nearest.distanceKm <= getRadiusKm(nearest) / 2
  ) {
    return cityRows[nearest.row];
  }

  const towns = places.filter(
    (place) => !isDistrict(place) && place.distanceKm <= getRadiusKm(place) + OUTSKIRTS_KM,
  );
  // A town's own centre belongs to it, however large its neighbour is.
  const centeredTowns = towns.filter(({ distanceKm }) => distanceKm <= TOWN_CENTER_RADIUS_KM);
  return findBestRow(centeredTowns, getCenterScore) ?? findBestRow(towns, getTownScore);
}

export function reverseGeocode(coordinate: Coordinate): GeocodeResult {
  const places = listNearbyPlaces(coordinate);
  const countryCode = findCountryCode(coordinate, places[0]);
  const row = selectCityRow(places.filter(({ row }) => getArea(row).countryCode === countryCode));
  return { countryCode, city: row === null ? null : getCity(row) };
}
