import {
  getMediaOwnerId,
  isActiveUser,
  isPublicMediaId,
  isTripPublic,
  listUnique,
  MAX_IN_FILTER_VALUES,
  splitIntoChunks,
  type Photo,
  type Trip,
  type User,
} from '@wayleaf/domain';

import { firestore, toEntity } from '../common/firestore';

async function fetchPhotos(mediaIds: string[]): Promise<Photo[]> {
  const snapshots = await Promise.all(
    splitIntoChunks(mediaIds, MAX_IN_FILTER_VALUES).map((chunk) =>
      firestore.collection('photos').where('mediaId', 'in', chunk).limit(chunk.length).get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs.map((document) => toEntity<Photo>(document)));
}

async function fetchEntities<Entity>(collection: string, ids: string[]): Promise<Entity[]> {
  if (ids.length === 0) return [];
  const references = listUnique(ids).map((id) => firestore.collection(collection).doc(id));
  const snapshots = await firestore.getAll(...references);
  return snapshots.filter(({ exists }) => exists).map((snapshot) => toEntity<Entity>(snapshot));
}

/** Returns the media ids that belong to a photo of a public, visible trip of an active owner. */
async function listPublishedMediaIds(mediaIds: string[]): Promise<string[]> {
  const photos = await fetchPhotos(mediaIds);
  const tripIds = photos.flatMap(({ tripId }) => tripId ?? []);
  const ownerIds = photos.map(({ ownerId }) => ownerId);
  const [trips, owners] = await Promise.all([
    fetchEntities<Trip>('trips', tripIds),
    fetchEntities<User>('users', ownerIds),
  ]);
  const activeOwnerIds = new Set(owners.filter(isActiveUser).map(({ id }) => id));
  const ownerIdByPublicTripId = new Map<string | null, string>(
    trips.filter(isTripPublic).map((trip) => [trip.id, trip.ownerId]),
  );
  return photos
    .filter(
      ({ mediaId, ownerId, tripId }) =>
        ownerId === getMediaOwnerId(mediaId) &&
        ownerId === ownerIdByPublicTripId.get(tripId) &&
        activeOwnerIds.has(ownerId),
    )
    .map(({ mediaId }) => mediaId);
}

/** Costs no read for the viewer's own media, and otherwise one per photo, trip and owner. */
export async function findReadableMediaIds(
  viewerId: string,
  mediaIds: string[],
): Promise<Set<string>> {
  const isUnrestricted = (mediaId: string): boolean =>
    isPublicMediaId(mediaId) || getMediaOwnerId(mediaId) === viewerId;
  const restrictedIds = listUnique(mediaIds).filter((mediaId) => !isUnrestricted(mediaId));
  return new Set([
    ...mediaIds.filter(isUnrestricted),
    ...(await listPublishedMediaIds(restrictedIds)),
  ]);
}
