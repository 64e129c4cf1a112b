import { firestore } from '../common/firestore';
import type { DocumentChange } from '../common/snapshots';

const PHOTOS_PER_TRANSACTION = 400;

/** Returns how many photos it unassigned. */
function unassignNextPhotos(ownerId: string, tripId: string): Promise<number> {
  return firestore.runTransaction(async (transaction) => {
    // A repeated event can arrive after the owner has saved a trip with this id again.
    const trip = await transaction.get(firestore.doc(`trips/${tripId}`));
    if (trip.get('ownerId') === ownerId) return 0;
    const { docs } = await transaction.get(
      firestore
        .collection('photos')
        .where('ownerId', '==', ownerId)
        .where('tripId', '==', tripId)
        .select()
        .limit(PHOTOS_PER_TRANSACTION),
    );
    for (const photo of docs) transaction.update(photo.ref, { tripId: null });
    return docs.length;
  });
}

export async function unassignTripPhotos(ownerId: string, tripId: string): Promise<void> {
  let photoCount: number;
  do {
    photoCount = await unassignNextPhotos(ownerId, tripId);
  } while (photoCount === PHOTOS_PER_TRANSACTION);
}

export async function unassignPhotosOnTripDelete({ before, after }: DocumentChange): Promise<void> {
  if (!after.exists) await unassignTripPhotos(before.get('ownerId'), before.id);
}
