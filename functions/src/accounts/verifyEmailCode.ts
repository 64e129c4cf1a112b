import { verifyEmailCodeContract } from '@wayleaf/domain';

import { createCallableError } from '../common/errors';
import { adminApp } from '../common/firestore';
import { defineSignInCallable } from './defineSignInCallable';
import { consumeEmailCode } from './emailCodeStore';
import { revokeCredentials } from './revokeCredentials';

const REFUSAL_MESSAGES = {
  incorrect: "That code isn't right. Check the latest email and try again.",
  expired: 'That code has expired or was already used. Ask for a new one.',
  exhausted: 'Too many wrong attempts. Ask for a new code.',
};

export const verifyEmailCode = defineSignInCallable(
  verifyEmailCodeContract,
  async ({ email, code }, call) => {
    const result = await consumeEmailCode(email, code);
    if (result !== 'accepted') {
      throw createCallableError('permission-denied', `The code was refused: result=${result}.`, {
        userMessage: REFUSAL_MESSAGES[result],
      });
    }

    const { getAuth } = await import('firebase-admin/auth');
    const auth = getAuth(adminApp);
    const { users } = await auth.getUsers([{ email }]);
    const account = users[0] ?? (await auth.createUser({ email, emailVerified: true }));

    // Anyone can register an address without verifying it. A caller who is already signed in to
    // the account is both its registrant and the address's owner, and keeps the password.
    const hasRevokedCredentials = !account.emailVerified && call.auth?.uid !== account.uid;
    if (hasRevokedCredentials) await revokeCredentials(auth, account);
    // Set last, so that the next sign-in repeats an interrupted revocation.
    if (!account.emailVerified) await auth.updateUser(account.uid, { emailVerified: true });

    return { customToken: await auth.createCustomToken(account.uid), hasRevokedCredentials };
  },
);
