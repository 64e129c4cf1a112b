import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppStore } from '@/hooks/common/useAppStore';
import { useDependencies } from '@/hooks/common/useDependencies';
import { markPhotosFailed } from '@/services/media/photoUpload';
import { removeUploads } from '@/store/uploadQueueSlice';

/**
 * Empties the queue and marks its photos as failed, so that their trips show which ones to import
 * again. `onSettled` also runs when the server cannot be told.
 */
export function useAbandonUploads(onSettled: () => void): UseMutationResult<void, Error, void> {
  const { backend } = useDependencies();
  const store = useAppStore();
  return useMutation({
    mutationFn() {
      const entries = Object.values(store.getState().uploadQueue.entryByMediaId);
      const photoIds = entries.map(({ photoId }) => photoId);
      store.dispatch(removeUploads(photoIds));
      return markPhotosFailed(backend, photoIds);
    },
    onSettled,
  });
}
