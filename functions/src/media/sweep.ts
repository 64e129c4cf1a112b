import { getMediaIdFromKey, listUnique, mediaIdSchema } from '@wayleaf/domain';
import { onSchedule } from 'firebase-functions/scheduler';

import { MEDIA_SECRETS } from '../common/config';
import { firestore } from '../common/firestore';
import { deleteObjects, listObjects } from './objectStore';
import { findReferencedMediaIds } from './references';

const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;
const TIMEOUT_SECONDS = 1800;
/** Leaves time to finish the current page before the function's timeout. */
const RUN_DURATION_MS = (TIMEOUT_SECONDS - 120) * 1000;

interface SweepOptions {
  prefix: string;
  startAfter: string | undefined;
  now: number;
}

/** Sweeps one page of the bucket. Returns the next page's `startAfter`, or undefined at the end. */
export async function sweepMediaPage({
  prefix,
  startAfter,
  now,
}: SweepOptions): Promise<string | undefined> {
  const { objects, isTruncated } = await listObjects(prefix, startAfter);
  const expiredKeys = objects
    .filter(({ lastModified }) => now - lastModified > RETENTION_MS)
    .map(({ key }) => key)
    .filter((key) => mediaIdSchema.safeParse(getMediaIdFromKey(key)).success);
  const referencedIds = await findReferencedMediaIds(
    listUnique(expiredKeys.map(getMediaIdFromKey)),
  );
  await deleteObjects(expiredKeys.filter((key) => !referencedIds.has(getMediaIdFromKey(key))));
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
