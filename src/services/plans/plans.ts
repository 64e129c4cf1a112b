import {
  addCalendarDays,
  isPlanOfTrip,
  MAX_IN_FILTER_VALUES,
  PLAN_ITEM_QUERY_LIMIT,
  PLAN_MAX_DAYS,
  type Plan,
  type PlanItem,
  type Trip,
} from '@wayleaf/domain';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type DocumentReference,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchDocuments, fetchPage, type Page, type PageCursor } from '@/services/common/documents';

const PAGE_SIZE = 12;

export function getPlanReference({ firestore }: Backend, planId: string): DocumentReference {
  return doc(firestore, 'plans', planId);
}

function queryPlans(
  { firestore }: Backend,
  ownerId: string,
  ...constraints: QueryConstraint[]
): Query {
  return query(collection(firestore, 'plans'), where('ownerId', '==', ownerId), ...constraints);
}

/** Most recently changed first. */
export function fetchPlanPage(
  backend: Backend,
  ownerId: string,
  cursor: PageCursor | null,
): Promise<Page<Plan>> {
  return fetchPage(queryPlans(backend, ownerId), {
    orderField: 'updatedAt',
    direction: 'desc',
    pageSize: PAGE_SIZE,
    cursor,
  });
}

/** The most recently changed plans for one city. */
export function fetchCityPlans(backend: Backend, ownerId: string, cityId: string): Promise<Plan[]> {
  const inCity = where('cityId', '==', cityId);
  return fetchDocuments(
    queryPlans(backend, ownerId, inCity, orderBy('updatedAt', 'desc'), limit(PAGE_SIZE)),
  );
}

/** The plans that overlap the trip's cities and dates. */
export async function fetchTripPlans(backend: Backend, trip: Trip): Promise<Plan[]> {
  if (trip.cityIds.length === 0) return [];
  const plans = await fetchDocuments<Plan>(
    queryPlans(
      backend,
      trip.ownerId,
      where('cityId', 'in', trip.cityIds.slice(0, MAX_IN_FILTER_VALUES)),
      where('startDate', '>', addCalendarDays(trip.startDate, -PLAN_MAX_DAYS)),
      where('startDate', '<=', trip.endDate),
      limit(PAGE_SIZE),
    ),
  );
  return plans.filter((plan) => isPlanOfTrip(plan, trip));
}

export function fetchPlanItems(
  backend: Backend,
  ownerId: string,
  planId: string,
): Promise<PlanItem[]> {
  const items = collection(getPlanReference(backend, planId), 'items');
  return fetchDocuments(
    query(items, where('ownerId', '==', ownerId), limit(PLAN_ITEM_QUERY_LIMIT)),
  );
}
