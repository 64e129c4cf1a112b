import { isPublicMediaId, MAX_IN_FILTER_VALUES, splitIntoChunks } from '@wayleaf/domain';

import { firestore } from '../common/firestore';
import { deleteMedia } from './storedMedia';

/** Every field in which a document refers to stored media. */
const REFERENCE_FIELDS = [
  { collection: 'photos', field: 'mediaId', operator: 'in', isPublic: false },
  { collection: 'users', field: 'avatarMediaId', operator: 'in', isPublic: true },
  { collection: 'insights', field: 'mediaIds', operator: 'array-contains-any', isPublic: true },
] as const;

export async function findReferencedMediaIds(mediaIds: string[]): Promise<Set<string>> {
  const lookups = REFERENCE_FIELDS.flatMap(({ collection, field, operator, isPublic }) => {
    const idsInScope = mediaIds.filter((mediaId) => isPublicMediaId(mediaId) === isPublic);
    // No limit: a truncated result would report media in use as unreferenced.
    return splitIntoChunks(idsInScope, MAX_IN_FILTER_VALUES).map(async (chunk) => {
      const query = firestore.collection(collection).where(field, operator, chunk);
      // A count costs one read, and a private id belongs to one photo, so a full count covers all.
      if (!isPublic && (await query.count().get()).data().count === chunk.length) return chunk;
      return (await query.select(field).get()).docs.flatMap((document): string[] =>
        document.get(field),
      );
    });
  });
  return new Set((await Promise.all(lookups)).flat());
}

/** Returns false, and deletes nothing, while a document refers to the media. */
export async function deleteMediaIfUnreferenced(mediaId: string): Promise<boolean> {
  if ((await findReferencedMediaIds([mediaId])).has(mediaId)) return false;
  await deleteMedia(mediaId);
  return true;
}
