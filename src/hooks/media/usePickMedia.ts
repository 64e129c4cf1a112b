import { formatQuantity, getMediaLimitMessage, type MediaType } from '@wayleaf/domain';
import { useCallback } from 'react';

import { showErrorToast, showToast } from '@/components/ui';
import type { PickedFile } from '@/device/media';
import { useDependencies } from '@/hooks/common/useDependencies';
import { AppError } from '@/services/common/errors';

type PickMedia = (options: { types: MediaType[]; maxCount: number }) => Promise<PickedFile[]>;

function createRefusalError(userMessage: string, cause: unknown): AppError {
  return new AppError('media/not-picked', `pickFiles: ${cause}`, { userMessage });
}

/** Opens the system picker and returns the files within the limits. Names the others in a toast. */
export function usePickMedia(): PickMedia {
  const { media } = useDependencies().device;
  return useCallback(
    async ({ types, maxCount }) => {
      const files = await media
        .pickFiles({ types, allowsMultiple: maxCount > 1 })
        .catch((error) => {
          showErrorToast(
            createRefusalError("Your selection couldn't be opened. Try again.", error),
          );
          return [];
        });
      const acceptedFiles = files.filter((file) => !getMediaLimitMessage(file));
      const limitMessages = files.flatMap((file) => getMediaLimitMessage(file) ?? []);
      if (limitMessages.length > 0) {
        showErrorToast(createRefusalError(limitMessages.join(' '), 'a file exceeds the limits.'));
      } else if (acceptedFiles.length > maxCount) {
        showToast(`There was room for only ${formatQuantity(maxCount, 'more item')}.`);
      }
      return acceptedFiles.slice(0, maxCount);
    },
    [media],
  );
}
