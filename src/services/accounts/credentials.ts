import {
  EmailAuthProvider,
  getIdTokenResult,
  GoogleAuthProvider,
  reauthenticateWithCredential,
  reload,
  sendEmailVerification,
  updatePassword,
  type User as AuthUser,
} from 'firebase/auth';

import type { Backend } from '@/services/common/backend';
import { AppError, getErrorCode } from '@/services/common/errors';
import { sendRequest } from '@/services/common/request';

const WRONG_PASSWORD_CODES = ['auth/wrong-password', 'auth/invalid-credential'];

export interface SignInDetails {
  email: string;
  isEmailVerified: boolean;
  hasPassword: boolean;
  hasGoogle: boolean;
}

function getAuthUser({ auth }: Backend): AuthUser {
  if (!auth.currentUser) throw new AppError('auth/user-token-expired', 'auth.currentUser is null.');
  return auth.currentUser;
}

/** Reads the details that Firebase keeps on the device, so it works offline. */
export function getSignInDetails({ auth: { currentUser } }: Backend): SignInDetails {
  const providerIds = currentUser?.providerData.map(({ providerId }) => providerId) ?? [];
  return {
    email: currentUser?.email ?? '',
    isEmailVerified: currentUser?.emailVerified ?? false,
    hasPassword: providerIds.includes(EmailAuthProvider.PROVIDER_ID),
    hasGoogle: providerIds.includes(GoogleAuthProvider.PROVIDER_ID),
  };
}

export async function fetchSignInDetails(backend: Backend): Promise<SignInDetails> {
  await sendRequest(() => reload(getAuthUser(backend)));
  return getSignInDetails(backend);
}

/** Returns when this session signed in, in epoch seconds. */
export async function fetchAuthTime(backend: Backend): Promise<number> {
  const { claims } = await sendRequest(() => getIdTokenResult(getAuthUser(backend)));
  return Number(claims.auth_time);
}

export function sendVerificationEmail(backend: Backend): Promise<void> {
  return sendRequest(() => sendEmailVerification(getAuthUser(backend)));
}

export async function reauthenticateWithPassword(
  backend: Backend,
  password: string,
): Promise<void> {
  const credential = EmailAuthProvider.credential(getSignInDetails(backend).email, password);
  try {
    await sendRequest(() => reauthenticateWithCredential(getAuthUser(backend), credential));
  } catch (error) {
    if (!WRONG_PASSWORD_CODES.includes(getErrorCode(error))) throw error;
    throw new AppError('wrong-password', 'Reauthentication refused the password.', {
      userMessage: "That password isn't right.",
    });
  }
}

export async function reauthenticateWithGoogle(backend: Backend, idToken: string): Promise<void> {
  const credential = GoogleAuthProvider.credential(idToken);
  await sendRequest(() => reauthenticateWithCredential(getAuthUser(backend), credential));
}

export function changePassword(backend: Backend, password: string): Promise<void> {
  return sendRequest(() => updatePassword(getAuthUser(backend), password));
}
