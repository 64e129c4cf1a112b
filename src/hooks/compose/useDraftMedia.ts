import { useMutation } from '@tanstack/react-query';
import { INSIGHT_MEDIA_MAX_COUNT, type DraftMedia } from '@wayleaf/domain';
import { useState } from 'react';

import { showErrorToast } from '@/components/ui';
import type { PickedFile } from '@/device/media';
import { useAccount } from '@/hooks/common/useAccount';
import { useDependencies } from '@/hooks/common/useDependencies';
import { usePickMedia } from '@/hooks/media/usePickMedia';
import { AppError } from '@/services/common/errors';
import { discardMediaFile, keepMediaFile } from '@/services/media/keptFiles';

import { useDraftUploads, type DraftUploads } from './useDraftUploads';

export interface DraftMediaEditor extends Omit<DraftUploads, 'cancelUpload'> {
  media: DraftMedia[];
  isAdding: boolean;
  addItems: () => void;
  removeItem: (item: DraftMedia) => void;
  moveItemToFront: (item: DraftMedia) => void;
}

export function useDraftMedia(initialMedia: DraftMedia[]): DraftMediaEditor {
  const { device, mediaStore } = useDependencies();
  const { uid } = useAccount();
  const pickMedia = usePickMedia();
  const [media, setMedia] = useState(initialMedia);
  const { uploads, uploadItem, cancelUpload } = useDraftUploads(media, (mediaId) => {
    const upload = { isUploaded: true, uploadedAt: Date.now() };
    setMedia((items) =>
      items.map((item) => (item.mediaId === mediaId ? { ...item, ...upload } : item)),
    );
  });
  const listOtherItems = ({ mediaId }: DraftMedia): DraftMedia[] =>
    media.filter((item) => item.mediaId !== mediaId);

  async function addFile(pickedFile: PickedFile): Promise<void> {
    // The picker's EXIF, which may hold a location, is not stored with the draft.
    const { uri, name, type, sizeBytes, durationSeconds } = pickedFile;
    try {
      const mediaFile = { uri, name, type, sizeBytes, durationSeconds };
      const file = await keepMediaFile(device.media, uid, mediaFile);
      const mediaId = mediaStore.createId('public');
      setMedia((items) => [...items, { mediaId, type, durationSeconds, file, isUploaded: false }]);
    } catch (cause) {
      showErrorToast(
        new AppError('media/not-kept', `keepMediaFile failed for uri=${uri}: ${cause}`, {
          userMessage: `${name} couldn't be added. Check that your phone has free space.`,
        }),
      );
    }
  }

  const addition = useMutation({
    async mutationFn() {
      const maxCount = INSIGHT_MEDIA_MAX_COUNT - media.length;
      for (const file of await pickMedia({ types: ['photo', 'video'], maxCount })) {
        await addFile(file);
      }
    },
  });

  return {
    media,
    uploads,
    uploadItem,
    isAdding: addition.isPending,
    addItems: () => addition.mutate(),
    removeItem(item) {
      cancelUpload(item.mediaId);
      setMedia(listOtherItems(item));
      // The server's sweep deletes an uploaded object that no insight refers to.
      if (item.file) void discardMediaFile(device.media, item.file).catch(showErrorToast);
    },
    moveItemToFront: (item) => setMedia([item, ...listOtherItems(item)]),
  };
}
