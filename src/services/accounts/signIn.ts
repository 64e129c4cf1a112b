import {
  sendEmailCodeContract,
  syncSessionRevocationContract,
  verifyEmailCodeContract,
  type EmailCodeVerification,
  type PasswordCredentials,
} from '@wayleaf/domain';
import {
  createUserWithEmailAndPassword,
  getAdditionalUserInfo,
  GoogleAuthProvider,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  type UserCredential,
} from 'firebase/auth';

import type { Backend } from '@/services/common/backend';
import { callFunction } from '@/services/common/callFunction';
import { AppError, getErrorCode } from '@/services/common/errors';
import { sendRequest } from '@/services/common/request';

export async function signUpWithPassword(
  { auth }: Backend,
  { email, password }: PasswordCredentials,
): Promise<void> {
  await sendRequest(() => createUserWithEmailAndPassword(auth, email, password));
}

export async function signInWithPassword(
  { auth }: Backend,
  { email, password }: PasswordCredentials,
): Promise<void> {
  await sendRequest(() => signInWithEmailAndPassword(auth, email, password));
}

async function exchangeGoogleIdToken({ auth }: Backend, idToken: string): Promise<UserCredential> {
  try {
    return await sendRequest(() =>
      signInWithCredential(auth, GoogleAuthProvider.credential(idToken)),
    );
  } catch (error) {
    // Firebase links by email only when Google hosts the address.
    if (getErrorCode(error) !== 'auth/account-exists-with-different-credential') throw error;
    throw new AppError('account-exists', 'The Google email belongs to another provider.', {
      userMessage: 'That email already has an account. Use your password or an emailed code.',
    });
  }
}

export async function signInWithGoogle(backend: Backend, idToken: string): Promise<void> {
  const credential = await exchangeGoogleIdToken(backend, idToken);
  if (getAdditionalUserInfo(credential)?.isNewUser) return;
  await callFunction(backend, syncSessionRevocationContract, {});
}

/** Also resolves for an unknown address, so the screen cannot show whether an account exists. */
export async function requestPasswordReset({ auth }: Backend, email: string): Promise<void> {
  try {
    await sendRequest(() => sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (getErrorCode(error) !== 'auth/user-not-found') throw error;
  }
}

export async function requestEmailCode(backend: Backend, email: string): Promise<void> {
  await callFunction(backend, sendEmailCodeContract, { email });
}

/** Also renews the sign-in time of a user who is already signed in with `email`. */
export async function signInWithEmailCode(
  backend: Backend,
  email: string,
  code: string,
): Promise<EmailCodeVerification> {
  const verification = await callFunction(backend, verifyEmailCodeContract, { email, code });
  await sendRequest(() => signInWithCustomToken(backend.auth, verification.customToken));
  return verification;
}
