import {
  addCalendarDays,
  ADDITION_MAX_GAP_DAYS,
  listUnique,
  MAX_IN_FILTER_VALUES,
  splitIntoChunks,
  type DateRange,
  type ExistingTrip,
  type Photo,
  type TimeRange,
  type Trip,
} from '@wayleaf/domain';
import { collection, limit, orderBy, query, where, type Query } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchDocuments, fetchPage } from '@/services/common/documents';
import { fetchAllItems } from '@/services/common/fetchAllItems';

const PHOTO_QUERY_LIMIT = 500;
const TRIP_QUERY_LIMIT = 500;

function createOwnerQuery({ firestore }: Backend, path: string, ownerId: string): Query {
  return query(collection(firestore, path), where('ownerId', '==', ownerId));
}

export async function fetchPhotosByFingerprint(
  backend: Backend,
  ownerId: string,
  fingerprints: readonly string[],
): Promise<Photo[]> {
  const photosQuery = createOwnerQuery(backend, 'photos', ownerId);
  const results = await Promise.all(
    splitIntoChunks(listUnique(fingerprints), MAX_IN_FILTER_VALUES).map((chunk) =>
      fetchDocuments<Photo>(
        query(photosQuery, where('fingerprint', 'in', chunk), limit(PHOTO_QUERY_LIMIT)),
      ),
    ),
  );
  return results.flat();
}

export function fetchPhotosTakenBetween(
  backend: Backend,
  ownerId: string,
  { from, to }: TimeRange,
): Promise<Photo[]> {
  const rangeQuery = query(
    createOwnerQuery(backend, 'photos', ownerId),
    where('takenAt', '>=', from),
    where('takenAt', '<=', to),
  );
  return fetchAllItems((cursor) =>
    fetchPage<Photo>(rangeQuery, {
      orderField: 'takenAt',
      direction: 'asc',
      pageSize: PHOTO_QUERY_LIMIT,
      cursor,
    }),
  );
}

export function toExistingTrip(trip: Trip): ExistingTrip {
  const { id, title, startDate, endDate, timeRange, visibility } = trip;
  return { id, title, startDate, endDate, timeRange, visibility };
}

/** The trips that photos within `range` could be added to; with a null `range`, the latest trips. */
export async function fetchTripsAround(
  backend: Backend,
  ownerId: string,
  range: DateRange | null,
): Promise<ExistingTrip[]> {
  const rangeFilters = range
    ? [
        where('endDate', '>=', addCalendarDays(range.startDate, -ADDITION_MAX_GAP_DAYS)),
        where('startDate', '<=', addCalendarDays(range.endDate, ADDITION_MAX_GAP_DAYS)),
      ]
    : [];
  const trips = await fetchDocuments<Trip>(
    query(
      createOwnerQuery(backend, 'trips', ownerId),
      ...rangeFilters,
      orderBy('startDate', 'desc'),
      orderBy('endDate', 'desc'),
      limit(TRIP_QUERY_LIMIT),
    ),
  );
  return trips.map(toExistingTrip);
}
