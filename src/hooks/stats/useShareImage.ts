import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { showErrorToast } from '@/components/ui';
import { useDependencies } from '@/hooks/common/useDependencies';

/** Captures `viewRef` as a PNG of the given pixel size and opens the share sheet. */
export function useShareImage(
  viewRef: RefObject<View | null>,
): UseMutationResult<void, Error, { width: number; height: number }> {
  const { sharing } = useDependencies().device;
  return useMutation({
    mutationFn: async (size) =>
      sharing.shareFile(await sharing.captureView(viewRef, size), 'image/png'),

    onError: (error) => showErrorToast(error),
  });
}
