import { randomBytes } from 'node:crypto';

import type { Auth, UserRecord } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';

import { firestore } from '../common/firestore';

/** Revocation does not reach issued ID tokens, so rules and callables compare with this field. */
export async function recordSessionRevocation(
  uid: string,
  sessionsValidAfter: number,
): Promise<void> {
  const userReference = firestore.doc(`users/${uid}`);
  await firestore.runTransaction(async (transaction) => {
    const [user, deletion] = await transaction.getAll(
      userReference,
      firestore.doc(`accountDeletions/${uid}`),
    );
    if (deletion.exists || user.get('sessionsValidAfter') >= sessionsValidAfter) return;
    const initialFields = user.exists
      ? {}
      : { authId: uid, createdAt: FieldValue.serverTimestamp() };
    transaction.set(userReference, { ...initialFields, sessionsValidAfter }, { merge: true });
  });
}

/** Ends every session of `account` and makes each of its sign-in methods unusable. */
export async function revokeCredentials(auth: Auth, account: UserRecord): Promise<void> {
  await auth.updateUser(account.uid, {
    // Unlinking the password provider would also remove the account's email address.
    password: randomBytes(32).toString('base64'),
    providersToUnlink: account.providerData
      .map(({ providerId }) => providerId)
      .filter((providerId) => providerId !== 'password'),
  });
  await auth.revokeRefreshTokens(account.uid);
  await recordSessionRevocation(account.uid, Math.floor(Date.now() / 1000));
}
