import { z } from 'zod';

import {
  coordinateSchema,
  createTextSchema,
  roundCoordinate,
  type CallableContract,
  type Coordinate,
  type RateLimit,
} from '../common';
import type { City } from './city';

export const MAX_GEOCODE_COORDINATES = 200;
export const MAX_CITY_QUERY_LENGTH = 100;

/** One request a second on average; the window allows a short burst. */
const GEO_RATE_LIMIT: RateLimit = { maxCalls: 10, windowSeconds: 10 };

/** Both fields are null on open sea; only `city` is null far from any town. */
export interface GeocodeResult {
  countryCode: string | null;
  city: City | null;
}

export const reverseGeocodeCoordinatesContract = {
  name: 'reverseGeocodeCoordinates',
  request: z.object({ coordinates: z.array(coordinateSchema).max(MAX_GEOCODE_COORDINATES) }),
  response: z.custom<{ geocodeResults: GeocodeResult[] }>(),
  rateLimit: GEO_RATE_LIMIT,
} satisfies CallableContract;

export const searchCitiesContract = {
  name: 'searchCities',
  request: z.object({ query: createTextSchema({ max: MAX_CITY_QUERY_LENGTH }) }),
  response: z.custom<{ cities: City[] }>(),
  rateLimit: GEO_RATE_LIMIT,
} satisfies CallableContract;

/** Equal for coordinates that round to the same 2 decimals. */
export function getCoordinateKey(coordinate: Coordinate): string {
  const { lat, lng } = roundCoordinate(coordinate);
  return `${lat},${lng}`;
}
