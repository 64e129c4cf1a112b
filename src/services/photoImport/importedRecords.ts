import {
  addCalendarDays,
  ADDITION_MAX_GAP_DAYS,
  listUnique,
  splitIntoChunks,
  type DateRange,
  type ExistingTrip,
  type Photo,
  type TimeRange,
  type Trip,
} from '@wayleaf/domain';
import { collection, limit, orderBy, query, where, type Query } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchDocuments, fetchPage, type Page, type PageCursor } from '@/services/common/documents';

/** Firestore's limit for an `in` filter. */
const FINGERPRINTS_PER_QUERY = 30;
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
    splitIntoChunks(listUnique(fingerprints), FINGERPRINTS_PER_QUERY).map((chunk) =>
      fetchDocuments<Photo>(
        query(photosQuery, where('fingerprint', 'in', chunk), limit(PHOTO_QUERY_LIMIT)),
      ),
    ),
  );
  return results.flat();
}

export async function fetchPhotosTakenBetween(
  backend: Backend,
  ownerId: string,
  { from, to }: TimeRange,
): Promise<Photo[]> {
  const rangeQuery = query(
    createOwnerQuery(backend, 'photos', ownerId),
    where('takenAt', '>=', from),
    where('takenAt', '<=', to),
  );
  const photos: Photo[] = [];
  let cursor: PageCursor | null = null;
  do {
    const page: Page<Photo> = await fetchPage<Photo>(rangeQuery, {
      orderField: 'takenAt',
      direction: 'asc',
      pageSize: PHOTO_QUERY_LIMIT,
      cursor,
    });
    photos.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return photos;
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
