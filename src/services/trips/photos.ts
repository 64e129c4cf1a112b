import type { Photo } from '@wayleaf/domain';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  writeBatch,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchPage, watchDocuments, type Page, type PageCursor } from '@/services/common/documents';
import { fetchAllItems } from '@/services/common/fetchAllItems';
import { sendRequest } from '@/services/common/request';
import { waitForData } from '@/services/common/waitForData';

import { getTripReference } from './trips';

export const PHOTO_PAGE_SIZE = 60;
const BULK_PAGE_SIZE = 500;
const UNASSIGN_TIMEOUT_MS = 60_000;

/** The photos of one trip, or with a null `tripId` the owner's unassigned photos. */
export type PhotoGroup = Pick<Photo, 'ownerId' | 'tripId'>;

export function getPhotoReference({ firestore }: Backend, photoId: string): DocumentReference {
  return doc(firestore, 'photos', photoId);
}

function createGroupQuery({ firestore }: Backend, { ownerId, tripId }: PhotoGroup): Query {
  return query(
    collection(firestore, 'photos'),
    where('ownerId', '==', ownerId),
    where('tripId', '==', tripId),
  );
}

/** Selects at most one photo, which tells whether the group is empty. */
export function createFirstPhotoQuery(backend: Backend, group: PhotoGroup): Query {
  return query(createGroupQuery(backend, group), orderBy('takenAt'), limit(1));
}

export async function waitUntilGroupIsEmpty(backend: Backend, group: PhotoGroup): Promise<void> {
  const subscribe = watchDocuments<Photo>(createFirstPhotoQuery(backend, group));
  await waitForData(subscribe, (photos) => photos.length === 0, UNASSIGN_TIMEOUT_MS);
}

/** Oldest first. */
export function fetchPhotoPage(
  backend: Backend,
  group: PhotoGroup,
  cursor: PageCursor | null,
  pageSize = PHOTO_PAGE_SIZE,
): Promise<Page<Photo>> {
  return fetchPage<Photo>(createGroupQuery(backend, group), {
    orderField: 'takenAt',
    direction: 'asc',
    pageSize,
    cursor,
  });
}

export function fetchAllPhotos(backend: Backend, group: PhotoGroup): Promise<Photo[]> {
  return fetchAllItems((cursor) => fetchPhotoPage(backend, group, cursor, BULK_PAGE_SIZE));
}

/** Also renews the trip's `updatedAt`, from which the offline sync learns of the edit. */
export function updatePhotoCaption(
  backend: Backend,
  { id, tripId }: Pick<Photo, 'id' | 'tripId'>,
  caption: string,
): Promise<void> {
  const batch = writeBatch(backend.firestore).update(getPhotoReference(backend, id), { caption });
  if (tripId) batch.update(getTripReference(backend, tripId), { updatedAt: serverTimestamp() });
  return sendRequest(() => batch.commit());
}
