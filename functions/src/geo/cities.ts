import type { City, Coordinate, GeocodeResult } from '@wayleaf/domain';

// Each module below reads its part of the city table when it is first imported.

export async function findCityById(cityId: string): Promise<City | null> {
  const { findCity } = await import('./cityTable');
  return findCity(cityId);
}

/** Best match first. `query` is a name or its start, optionally with a region or country. */
export async function findCitiesByQuery(query: string, limit = 10): Promise<City[]> {
  const { searchCityTable } = await import('./citySearch');
  return searchCityTable(query, limit);
}

/** The most prominent city with `name` as its whole name, in any language. */
export async function findCityByName(name: string, countryCode?: string): Promise<City | null> {
  const { findCityByExactName } = await import('./citySearch');
  return findCityByExactName(name, countryCode);
}

export async function geocodeCoordinate(coordinate: Coordinate): Promise<GeocodeResult> {
  const { reverseGeocode } = await import('./reverseGeocoder');
  return reverseGeocode(coordinate);
}
