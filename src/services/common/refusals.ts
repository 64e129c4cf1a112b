import { AppError, getErrorCode } from './errors';

/** An update of a missing document fails with either code, depending on what its rule reads. */
const REFUSED_WRITE_CODES = ['permission-denied', 'not-found'];

/** Firestore's refusals name no cause, so the caller supplies `userMessage`. Keeps the code. */
export async function explainRefusal(write: Promise<void>, userMessage: string): Promise<void> {
  try {
    await write;
  } catch (error) {
    const code = getErrorCode(error);
    if (!REFUSED_WRITE_CODES.includes(code)) throw error;
    throw new AppError(code, `Firestore refused the write: ${error}`, { userMessage });
  }
}
