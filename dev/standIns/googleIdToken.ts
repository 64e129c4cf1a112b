import type { GoogleAuthorization } from '@/device/googleSignIn';

/** The Auth emulator accepts unsigned JSON claims as a Google ID token. */
export function createGoogleIdToken(email: string): string {
  return JSON.stringify({ sub: `google-${email}`, email, email_verified: true });
}

export function createGoogleAuthorization(email: string): GoogleAuthorization {
  return { fetchIdToken: async () => createGoogleIdToken(email) };
}
