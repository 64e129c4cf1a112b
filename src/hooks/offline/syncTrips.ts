import type { QueryKey } from '@tanstack/react-query';
import { sanitizeTripCities, type Photo, type Trip } from '@wayleaf/domain';

import {
  getPhotosQueryOptions,
  getTripQueryOptions,
  getTripsQueryOptions,
} from '@/hooks/trips/tripQueries';
import type { Page } from '@/services/common/documents';
import { getAllItemsKey, toPagedData } from '@/services/common/pagedData';
import { fetchAllPhotos, PHOTO_PAGE_SIZE } from '@/services/trips/photos';

import { syncEntry, type SyncContext } from './syncContext';
import { syncRecordList } from './syncRecordList';

function getPhotosKey({ backend, uid }: SyncContext, tripId: string): QueryKey {
  return getPhotosQueryOptions(backend, { ownerId: uid, tripId }).queryKey;
}

export function listTripEntryKeys(context: SyncContext, tripId: string): QueryKey[] {
  const photosKey = getPhotosKey(context, tripId);
  const tripKey = getTripQueryOptions(context.backend, tripId).queryKey;
  return [tripKey, photosKey, getAllItemsKey(photosKey)];
}

export function readTripPhotos(context: SyncContext, tripId: string): Promise<Photo[] | undefined> {
  return context.mirror.readData<Photo[]>(getAllItemsKey(getPhotosKey(context, tripId)));
}

/** The page that `fetchPhotoPage` returns first, without reading its photos a second time. */
function toFirstPhotoPage(photos: Photo[]): Page<Photo> {
  const items = photos.slice(0, PHOTO_PAGE_SIZE);
  const lastItem = photos.length > PHOTO_PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? { id: lastItem.id, value: lastItem.takenAt } : null };
}

/** A trip's `updatedAt` changes with every edit of its photos. */
export async function syncTrip(context: SyncContext, trip: Trip): Promise<void> {
  const { backend, mirror, uid } = context;
  const [tripKey, photosKey, allPhotosKey] = listTripEntryKeys(context, trip.id);
  const revision = String(trip.updatedAt);

  async function fetchPhotos(): Promise<Photo[]> {
    const group = { ownerId: uid, tripId: trip.id };
    const photos = trip.photoCount > 0 ? await fetchAllPhotos(backend, group) : [];
    await mirror.writeData(photosKey, toPagedData(toFirstPhotoPage(photos)), revision);
    return photos;
  }

  await syncEntry(context, { queryKey: tripKey, queryFn: () => trip }, revision);
  await syncEntry(context, { queryKey: allPhotosKey, queryFn: fetchPhotos }, revision);
}

function compareNewestFirst(first: Trip, second: Trip): number {
  return first.startDate + first.id < second.startDate + second.id ? 1 : -1;
}

/** Newest first. */
export function syncTripList(context: SyncContext): Promise<Trip[]> {
  return syncRecordList<Trip>(context, {
    collectionName: 'trips',
    listOptions: getTripsQueryOptions(context.backend, context.uid),
    toListItems: (trips) => trips.map(sanitizeTripCities).sort(compareNewestFirst),
    listEntryKeys: (tripId) => listTripEntryKeys(context, tripId),
  });
}
