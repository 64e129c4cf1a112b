import {
  sanitizeTripCities,
  toUserSummary,
  type FolloweeCities,
  type Trip,
  type UserSummary,
} from '@wayleaf/domain';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchDocuments, fetchPage, type Page, type PageCursor } from '@/services/common/documents';
import { ignorePermissionDenied } from '@/services/common/errors';

import { fetchProfiles } from './travelers';

const PAGE_SIZE = 5;

/** A followed traveler and their latest public trip to a city. `id` is the traveler's. */
export interface FollowedVisit {
  id: string;
  visitor: UserSummary;
  trip: Trip;
}

/** Null when there is none, or when the rules refuse the trips of a suspended owner. */
async function fetchLatestTrip(
  { firestore }: Backend,
  ownerId: string,
  cityId: string,
): Promise<Trip | null> {
  const tripQuery = query(
    collection(firestore, 'trips'),
    where('cityIds', 'array-contains', cityId),
    where('ownerId', '==', ownerId),
    where('visibility', '==', 'public'),
    where('moderationStatus', '==', 'visible'),
    orderBy('startDate', 'desc'),
    limit(1),
  );
  const trips = await fetchDocuments<Trip>(tripQuery).catch(ignorePermissionDenied);
  return trips?.length ? sanitizeTripCities(trips[0]) : null;
}

async function fetchVisit(
  backend: Backend,
  userId: string,
  cityId: string,
): Promise<FollowedVisit | null> {
  const [trip, [visitor]] = await Promise.all([
    fetchLatestTrip(backend, userId, cityId),
    fetchProfiles(backend, [userId]),
  ]);
  return trip && visitor ? { id: userId, visitor: toUserSummary(visitor), trip } : null;
}

export async function fetchFollowedVisitPage(
  backend: Backend,
  uid: string,
  cityId: string,
  cursor: PageCursor | null,
): Promise<Page<FollowedVisit>> {
  const { items, nextCursor } = await fetchPage<FolloweeCities>(
    query(
      collection(backend.firestore, 'followeeCities'),
      where('cityIds', 'array-contains', cityId),
      where('followerId', '==', uid),
    ),
    { orderField: 'followeeId', direction: 'asc', pageSize: PAGE_SIZE, cursor },
  );
  const visits = await Promise.all(
    items.map(({ followeeId }) => fetchVisit(backend, followeeId, cityId)),
  );
  return { items: visits.filter((visit) => visit !== null), nextCursor };
}
