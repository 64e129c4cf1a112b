import {
  getCoordinateKey,
  MAX_GEOCODE_COORDINATES,
  normalizePlaceName,
  reverseGeocodeCoordinatesContract,
  roundCoordinate,
  searchCitiesContract,
  splitIntoChunks,
  type City,
  type Coordinate,
  type GeocodeResult,
} from '@wayleaf/domain';

import type { AccountStorage } from '@/services/common/accountStorage';
import type { Backend } from '@/services/common/backend';
import { callFunction } from '@/services/common/callFunction';

import { createRequestThrottle } from './requestThrottle';
import { createStoredCache } from './storedCache';

export interface Geocoder {
  /** One result per coordinate, in order. Sends one request per 200 uncached rounded coordinates. */
  geocodeCoordinates(coordinates: readonly Coordinate[]): Promise<GeocodeResult[]>;
  searchCities(query: string, signal?: AbortSignal): Promise<City[]>;
}

const REQUEST_INTERVAL_MS = 1000;
/** About 500 KB and 100 KB, well below Android's limit of 2 MB for a storage row. */
const MAX_CACHED_COORDINATES = 2000;
const MAX_CACHED_SEARCHES = 50;

export function createGeocoder(backend: Backend, storage: AccountStorage): Geocoder {
  const throttleGeocoding = createRequestThrottle(REQUEST_INTERVAL_MS);
  const throttleSearch = createRequestThrottle(REQUEST_INTERVAL_MS);
  const resultCache = createStoredCache<GeocodeResult>(storage, 'geocodes', MAX_CACHED_COORDINATES);
  const searchCache = createStoredCache<City[]>(storage, 'citySearches', MAX_CACHED_SEARCHES);

  async function fetchResults(coordinates: Coordinate[]): Promise<[string, GeocodeResult][]> {
    const { geocodeResults } = await throttleGeocoding(() =>
      callFunction(backend, reverseGeocodeCoordinatesContract, { coordinates }),
    );
    return geocodeResults.map((result, index) => [getCoordinateKey(coordinates[index]), result]);
  }

  return {
    async geocodeCoordinates(coordinates) {
      // A copy, because the cache may evict entries that this call still needs.
      const results = new Map(await resultCache.readEntries());
      const missingCoordinates = new Map(
        coordinates
          .map((coordinate) => [getCoordinateKey(coordinate), roundCoordinate(coordinate)] as const)
          .filter(([key]) => !results.has(key)),
      );
      const chunks = splitIntoChunks([...missingCoordinates.values()], MAX_GEOCODE_COORDINATES);
      for (const chunk of chunks) {
        const entries = await fetchResults(chunk);
        for (const [key, result] of entries) results.set(key, result);
        await resultCache.addEntries(entries);
      }
      return coordinates.map((coordinate) => results.get(getCoordinateKey(coordinate))!);
    },

    async searchCities(query, signal) {
      const key = normalizePlaceName(query);
      const cachedCities = (await searchCache.readEntries()).get(key);
      if (cachedCities) return cachedCities;
      const { cities } = await throttleSearch(
        () => callFunction(backend, searchCitiesContract, { query }),
        signal,
      );
      await searchCache.addEntries([[key, cities]]);
      return cities;
    },
  };
}
