import { groupBy, toCorrectedPhotoLocation, type CitySummary, type Photo } from '@wayleaf/domain';
import { serverTimestamp } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';

import { commitPhotoWrite, filterByTrip, type NewPhoto } from './commitPhotoWrite';
import { getPhotoReference, type PhotoGroup } from './photos';
import { getTripReference, toTripDocument, type NewTrip } from './trips';

function listGroups(photos: PhotoGroup[]): PhotoGroup[] {
  return [...groupBy(photos, (photo) => photo.tripId).values()].map(([{ ownerId, tripId }]) => ({
    ownerId,
    tripId,
  }));
}

/**
 * Saves new trips and photos atomically; safe to repeat with the same ids. A photo whose `tripId`
 * is not in `newTrips` is an addition to that stored trip, whose summary is derived again.
 */
export function saveTripsAndPhotos(
  backend: Backend,
  { newTrips, photos }: { newTrips: NewTrip[]; photos: NewPhoto[] },
): Promise<void> {
  const photoIds = new Set(photos.map((photo) => photo.id));
  const additions = photos.filter(
    ({ tripId }) => tripId !== null && !newTrips.some(({ id }) => id === tripId),
  );
  return commitPhotoWrite(backend, {
    groups: listGroups(additions),
    writeDocuments(writer, storedPhotos) {
      for (const trip of newTrips) {
        const tripDocument = toTripDocument(trip, filterByTrip(photos, trip.id));
        writer.set(getTripReference(backend, trip.id), tripDocument);
      }
      for (const { id, ...fields } of photos) {
        writer.set(getPhotoReference(backend, id), { ...fields, createdAt: serverTimestamp() });
      }
      return [...storedPhotos.filter((photo) => !photoIds.has(photo.id)), ...photos];
    },
  });
}

// The edits below skip a photo that has left its group since the caller loaded it. Changing it
// would leave the summary of its current trip stale.

function updatePhotos(
  backend: Backend,
  photos: Photo[],
  changes: Partial<NewPhoto>,
  newTrip?: NewTrip,
): Promise<void> {
  const photoIds = new Set(photos.map((photo) => photo.id));
  const targets = newTrip ? [] : photos.map((photo) => ({ ...photo, ...changes }));
  return commitPhotoWrite(backend, {
    groups: listGroups([...photos, ...targets]),
    writeDocuments(writer, storedPhotos) {
      const changedPhotos = storedPhotos
        .filter((photo) => photoIds.has(photo.id))
        .map((photo) => ({ ...photo, ...changes }));
      if (newTrip && changedPhotos.length > 0) {
        writer.set(getTripReference(backend, newTrip.id), toTripDocument(newTrip, changedPhotos));
      }
      for (const { id } of changedPhotos) writer.update(getPhotoReference(backend, id), changes);
      return [...storedPhotos.filter((photo) => !photoIds.has(photo.id)), ...changedPhotos];
    },
  });
}

export function movePhotos(backend: Backend, photos: Photo[], tripId: string): Promise<void> {
  return updatePhotos(backend, photos, { tripId });
}

export function movePhotosToNewTrip(
  backend: Backend,
  photos: Photo[],
  newTrip: NewTrip,
): Promise<void> {
  return updatePhotos(backend, photos, { tripId: newTrip.id }, newTrip);
}

export function relocatePhotos(
  backend: Backend,
  photos: Photo[],
  city: CitySummary,
): Promise<void> {
  return updatePhotos(backend, photos, toCorrectedPhotoLocation(city));
}

/** A function then removes the photos' stored media. */
export function deletePhotos(backend: Backend, photos: Photo[]): Promise<void> {
  const photoIds = new Set(photos.map((photo) => photo.id));
  return commitPhotoWrite(backend, {
    groups: listGroups(photos),
    writeDocuments(writer, storedPhotos) {
      for (const { id } of storedPhotos) {
        if (photoIds.has(id)) writer.delete(getPhotoReference(backend, id));
      }
      return storedPhotos.filter((photo) => !photoIds.has(photo.id));
    },
  });
}
