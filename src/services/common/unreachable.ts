import { getErrorCode, isOfflineError } from './errors';

const TIMEOUT_CODES = ['timeout', 'functions/deadline-exceeded'];

/** True when the server gave no answer, as opposed to an error of its own. */
export function isUnreachableError(error: unknown): boolean {
  return isOfflineError(error) || TIMEOUT_CODES.includes(getErrorCode(error));
}
