import { getDistanceKm } from '../common';
import type { Photo, Trip } from '../trips';
import { getPlaceKey, type PlanItem, type PlanSummary } from './plan';
import { getPlanEndDate } from './planDates';

/** Rounding a photo's coordinates to 2 decimals moves it by up to this distance. */
const PHOTO_RADIUS_KM = 0.8;
const SUGGESTED_PHOTO_COUNT = 3;

export interface VisitedStop {
  item: PlanItem;
  photoCount: number;
  /** The nearest uploaded photos, nearest first. */
  photoMediaIds: string[];
}

export function isPlanOfTrip(
  plan: PlanSummary,
  trip: Pick<Trip, 'cityIds' | 'startDate' | 'endDate'>,
): boolean {
  const endDate = getPlanEndDate(plan);
  if (!plan.startDate || !endDate || !trip.cityIds.includes(plan.city.id)) return false;
  return plan.startDate <= trip.endDate && endDate >= trip.startDate;
}

function listNearbyPhotos(item: PlanItem, photos: readonly Photo[]): Photo[] {
  return photos
    .flatMap((photo) => {
      const { lat, lng, isCityCorrected } = photo;
      // A corrected photo has the coordinates of its city's centre.
      if (lat === null || lng === null || isCityCorrected) return [];
      return { photo, distanceKm: getDistanceKm(item, { lat, lng }) };
    })
    .filter(({ distanceKm }) => distanceKm <= PHOTO_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ photo }) => photo);
}

/** The places among `items` that a photo was taken near, each once. */
export function findVisitedStops(
  items: readonly PlanItem[],
  photos: readonly Photo[],
): VisitedStop[] {
  const itemByPlaceKey = new Map(items.map((item) => [getPlaceKey(item), item]));
  return [...itemByPlaceKey.values()].flatMap((item) => {
    const nearbyPhotos = listNearbyPhotos(item, photos);
    if (nearbyPhotos.length === 0) return [];
    const photoMediaIds = nearbyPhotos
      .filter(({ status }) => status === 'ready')
      .slice(0, SUGGESTED_PHOTO_COUNT)
      .map(({ mediaId }) => mediaId);
    return { item, photoCount: nearbyPhotos.length, photoMediaIds };
  });
}
