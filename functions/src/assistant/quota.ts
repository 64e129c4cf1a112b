import { randomInt } from 'node:crypto';

import { ASSISTANT_DAILY_LIMIT, DAILY_LIMIT_TEXT, DAY_MS } from '@wayleaf/domain';
import { GrpcStatus, type DocumentReference, type WriteBatch } from 'firebase-admin/firestore';

import { createCallableError } from '../common/errors';
import { firestore } from '../common/firestore';

// Each answered request creates one of the day's numbered slot documents, in the same batch as its
// messages. A slot can be created only once, so the limit is exact without a contended counter,
// and a request that fails has written nothing.

export interface Quota {
  id: string;
  userId: string;
  resetsAt: number;
  freeSlots: DocumentReference[];
}

/** The user's quota for the UTC day that contains `now`. */
export async function fetchQuota(userId: string, now: number): Promise<Quota> {
  const dayIndex = Math.floor(now / DAY_MS);
  const id = `${userId}_${dayIndex}`;
  const slots = firestore.collection('assistantQuotaSlots');
  const { docs } = await slots.where('quotaId', '==', id).limit(ASSISTANT_DAILY_LIMIT).get();
  const freeSlots = Array.from({ length: ASSISTANT_DAILY_LIMIT }, (_, index) =>
    slots.doc(`${id}_${index}`),
  ).filter((slot) => !docs.some((usedSlot) => usedSlot.id === slot.id));
  return { id, userId, resetsAt: (dayIndex + 1) * DAY_MS, freeSlots };
}

export function assertQuotaRemains({ userId, resetsAt, freeSlots }: Quota): void {
  if (freeSlots.length > 0) return;
  throw createCallableError(
    'resource-exhausted',
    `${DAILY_LIMIT_TEXT}: user ${userId} has used all ${ASSISTANT_DAILY_LIMIT} requests.`,
    { userMessage: DAILY_LIMIT_TEXT, resetsAt },
  );
}

/** Commits `batch` with a free slot. Returns false if a document that it creates already exists. */
export async function commitWithinQuota(quota: Quota, batch: WriteBatch): Promise<boolean> {
  // A random slot makes concurrent requests unlikely to choose the same one.
  batch.create(quota.freeSlots[randomInt(quota.freeSlots.length)], {
    quotaId: quota.id,
    userId: quota.userId,
    expiresAt: new Date(quota.resetsAt),
  });
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if ((error as { code?: number }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
