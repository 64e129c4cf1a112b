import { DAY_MS, getMediaOwnerId } from '@wayleaf/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../common/firestore';

/** A TTL policy removes the mark of media that was deleted. */
const MARK_TTL_MS = 30 * DAY_MS;

const marks = firestore.collection('unreferencedMedia');

/**
 * Marks each of `mediaIds` that is not in `referencedIds` and has no mark, and removes the marks
 * of the others. `mediaIds` is a sorted, non-empty run of the bucket. Returns the time since which
 * each unreferenced id has been marked.
 */
export async function updateUnreferencedMarks(
  mediaIds: string[],
  referencedIds: Set<string>,
  now: number,
): Promise<Map<string, number>> {
  const { docs } = await marks
    .where('mediaId', '>=', mediaIds[0])
    .where('mediaId', '<=', mediaIds.at(-1))
    .get();
  const markByMediaId = new Map(docs.map((mark) => [mark.get('mediaId'), mark]));
  const markedAtByMediaId = new Map<string, number>();
  const batch = firestore.batch();
  for (const mediaId of mediaIds) {
    const mark = markByMediaId.get(mediaId);
    if (referencedIds.has(mediaId)) {
      if (mark) batch.delete(mark.ref);
    } else if (mark) {
      markedAtByMediaId.set(mediaId, mark.get('markedAt').toMillis());
    } else {
      markedAtByMediaId.set(mediaId, now);
      batch.set(marks.doc(encodeURIComponent(mediaId)), {
        mediaId,
        ownerId: getMediaOwnerId(mediaId),
        markedAt: Timestamp.fromMillis(now),
        expiresAt: Timestamp.fromMillis(now + MARK_TTL_MS),
      });
    }
  }
  await batch.commit();
  return markedAtByMediaId;
}
