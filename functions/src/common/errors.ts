import type { CallableErrorDetails } from '@wayleaf/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

/** `message` is for logs and developers; the app shows `details.userMessage`. */
export function createCallableError(
  code: FunctionsErrorCode,
  message: string,
  details: CallableErrorDetails = {},
): HttpsError {
  return new HttpsError(code, message, details);
}
