import {
  findVisitedStops,
  PLAN_MAX_ITEMS,
  sortPlanItems,
  type CitySummary,
  type Insight,
  type Trip,
  type VisitedStop,
} from '@wayleaf/domain';
import { collection, limit, query, where } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchDocuments } from '@/services/common/documents';
import { fetchAllPhotos } from '@/services/trips/photos';

import { fetchPlanItems, fetchTripPlans } from './plans';

export interface ReviewSuggestion extends VisitedStop {
  city: CitySummary;
}

async function fetchReviewedPlaceNames(
  { firestore }: Backend,
  authorId: string,
  cityId: string,
): Promise<string[]> {
  const insights = await fetchDocuments<Insight>(
    query(
      collection(firestore, 'insights'),
      where('authorId', '==', authorId),
      where('cityId', '==', cityId),
      limit(PLAN_MAX_ITEMS),
    ),
  );
  return insights.map(({ placeName }) => placeName);
}

/** Omits places that the owner has posted about. Reads photos only when a plan overlaps the trip. */
export async function fetchReviewSuggestions(
  backend: Backend,
  trip: Trip,
): Promise<ReviewSuggestion[]> {
  const plans = await fetchTripPlans(backend, trip);
  if (plans.length === 0) return [];
  const { ownerId } = trip;
  const [photos, itemsByPlan, reviewedNamesByPlan] = await Promise.all([
    fetchAllPhotos(backend, { ownerId, tripId: trip.id }),
    Promise.all(plans.map(({ id }) => fetchPlanItems(backend, ownerId, id))),
    Promise.all(plans.map(({ city }) => fetchReviewedPlaceNames(backend, ownerId, city.id))),
  ]);
  const stops = findVisitedStops(itemsByPlan.flatMap(sortPlanItems), photos);
  return plans.flatMap(({ id, city }, index) =>
    stops
      .filter(({ item }) => item.planId === id)
      .filter(({ item }) => !reviewedNamesByPlan[index].includes(item.placeName))
      .map((stop) => ({ ...stop, city })),
  );
}
