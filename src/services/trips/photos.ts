import type { Photo } from '@wayleaf/domain';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchPage, type Page, type PageCursor } from '@/services/common/documents';
import { sendRequest } from '@/services/common/request';

export const PHOTO_PAGE_SIZE = 60;
const BULK_PAGE_SIZE = 500;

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

export async function fetchAllPhotos(backend: Backend, group: PhotoGroup): Promise<Photo[]> {
  const photos: Photo[] = [];
  let cursor: PageCursor | null = null;
  do {
    const page: Page<Photo> = await fetchPhotoPage(backend, group, cursor, BULK_PAGE_SIZE);
    photos.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return photos;
}

export function updatePhotoCaption(
  backend: Backend,
  photoId: string,
  caption: string,
): Promise<void> {
  return sendRequest(() => updateDoc(getPhotoReference(backend, photoId), { caption }));
}
