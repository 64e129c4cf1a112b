import {
  deriveTripSummary,
  listUnique,
  toCorrectedPhotoLocation,
  type CitySummary,
  type Photo,
  type Trip,
} from '@wayleaf/domain';
import {
  runTransaction,
  serverTimestamp,
  writeBatch,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { toEntity } from '@/services/common/documents';
import { sendRequest } from '@/services/common/request';

import { fetchAllPhotos, getPhotoReference } from './photos';
import { getTripReference, toTripDocument, type NewTrip } from './trips';

export type NewPhoto = Omit<Photo, 'createdAt'>;

/** What a batch and a transaction have in common. */
interface DocumentWriter {
  set(reference: DocumentReference, fields: DocumentData): unknown;
  update(reference: DocumentReference, fields: DocumentData): unknown;
  delete(reference: DocumentReference): unknown;
}

interface PhotoWrite {
  /** The stored trips whose summaries the write affects. */
  tripIds: string[];
  /** Returns those trips' photos as they are after the write. */
  applyToPhotos: (storedPhotos: Photo[]) => NewPhoto[];
  writeDocuments: (writer: DocumentWriter) => void;
}

function listTripIds(photos: Pick<Photo, 'tripId'>[]): string[] {
  return listUnique(photos.flatMap((photo) => photo.tripId ?? []));
}

/** Of two photos with one id, the one in `replacements` remains. */
function mergePhotos(photos: NewPhoto[], replacements: NewPhoto[]): NewPhoto[] {
  return [...new Map([...photos, ...replacements].map((photo) => [photo.id, photo])).values()];
}

// A transaction cannot run a query. Every photo write also writes its trip, so reading the trip
// first makes the transaction start again when another device has changed the photos meanwhile.
async function writeWithSummaries(
  backend: Backend,
  transaction: Transaction,
  { tripIds, applyToPhotos, writeDocuments }: PhotoWrite,
): Promise<void> {
  const snapshots = await Promise.all(
    tripIds.map((tripId) => transaction.get(getTripReference(backend, tripId))),
  );
  const trips = snapshots.map((snapshot) => toEntity<Trip>(snapshot));
  const storedPhotos = await Promise.all(
    trips.map(({ id, ownerId }) => fetchAllPhotos(backend, { ownerId, tripId: id })),
  );
  const photos = applyToPhotos(storedPhotos.flat());
  for (const trip of trips) {
    const tripPhotos = photos.filter((photo) => photo.tripId === trip.id);
    transaction.update(getTripReference(backend, trip.id), {
      ...deriveTripSummary(tripPhotos, trip),
      updatedAt: serverTimestamp(),
    });
  }
  writeDocuments(transaction);
}

function commitPhotoWrite(backend: Backend, write: PhotoWrite): Promise<void> {
  return sendRequest(() => {
    if (write.tripIds.length > 0) {
      return runTransaction(backend.firestore, (transaction) =>
        writeWithSummaries(backend, transaction, write),
      );
    }
    const batch = writeBatch(backend.firestore);
    write.writeDocuments(batch);
    return batch.commit();
  });
}

/**
 * Saves new trips and photos atomically; safe to repeat with the same ids. A photo whose `tripId`
 * is not in `newTrips` is an addition to that stored trip, whose summary is derived again.
 */
export function saveTripsAndPhotos(
  backend: Backend,
  { newTrips, photos }: { newTrips: NewTrip[]; photos: NewPhoto[] },
): Promise<void> {
  return commitPhotoWrite(backend, {
    tripIds: listTripIds(photos).filter((tripId) => !newTrips.some(({ id }) => id === tripId)),
    applyToPhotos: (storedPhotos) => mergePhotos(storedPhotos, photos),
    writeDocuments(writer) {
      for (const trip of newTrips) {
        const tripPhotos = photos.filter((photo) => photo.tripId === trip.id);
        writer.set(getTripReference(backend, trip.id), toTripDocument(trip, tripPhotos));
      }
      for (const { id, ...fields } of photos) {
        writer.set(getPhotoReference(backend, id), { ...fields, createdAt: serverTimestamp() });
      }
    },
  });
}

function updatePhotos(
  backend: Backend,
  photos: Photo[],
  changes: Partial<NewPhoto>,
  newTrip?: NewTrip,
): Promise<void> {
  const photoIds = new Set(photos.map((photo) => photo.id));
  const changedPhotos = photos.map((photo) => ({ ...photo, ...changes }));
  return commitPhotoWrite(backend, {
    tripIds: listTripIds([...photos, ...changedPhotos]).filter((tripId) => tripId !== newTrip?.id),
    applyToPhotos: (storedPhotos) =>
      mergePhotos(photos, storedPhotos).map((photo) =>
        photoIds.has(photo.id) ? { ...photo, ...changes } : photo,
      ),
    writeDocuments(writer) {
      if (newTrip) {
        writer.set(getTripReference(backend, newTrip.id), toTripDocument(newTrip, changedPhotos));
      }
      for (const id of photoIds) writer.update(getPhotoReference(backend, id), changes);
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
    tripIds: listTripIds(photos),
    applyToPhotos: (storedPhotos) => storedPhotos.filter((photo) => !photoIds.has(photo.id)),
    writeDocuments(writer) {
      for (const id of photoIds) writer.delete(getPhotoReference(backend, id));
    },
  });
}
