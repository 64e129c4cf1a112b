// The city table is a directory with one file per column, so that loading it parses nothing.

export const CITY_COLUMNS = {
  /** GeoNames ids, ascending. */
  id: Uint32Array,
  lat: Float32Array,
  lng: Float32Array,
  population: Uint32Array,
  /** The number of alternate names, which tells a well-known town from its neighbours. */
  nameCount: Uint16Array,
  /** The row of the city that a district belongs to; otherwise the row itself. */
  cityRow: Uint32Array,
  /** Index into `areas.json`. */
  area: Uint16Array,
};

/** One entry per normalized name of a row, sorted by that name. */
export const SEARCH_COLUMNS = {
  searchRow: Uint32Array,
  searchNameType: Uint8Array,
};

/** `region` is a region's or country's name, on its seat. `alias` comes from `cityAliases.json`. */
export const NAME_TYPE = { primary: 0, alternate: 1, region: 2, alias: 3 } as const;

/** A place with at least this many alternate names is known abroad. */
export const MIN_WELL_KNOWN_NAME_COUNT = 20;

/** The attributes that many rows share. */
export interface Area {
  countryCode: string;
  region: string | null;
  /** The GeoNames first-level code, which is the postal abbreviation in the United States. */
  regionCode: string;
  timeZone: string;
}

/** One bit per cell, in rows from the north-west corner; set on land and in coastal waters. */
export const LAND_MASK = { cellsPerDegree: 10, width: 3600, height: 1800 } as const;

export const KM_PER_DEGREE = 111.2;
/** GeoNames has a population of 0 for many administrative seats. */
const MIN_POPULATION = 500;
const URBAN_RADIUS_KM_PER_ROOT_POPULATION = 0.012;

/** Estimates the extent of a built-up area: 1.2 km for 10,000 people, 12 km for a million. */
export function getUrbanRadiusKm(population: number): number {
  return URBAN_RADIUS_KM_PER_ROOT_POPULATION * Math.sqrt(Math.max(population, MIN_POPULATION));
}
