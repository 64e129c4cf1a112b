import type { Photo } from '@wayleaf/domain';

import { useAccount } from '@/hooks/common/useAccount';
import { useAppSelector } from '@/hooks/common/useAppStore';

interface PhotoUploadState {
  hasFailed: boolean;
  /** False when this device's queue does not hold the file. */
  canRetry: boolean;
}

/** The upload state that a photo's owner sees. The queue is more current than a loaded page. */
export function usePhotoUpload(photo: Photo): PhotoUploadState {
  const { uid } = useAccount();
  const queueStatus = useAppSelector(({ uploadQueue }) => {
    const entry = uploadQueue.entryByMediaId[photo.mediaId];
    return entry && (entry.errorText ? 'failed' : 'uploading');
  });
  return {
    hasFailed: photo.ownerId === uid && (queueStatus ?? photo.status) === 'failed',
    canRetry: queueStatus === 'failed',
  };
}
