import { deriveTripSummary, type Photo, type Trip } from '@wayleaf/domain';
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

import { fetchAllPhotos, type PhotoGroup } from './photos';
import { getTripReference } from './trips';

export type NewPhoto = Omit<Photo, 'createdAt'>;

/** What a batch and a transaction have in common. */
interface DocumentWriter {
  set(reference: DocumentReference, fields: DocumentData): unknown;
  update(reference: DocumentReference, fields: DocumentData): unknown;
  delete(reference: DocumentReference): unknown;
}

interface PhotoWrite {
  /** The stored groups that the write reads or changes. Their trips get new summaries. */
  groups: PhotoGroup[];
  /** Receives those groups' photos, and returns them as they are after the write. */
  writeDocuments: (writer: DocumentWriter, storedPhotos: Photo[]) => NewPhoto[];
}

export function filterByTrip(photos: NewPhoto[], tripId: string): NewPhoto[] {
  return photos.filter((photo) => photo.tripId === tripId);
}

// A transaction cannot run a query. Every photo write also writes its trip, so reading the trip
// first makes the transaction start again when another device has changed the photos meanwhile.
async function writeWithSummaries(
  backend: Backend,
  transaction: Transaction,
  { groups, writeDocuments }: PhotoWrite,
): Promise<void> {
  const tripIds = groups.flatMap((group) => group.tripId ?? []);
  const snapshots = await Promise.all(
    tripIds.map((tripId) => transaction.get(getTripReference(backend, tripId))),
  );
  const storedPhotos = await Promise.all(groups.map((group) => fetchAllPhotos(backend, group)));
  const photos = writeDocuments(transaction, storedPhotos.flat());
  for (const snapshot of snapshots) {
    transaction.update(snapshot.ref, {
      ...deriveTripSummary(filterByTrip(photos, snapshot.id), toEntity<Trip>(snapshot)),
      updatedAt: serverTimestamp(),
    });
  }
}

export function commitPhotoWrite(backend: Backend, write: PhotoWrite): Promise<void> {
  return sendRequest(() => {
    if (write.groups.length > 0) {
      return runTransaction(backend.firestore, (transaction) =>
        writeWithSummaries(backend, transaction, write),
      );
    }
    const batch = writeBatch(backend.firestore);
    write.writeDocuments(batch, []);
    return batch.commit();
  });
}
