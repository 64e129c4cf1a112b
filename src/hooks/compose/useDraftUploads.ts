import { isUploadCurrent, type DraftMedia } from '@wayleaf/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { useMediaUploads, type MediaUploads } from '@/hooks/media/useMediaUploads';
import { useUploadPauseReason } from '@/hooks/media/useUploadPauseReason';

export interface DraftUploads extends Pick<MediaUploads, 'uploads' | 'cancelUpload'> {
  /** Joins the item's running upload or starts one. Resolves to true when the item is stored. */
  uploadItem: (item: DraftMedia) => Promise<boolean>;
}

/** Uploads each picked file as soon as the connection and the Wi-Fi setting allow. */
export function useDraftUploads(
  media: DraftMedia[],
  onUploaded: (mediaId: string) => void,
): DraftUploads {
  const { uploads, startUpload, cancelUpload } = useMediaUploads();
  const isPaused = useUploadPauseReason() !== null;
  const [runningUploads] = useState(() => new Map<string, Promise<boolean>>());

  async function uploadItem(item: DraftMedia): Promise<boolean> {
    const { mediaId, file } = item;
    if (!file || isUploadCurrent(item, Date.now())) return true;
    const upload = runningUploads.get(mediaId) ?? startUpload({ ...file, mediaId });
    runningUploads.set(mediaId, upload);
    const isStored = await upload;
    runningUploads.delete(mediaId);
    if (isStored) onUploaded(mediaId);
    return isStored;
  }

  const uploadPendingItems = useEffectEvent(() => media.forEach((item) => void uploadItem(item)));
  useEffect(() => {
    if (!isPaused) uploadPendingItems();
  }, [isPaused, media.length]);

  return { uploads, uploadItem, cancelUpload };
}
