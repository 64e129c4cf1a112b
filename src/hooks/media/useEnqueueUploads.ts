import { useCallback } from 'react';

import { useAppDispatch } from '@/hooks/common/useAppStore';
import type { PhotoUpload } from '@/services/media/photoUpload';
import { enqueueUploads } from '@/store/uploadQueueSlice';

/** Call after the photo documents are saved: the queue drops an upload that has no document. */
export function useEnqueueUploads(): (uploads: PhotoUpload[]) => void {
  const dispatch = useAppDispatch();
  return useCallback((uploads) => void dispatch(enqueueUploads(uploads)), [dispatch]);
}
