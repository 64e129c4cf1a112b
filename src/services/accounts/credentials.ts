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

/** Waits for the stored sign-in, because the app may open before Firebase has restored it. */
function sendUserRequest<Result>(
  { auth }: Backend,
  startRequest: (authUser: AuthUser) => Promise<Result>,
): Promise<Result> {
  return sendRequest(async () => {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new AppError('auth/user-token-expired', 'auth.currentUser is null.');
    }
    return startRequest(auth.currentUser);
  });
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
  await sendUserRequest(backend, (authUser) => reload(authUser));
  return getSignInDetails(backend);
}

/** Returns when this session signed in, in epoch seconds. */
export async function fetchAuthTime(backend: Backend): Promise<number> {
  const { claims } = await sendUserRequest(backend, (authUser) => getIdTokenResult(authUser));
  return Number(claims.auth_time);
}

export function sendVerificationEmail(backend: Backend): Promise<void> {
  return sendUserRequest(backend, (authUser) => sendEmailVerification(authUser));
}

export async function reauthenticateWithPassword(
  backend: Backend,
  password: string,
): Promise<void> {
  const credential = EmailAuthProvider.credential(getSignInDetails(backend).email, password);
  try {
    await sendUserRequest(backend, (authUser) =>
      reauthenticateWithCredential(authUser, credential),
    );
  } catch (error) {
    if (!WRONG_PASSWORD_CODES.includes(getErrorCode(error))) throw error;
    throw new AppError('wrong-password', 'Reauthentication refused the password.', {
      userMessage: "That password isn't right.",
    });
  }
}

export async function reauthenticateWithGoogle(backend: Backend, idToken: string): Promise<void> {
  const credential = GoogleAuthProvider.credential(idToken);
  await sendUserRequest(backend, (authUser) => reauthenticateWithCredential(authUser, credential));
}

export function changePassword(backend: Backend, password: string): Promise<void> {
  return sendUserRequest(backend, (authUser) => updatePassword(authUser, password));
}
