import type { CallableErrorDetails } from '@wayleaf/domain';
import { ZodError } from 'zod';

/** An error with a stable `code`, in the shape of the Firebase SDK's errors. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly details: CallableErrorDetails = {},
  ) {
    super(message);
  }
}

export const OFFLINE_TEXT = "You're offline";

const OFFLINE_CODES = ['offline', 'unavailable', 'auth/network-request-failed'];
const TIMEOUT_CODES = ['timeout', 'functions/deadline-exceeded'];
const TIMEOUT_TEXT = 'Wayleaf is taking too long to answer. Please try again.';
const REFUSED_TEXT = "You don't have permission to do that.";
const WRONG_CREDENTIALS_TEXT = "That email and password don't match.";
const SIGN_IN_AGAIN_TEXT = 'Please sign in again to continue.';

const TEXT_BY_CODE: Record<string, string> = {
  timeout: TIMEOUT_TEXT,
  'functions/deadline-exceeded': TIMEOUT_TEXT,
  'permission-denied': REFUSED_TEXT,
  'functions/permission-denied': REFUSED_TEXT,
  'not-found': 'This is no longer available.',
  'functions/not-found': 'This is no longer available.',
  'functions/invalid-argument': "Something here isn't valid. Check it and try again.",
  'functions/unauthenticated': SIGN_IN_AGAIN_TEXT,
  'auth/requires-recent-login': SIGN_IN_AGAIN_TEXT,
  'auth/user-token-expired': SIGN_IN_AGAIN_TEXT,
  'auth/invalid-credential': WRONG_CREDENTIALS_TEXT,
  'auth/wrong-password': WRONG_CREDENTIALS_TEXT,
  'auth/user-not-found': WRONG_CREDENTIALS_TEXT,
  'auth/invalid-email': 'Enter a valid email address.',
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/user-mismatch': "That isn't the account you're signed in to.",
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
};

interface CodedError {
  code?: unknown;
  details?: CallableErrorDetails;
}

export function getErrorCode(error: unknown): string {
  return String((error as CodedError | null)?.code ?? 'unknown');
}

export function getErrorDetails(error: unknown): CallableErrorDetails {
  return (error as CodedError | null)?.details ?? {};
}

export function isOfflineError(error: unknown): boolean {
  return OFFLINE_CODES.includes(getErrorCode(error));
}

/** True when the server gave no answer, as opposed to an error of its own. */
export function isUnreachableError(error: unknown): boolean {
  return isOfflineError(error) || TIMEOUT_CODES.includes(getErrorCode(error));
}

/** A rejection handler for a read whose refusal by the rules means that there is nothing to show. */
export function ignorePermissionDenied(error: unknown): null {
  if (getErrorCode(error) === 'permission-denied') return null;
  throw error;
}

/** The only conversion from an error to text that a user sees. */
export function getErrorText(error: unknown): string {
  if (isOfflineError(error)) return OFFLINE_TEXT;
  if (error instanceof ZodError) return error.issues[0].message;
  return (
    getErrorDetails(error).userMessage ??
    TEXT_BY_CODE[getErrorCode(error)] ??
    'Something went wrong. Please try again.'
  );
}
