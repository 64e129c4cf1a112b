import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  EMAIL_CODE_MAX_ATTEMPTS,
} from '@wayleaf/domain';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';

import { firestore } from '../common/firestore';
import { hashIdentifier } from './hashIdentifier';

const HASH_BYTE_COUNT = 32;
const SALT_BYTE_COUNT = 16;

interface StoredEmailCode {
  codeHash: Buffer;
  salt: Buffer;
  attemptCount: number;
  expiresAt: Timestamp;
}

export type EmailCodeResult = 'accepted' | 'incorrect' | 'expired' | 'exhausted';

/** A slow hash, because a fast one over a million possible codes is reversed in a second. */
function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return promisify<string, Buffer, number, Buffer>(scrypt)(code, salt, HASH_BYTE_COUNT);
}

export function getEmailCodeReference(email: string): DocumentReference {
  return firestore.doc(`emailCodes/${hashIdentifier(email)}`);
}

/** Returns a new code, which replaces any earlier code for `email`. */
export async function createEmailCode(email: string): Promise<string> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTE_COUNT);
  await getEmailCodeReference(email).set({
    codeHash: await hashCode(code, salt),
    salt,
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(Date.now() + EMAIL_CODE_LIFETIME_MINUTES * 60_000),
  } satisfies StoredEmailCode);
  return code;
}

/** The transaction serialises concurrent attempts, so each is counted and one at most succeeds. */
export function consumeEmailCode(email: string, code: string): Promise<EmailCodeResult> {
  const reference = getEmailCodeReference(email);
  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as StoredEmailCode | undefined;
    if (!stored || stored.expiresAt.toMillis() <= Date.now()) return 'expired';
    if (stored.attemptCount >= EMAIL_CODE_MAX_ATTEMPTS) return 'exhausted';

    if (timingSafeEqual(await hashCode(code, stored.salt), stored.codeHash)) {
      transaction.delete(reference);
      return 'accepted';
    }
    const attemptCount = stored.attemptCount + 1;
    transaction.update(reference, { attemptCount });
    return attemptCount < EMAIL_CODE_MAX_ATTEMPTS ? 'incorrect' : 'exhausted';
  });
}
