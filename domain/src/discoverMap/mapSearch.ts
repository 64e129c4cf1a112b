import type { Category } from '../common';
import {
  createRegion,
  isInBoundingBox,
  toRegion,
  type BoundingBox,
  type City,
  type CitySummary,
  type MapRegion,
} from '../geo';
import type { Insight } from '../insights';

const MAP_CACHE_MAX_COUNT = 100;
/** About 13 km from north to south, for a city whose extent is not known. */
const CITY_DELTA_DEGREES = 0.12;

export interface MapSearch {
  bbox: BoundingBox;
  category: Category | null;
}

export function getCityRegion(city: City | CitySummary): MapRegion {
  return 'bbox' in city ? toRegion(city.bbox) : createRegion(city, CITY_DELTA_DEGREES);
}

/** Estimates what a Mercator map with this ratio of width to height shows when it fits `region`. */
export function expandRegion(region: MapRegion, aspectRatio: number): MapRegion {
  const lngPerLat = aspectRatio / Math.cos((region.lat * Math.PI) / 180);
  return {
    ...region,
    latDelta: Math.min(180, Math.max(region.latDelta, region.lngDelta / lngPerLat)),
    lngDelta: Math.min(360, Math.max(region.lngDelta, region.latDelta * lngPerLat)),
  };
}

export function matchesCategory(insight: Insight, category: Category | null): boolean {
  return category === null || insight.category === category;
}

/** Cached insights that `search` covered but did not return are dropped: they may be hidden now. */
export function mergeMapCache(
  cachedInsights: readonly Insight[],
  results: readonly Insight[],
  { bbox, category }: MapSearch,
): Insight[] {
  const resultIds = new Set(results.map(({ id }) => id));
  const otherInsights = cachedInsights.filter(
    (insight) =>
      !resultIds.has(insight.id) &&
      !(isInBoundingBox(insight, bbox) && matchesCategory(insight, category)),
  );
  return [...results, ...otherInsights].slice(0, MAP_CACHE_MAX_COUNT);
}
