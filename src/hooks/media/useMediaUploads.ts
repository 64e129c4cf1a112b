import { useCallback, useEffect, useState } from 'react';

import { useDependencies } from '@/hooks/common/useDependencies';
import { getErrorText } from '@/services/common/errors';
import type { MediaUpload } from '@/services/media/mediaStore';

export interface MediaUploadState {
  status: 'uploading' | 'uploaded' | 'failed';
  /** From 0 to 1. */
  progress: number;
  errorText: string | null;
}

export interface MediaUploads {
  uploads: Record<string, MediaUploadState | undefined>;
  /** Resolves to true when the file is stored. Call it again to retry. */
  startUpload: (file: MediaUpload) => Promise<boolean>;
  cancelUpload: (mediaId: string) => void;
}

/** Uploads that the user waits for, outside the queue. Unmounting cancels them. */
export function useMediaUploads(): MediaUploads {
  const { mediaStore } = useDependencies();
  const [uploads, setUploads] = useState<MediaUploads['uploads']>({});
  const [controllerByMediaId] = useState(() => new Map<string, AbortController>());
  useEffect(
    () => () => controllerByMediaId.forEach((controller) => controller.abort()),
    [controllerByMediaId],
  );

  const startUpload = useCallback(
    async (file: MediaUpload) => {
      const controller = new AbortController();
      controllerByMediaId.get(file.mediaId)?.abort();
      controllerByMediaId.set(file.mediaId, controller);
      const setState = (state: MediaUploadState): void => {
        if (controller.signal.aborted) return;
        setUploads((current) => ({ ...current, [file.mediaId]: state }));
      };
      const setProgress = (progress: number): void =>
        setState({ status: 'uploading', progress, errorText: null });
      try {
        setProgress(0);
        await mediaStore.upload(file, setProgress, controller.signal);
        setState({ status: 'uploaded', progress: 1, errorText: null });
        return !controller.signal.aborted;
      } catch (error) {
        setState({ status: 'failed', progress: 0, errorText: getErrorText(error) });
        return false;
      }
    },
    [controllerByMediaId, mediaStore],
  );

  const cancelUpload = useCallback(
    (mediaId: string) => {
      controllerByMediaId.get(mediaId)?.abort();
      setUploads((current) => ({ ...current, [mediaId]: undefined }));
    },
    [controllerByMediaId],
  );

  return { uploads, startUpload, cancelUpload };
}
