/** The Auth emulator accepts unsigned JSON claims as a Google ID token. */
export function createGoogleIdToken(email: string): string {
  return JSON.stringify({ sub: `google-${email}`, email, email_verified: true });
}
