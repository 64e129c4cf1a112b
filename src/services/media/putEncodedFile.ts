import { onlineManager } from '@tanstack/react-query';

import type { EncodedFile, MediaDevice } from '@/device/media';
import { AppError } from '@/services/common/errors';

/** A large file may take minutes, so the timeout applies to the time without progress. */
const STALL_TIMEOUT_MS = 20_000;

interface PutRequest {
  url: string;
  file: EncodedFile;
  onProgress(sentBytes: number): void;
  signal: AbortSignal | undefined;
}

function createInterruptionError(message: string): AppError {
  return new AppError(onlineManager.isOnline() ? 'media/interrupted' : 'offline', message, {
    userMessage: 'The upload was interrupted. Please try again.',
  });
}

export async function putEncodedFile(
  mediaDevice: MediaDevice,
  { url, file, onProgress, signal }: PutRequest,
): Promise<void> {
  if (signal?.aborted) throw createInterruptionError('The upload was aborted before its PUT.');
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);

  const status = await mediaDevice
    .putFile(url, file, {
      signal: controller.signal,
      onProgress(sentBytes) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onProgress(sentBytes);
      },
    })
    .catch((error: unknown) => {
      throw createInterruptionError(`PUT failed: ${error}`);
    })
    .finally(() => {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abortRequest);
    });

  if (status >= 200 && status < 300) return;
  const message = `PUT returned status=${status}.`;
  if (status !== 403) throw createInterruptionError(message);
  throw new AppError('media/refused', message, {
    userMessage: "The upload wasn't accepted. Please try again later.",
  });
}
