import { syncSessionRevocationContract } from '@wayleaf/domain';

import { createCallableError } from '../common/errors';
import { adminApp } from '../common/firestore';
import { defineSignInCallable } from './defineSignInCallable';
import { recordSessionRevocation } from './revokeCredentials';

/**
 * When Google sign-in replaces an unverified registration, Firebase removes its password and
 * revokes its refresh tokens, but sends no event. This copies that revocation to the user record.
 * The time comes from Firebase, so a caller cannot end a session that is still valid.
 */
export const syncSessionRevocation = defineSignInCallable(
  syncSessionRevocationContract,
  async (_, call) => {
    if (!call.auth) {
      throw createCallableError('unauthenticated', 'syncSessionRevocation requires an ID token.');
    }
    const { getAuth } = await import('firebase-admin/auth');
    const { uid, providerData, tokensValidAfterTime } = await getAuth(adminApp).getUser(
      call.auth.uid,
    );
    // An account that still has its password was not replaced.
    const hasPassword = providerData.some(({ providerId }) => providerId === 'password');
    if (tokensValidAfterTime && !hasPassword) {
      await recordSessionRevocation(uid, Date.parse(tokensValidAfterTime) / 1000);
    }
    return {};
  },
);
