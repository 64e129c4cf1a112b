import {
  findVisitedStops,
  sortPlanItems,
  type CitySummary,
  type Trip,
  type VisitedStop,
} from '@wayleaf/domain';

import type { Backend } from '@/services/common/backend';
import { fetchAllPhotos } from '@/services/trips/photos';

import { fetchPlanItems, fetchTripPlans } from './plans';

export interface ReviewSuggestion extends VisitedStop {
  city: CitySummary;
}

/** Reads the trip's photos only when a plan overlaps it. */
export async function fetchReviewSuggestions(
  backend: Backend,
  trip: Trip,
): Promise<ReviewSuggestion[]> {
  const plans = await fetchTripPlans(backend, trip);
  if (plans.length === 0) return [];
  const { ownerId } = trip;
  const [photos, itemsByPlan] = await Promise.all([
    fetchAllPhotos(backend, { ownerId, tripId: trip.id }),
    Promise.all(plans.map(({ id }) => fetchPlanItems(backend, ownerId, id))),
  ]);
  const stops = findVisitedStops(itemsByPlan.flatMap(sortPlanItems), photos);
  return plans.flatMap(({ id, city }) =>
    stops.filter(({ item }) => item.planId === id).map((stop) => ({ ...stop, city })),
  );
}
