import {
  deriveTripSummary,
  manualRouteSchema,
  sanitizeTripCities,
  tripTitleSchema,
  WHOLE_TRIP,
  type ManualRoute,
  type StoryDraft,
  type SummarizedPhoto,
  type Trip,
} from '@wayleaf/domain';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  type DocumentData,
  type DocumentReference,
} from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import {
  fetchDocument,
  fetchPage,
  watchDocument,
  type Page,
  type PageCursor,
  type Subscribe,
} from '@/services/common/documents';
import { ignorePermissionDenied } from '@/services/common/errors';
import { explainRefusal } from '@/services/common/refusals';
import { sendRequest } from '@/services/common/request';
import { getSignedInUid } from '@/services/common/session';

const TRIP_PAGE_SIZE = 20;

export type NewTrip = Pick<Trip, 'id' | 'ownerId' | 'title' | 'visibility' | 'manualRoute'>;
export type TripChanges = Partial<
  Pick<Trip, 'title' | 'visibility' | 'coverPhotoId' | 'coverMediaId'>
>;

export function getTripReference({ firestore }: Backend, tripId: string): DocumentReference {
  return doc(firestore, 'trips', tripId);
}

/** Null for a deleted, private or hidden trip, which the rules refuse alike. */
export async function fetchTrip(backend: Backend, tripId: string): Promise<Trip | null> {
  const reference = getTripReference(backend, tripId);
  const trip = await fetchDocument<Trip>(reference).catch(ignorePermissionDenied);
  return trip && sanitizeTripCities(trip);
}

export function watchTrip(backend: Backend, tripId: string): Subscribe<Trip | null> {
  const subscribe = watchDocument<Trip>(getTripReference(backend, tripId));
  return (onData, onError) =>
    subscribe((trip) => onData(trip && sanitizeTripCities(trip)), onError);
}

/** Newest first. Another user's list contains only public, visible trips. */
export async function fetchTripPage(
  { auth, firestore }: Backend,
  ownerId: string,
  cursor: PageCursor | null,
): Promise<Page<Trip>> {
  const publicFilters = [
    where('visibility', '==', 'public'),
    where('moderationStatus', '==', 'visible'),
  ];
  const tripsQuery = query(
    collection(firestore, 'trips'),
    where('ownerId', '==', ownerId),
    ...(getSignedInUid(auth) === ownerId ? [] : publicFilters),
  );
  const page = await fetchPage<Trip>(tripsQuery, {
    orderField: 'startDate',
    direction: 'desc',
    pageSize: TRIP_PAGE_SIZE,
    cursor,
  });
  return { ...page, items: page.items.map(sanitizeTripCities) };
}

export function toTripDocument(trip: NewTrip, photos: readonly SummarizedPhoto[]): DocumentData {
  const manualRoute = manualRouteSchema.optional().parse(trip.manualRoute);
  return {
    ownerId: trip.ownerId,
    title: tripTitleSchema.parse(trip.title),
    visibility: trip.visibility,
    manualRoute,
    ...deriveTripSummary(photos, { manualRoute }),
    moderationStatus: 'visible',
    story: '',
    dayStories: {},
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  };
}

/** Saves a trip without photos. Safe to repeat with the same `id`. */
export function createManualTrip(
  backend: Backend,
  trip: NewTrip & { manualRoute: ManualRoute },
): Promise<void> {
  return sendRequest(() => setDoc(getTripReference(backend, trip.id), toTripDocument(trip, [])));
}

function writeTripFields(backend: Backend, tripId: string, fields: DocumentData): Promise<void> {
  return sendRequest(() =>
    updateDoc(getTripReference(backend, tripId), { ...fields, updatedAt: serverTimestamp() }),
  );
}

export function updateTrip(backend: Backend, tripId: string, changes: TripChanges): Promise<void> {
  return writeTripFields(backend, tripId, changes);
}

/** Writes only the sections in `draft`. Empty text removes a day's entry. */
export function updateStories(backend: Backend, tripId: string, draft: StoryDraft): Promise<void> {
  const fields = Object.entries(draft).map(([section, text]) =>
    section === WHOLE_TRIP ? ['story', text] : [`dayStories.${section}`, text || deleteField()],
  );
  return explainRefusal(
    writeTripFields(backend, tripId, Object.fromEntries(fields)),
    "Your story wasn't saved. The trip may have been changed or deleted on another device.",
  );
}

/** A function then moves the trip's photos to the unassigned ones. */
export function deleteTrip(backend: Backend, tripId: string): Promise<void> {
  return sendRequest(() => deleteDoc(getTripReference(backend, tripId)));
}
