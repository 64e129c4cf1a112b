import {
  getMediaIdFromKey,
  getMediaKey,
  listUnique,
  MEDIA_VARIANTS,
  mediaIdSchema,
  UNREFERENCED_MEDIA_RETENTION_MS,
} from '@wayleaf/domain';
import { onSchedule } from 'firebase-functions/scheduler';

import { MEDIA_SECRETS } from '../common/config';
import { firestore } from '../common/firestore';
import { deleteObjects, listObjects, type ObjectSummary } from './objectStore';
import { findReferencedMediaIds } from './references';
import { updateUnreferencedMarks } from './unreferencedMarks';

const TIMEOUT_SECONDS = 1800;
/** Leaves time to finish the current page before the function's timeout. */
const RUN_DURATION_MS = (TIMEOUT_SECONDS - 120) * 1000;

interface SweepOptions {
  prefix: string;
  startAfter: string | undefined;
  now: number;
}

async function deleteExpiredMedia(objects: ObjectSummary[], now: number): Promise<void> {
  const isExpired = (time: number): boolean => now - time > UNREFERENCED_MEDIA_RETENTION_MS;
  const mediaIds = listUnique(objects.map(({ key }) => getMediaIdFromKey(key)));
  const referencedIds = await findReferencedMediaIds(mediaIds);
  const markedAtByMediaId = await updateUnreferencedMarks(mediaIds, referencedIds, now);
  const recentlyUploadedIds = new Set(
    objects
      .filter(({ lastModified }) => !isExpired(lastModified))
      .map(({ key }) => getMediaIdFromKey(key)),
  );
  const expiredIds = [...markedAtByMediaId]
    .filter(([mediaId, markedAt]) => isExpired(markedAt) && !recentlyUploadedIds.has(mediaId))
    .map(([mediaId]) => mediaId);
  await deleteObjects(
    expiredIds.flatMap((mediaId) => MEDIA_VARIANTS.map((variant) => getMediaKey(mediaId, variant))),
  );
}

/** Sweeps one page of the bucket. Returns the next page's `startAfter`, or undefined at the end. */
export async function sweepMediaPage({
  prefix,
  startAfter,
  now,
}: SweepOptions): Promise<string | undefined> {
  const { objects, isTruncated } = await listObjects(prefix, startAfter);
  const mediaObjects = objects.filter(
    ({ key }) => mediaIdSchema.safeParse(getMediaIdFromKey(key)).success,
  );
  if (mediaObjects.length > 0) await deleteExpiredMedia(mediaObjects, now);
  return isTruncated ? objects.at(-1)?.key : undefined;
}

/** A run that doesn't reach the end of the bucket stores its cursor for the next run. */
export const sweepMedia = onSchedule(
  { schedule: 'every day 03:00', secrets: MEDIA_SECRETS, timeoutSeconds: TIMEOUT_SECONDS },
  async () => {
    const now = Date.now();
    const cursor = firestore.doc('jobs/mediaSweep');
    let startAfter: string | undefined = (await cursor.get()).get('startAfter');
    do {
      startAfter = await sweepMediaPage({ prefix: '', startAfter, now });
    } while (startAfter && Date.now() - now < RUN_DURATION_MS);
    await (startAfter ? cursor.set({ startAfter }) : cursor.delete());
  },
);
