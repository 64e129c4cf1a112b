import { onlineManager } from '@tanstack/react-query';

import { AppError } from './errors';

/** Below the 10 seconds within which every screen must reach a clear state. */
export const REQUEST_TIMEOUT_MS = 8000;

export function assertOnline(): void {
  if (!onlineManager.isOnline()) throw new AppError('offline', 'The device has no connection.');
}

export async function withTimeout<Result>(
  task: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new AppError('timeout', `No response within timeoutMs=${timeoutMs}.`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([task, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Runs one network request. Rejects at once when the device is offline, and after `timeoutMs`
 * without a response. A timeout does not cancel a write, so every write must be safe to repeat.
 */
export async function sendRequest<Result>(
  startRequest: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  assertOnline();
  return withTimeout(startRequest(), timeoutMs);
}
