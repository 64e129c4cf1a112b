import { deleteInsightContract } from '@wayleaf/domain';

import { MEDIA_SECRETS } from '../common/config';
import { defineCallable } from '../common/defineCallable';
import { firestore } from '../common/firestore';
import { assertAuthor } from './assertAuthor';
import { deleteReleasedMedia } from './insightMedia';

/** Leaves a record without content, so that a late retry of the post cannot create it again. */
export const deleteInsight = defineCallable(
  deleteInsightContract,
  async ({ insightId }, user) => {
    const reference = firestore.doc(`insights/${insightId}`);
    const mediaIds = await firestore.runTransaction(async (transaction): Promise<string[]> => {
      const stored = await transaction.get(reference);
      if (!stored.exists) return [];
      assertAuthor(stored, user.id);
      transaction.set(reference, {
        authorId: user.id,
        status: 'deleted',
        createdAt: stored.get('createdAt'),
      });
      return stored.get('mediaIds') ?? [];
    });
    await deleteReleasedMedia(mediaIds);
    return {};
  },
  { secrets: MEDIA_SECRETS },
);
