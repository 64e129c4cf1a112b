import type { Profile, User } from '@wayleaf/domain';
import { doc, runTransaction, serverTimestamp, type DocumentReference } from 'firebase/firestore';

import type { Backend } from '@/services/common/backend';
import { fetchDocument } from '@/services/common/documents';
import { AppError, getErrorCode } from '@/services/common/errors';
import { sendRequest } from '@/services/common/request';

export const USERNAME_TAKEN_CODE = 'username-taken';
export const USERNAME_TAKEN_TEXT = 'That username is taken.';

export type ProfileUpdate = Profile & Partial<Pick<User, 'avatarMediaId'>>;

export function getUserReference({ firestore }: Backend, userId: string): DocumentReference {
  return doc(firestore, 'users', userId);
}

function getUsernameReference({ firestore }: Backend, username: string): DocumentReference {
  return doc(firestore, 'usernames', username);
}

/** Creates the record that onboarding completes, unless it exists. */
export function createUserRecord(backend: Backend, uid: string): Promise<void> {
  const reference = getUserReference(backend, uid);
  return sendRequest(() =>
    runTransaction(backend.firestore, async (transaction) => {
      if ((await transaction.get(reference)).exists()) return;
      transaction.set(reference, { authId: uid, createdAt: serverTimestamp() });
    }),
  );
}

export async function isUsernameAvailable(
  backend: Backend,
  uid: string,
  username: string,
): Promise<boolean> {
  const claim = await fetchDocument<{ uid: string }>(getUsernameReference(backend, username));
  return claim === null || claim.uid === uid;
}

/** Reads the previous username in the transaction, so that a retry after a timeout is safe. */
function writeProfile(backend: Backend, uid: string, update: ProfileUpdate): Promise<void> {
  const reference = getUserReference(backend, uid);
  return runTransaction(backend.firestore, async (transaction) => {
    const previousUsername: string | undefined = (await transaction.get(reference)).get('username');
    // Onboarding, which every sign-up method passes through, presents the terms.
    const initialFields = { avatarMediaId: null, termsAcceptedAt: serverTimestamp() };
    transaction.update(reference, { ...(previousUsername ? {} : initialFields), ...update });

    if (update.username === previousUsername) return;
    transaction.set(getUsernameReference(backend, update.username), { uid });
    if (previousUsername) transaction.delete(getUsernameReference(backend, previousUsername));
  });
}

/** Rejects with `USERNAME_TAKEN_CODE` when another user holds `update.username`. */
export async function saveProfile(
  backend: Backend,
  uid: string,
  update: ProfileUpdate,
): Promise<void> {
  try {
    await sendRequest(() => writeProfile(backend, uid, update));
  } catch (error) {
    // Rules give no reason for a refusal, so the claim is read to find out.
    const isRefused = getErrorCode(error) === 'permission-denied';
    if (!isRefused || (await isUsernameAvailable(backend, uid, update.username))) throw error;
    throw new AppError(USERNAME_TAKEN_CODE, `username=${update.username} is already claimed.`, {
      userMessage: USERNAME_TAKEN_TEXT,
    });
  }
}
