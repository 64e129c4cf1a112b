import {
  clampNumber,
  toBoundingBox,
  type BoundingBox,
  type City,
  type Coordinate,
} from '@wayleaf/domain';

import { findLowerBound, readNumberColumn, readTableFile, readTextColumn } from './tableFiles';
import { getLongitudeDelta } from './spatialIndex';
import { CITY_COLUMNS, getUrbanRadiusKm, KM_PER_DEGREE, type Area } from './tableFormat';

const BBOX_RADIUS_KM = { min: 2, max: 25 };

const ids = readNumberColumn('id', CITY_COLUMNS.id);
const lats = readNumberColumn('lat', CITY_COLUMNS.lat);
const lngs = readNumberColumn('lng', CITY_COLUMNS.lng);
const areaIndexes = readNumberColumn('area', CITY_COLUMNS.area);
const names = readTextColumn('name');
const areas: Area[] = JSON.parse(readTableFile('areas.json').toString());

export const populations = readNumberColumn('population', CITY_COLUMNS.population);
export const nameCounts = readNumberColumn('nameCount', CITY_COLUMNS.nameCount);
export const cityRows = readNumberColumn('cityRow', CITY_COLUMNS.cityRow);

const roundDegrees = (degrees: number): number => Number(degrees.toFixed(4));

export function getArea(row: number): Area {
  return areas[areaIndexes[row]];
}

export function getCoordinate(row: number): Coordinate {
  return { lat: roundDegrees(lats[row]), lng: roundDegrees(lngs[row]) };
}

/** GeoNames has no bounds, so they are estimated from the population. */
function estimateBoundingBox(row: number): BoundingBox {
  const center = getCoordinate(row);
  const { min, max } = BBOX_RADIUS_KM;
  const diameterKm = 2 * clampNumber(getUrbanRadiusKm(populations[row]), min, max);
  return toBoundingBox({
    ...center,
    latDelta: diameterKm / KM_PER_DEGREE,
    lngDelta: getLongitudeDelta(diameterKm, center.lat),
  }).map(roundDegrees) as BoundingBox;
}

export function getCity(row: number): City {
  const { countryCode, region, timeZone } = getArea(row);
  return {
    id: String(ids[row]),
    name: names.getText(row),
    countryCode,
    ...getCoordinate(row),
    bbox: estimateBoundingBox(row),
    region,
    timeZone,
    population: populations[row],
  };
}

export function findCity(cityId: string): City | null {
  const row = findLowerBound(ids.length, (index) => ids[index] >= Number(cityId));
  return row < ids.length && String(ids[row]) === cityId ? getCity(row) : null;
}
