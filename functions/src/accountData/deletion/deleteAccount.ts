import { deleteAccountContract, RECENT_SIGN_IN_SECONDS } from '@wayleaf/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { defineCallable } from '../../common/defineCallable';
import { createCallableError } from '../../common/errors';
import { firestore } from '../../common/firestore';
import { getDeletionJobReference } from './deletionJob';

function assertRecentSignIn(authTime: number): void {
  const ageSeconds = Math.round(Date.now() / 1000 - authTime);
  if (ageSeconds <= RECENT_SIGN_IN_SECONDS) return;
  throw createCallableError(
    'failed-precondition',
    `deleteAccount requires a sign-in within ${RECENT_SIGN_IN_SECONDS} s; ageSeconds=${ageSeconds}.`,
    { userMessage: 'Please sign in again to delete your account.' },
  );
}

/** Replaces the profile with a tombstone, which rules, callables and triggers all refuse. */
export const deleteAccount = defineCallable(
  deleteAccountContract,
  async (_, { id, sessionsValidAfter = 0 }, call) => {
    assertRecentSignIn(call.auth?.token.auth_time ?? 0);
    await firestore
      .batch()
      .set(firestore.doc(`users/${id}`), { status: 'deleted', sessionsValidAfter })
      .set(getDeletionJobReference(id), { requestedAt: FieldValue.serverTimestamp() })
      .commit();
    return {};
  },
  { allowsSuspendedUser: true, allowsOnboardingUser: true },
);
