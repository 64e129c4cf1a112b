import type { RateLimit } from '@wayleaf/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { createCallableError } from './errors';
import { firestore } from './firestore';

/**
 * Counts `cost` against the current fixed window and throws `resource-exhausted` above the limit.
 * `subject` is a uid or a hash that identifies the caller. An increment needs no transaction, so
 * concurrent calls never wait on a lock.
 */
export async function enforceRateLimit(
  subject: string,
  action: string,
  { maxCalls, windowSeconds }: RateLimit,
  cost = 1,
): Promise<void> {
  const windowMs = windowSeconds * 1000;
  const windowIndex = Math.floor(Date.now() / windowMs);
  const resetsAt = (windowIndex + 1) * windowMs;
  const counter = firestore.doc(`rateLimits/${subject}_${action}_${windowIndex}`);
  await counter.set(
    { subject, count: FieldValue.increment(cost), expiresAt: Timestamp.fromMillis(resetsAt) },
    { merge: true },
  );
  if ((await counter.get()).get('count') <= maxCalls) return;
  throw createCallableError(
    'resource-exhausted',
    `${action} exceeded maxCalls=${maxCalls} in windowSeconds=${windowSeconds}.`,
    { userMessage: "You're doing that too often. Please try again later.", resetsAt },
  );
}
