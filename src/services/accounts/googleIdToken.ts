import type { GoogleSignIn } from '@/device/googleSignIn';
import { AppError } from '@/services/common/errors';
import { assertOnline, sendRequest } from '@/services/common/request';

/** Resolves to null when the user cancels. */
export async function requestGoogleIdToken(googleSignIn: GoogleSignIn): Promise<string | null> {
  assertOnline();
  try {
    const authorization = await googleSignIn.authorize();
    return authorization && (await sendRequest(authorization.fetchIdToken));
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('google-sign-in', String(error), {
      userMessage: "Google couldn't sign you in. Try again, or use your email.",
    });
  }
}
