import { formatQuantity } from '@wayleaf/domain';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/hooks/common/useAppStore';
import { useDownloadCloudPhotos } from '@/hooks/photoImport/useDownloadCloudPhotos';
import type { SkippedFile } from '@/services/photoImport/readPhotos';
import { importDraftActions } from '@/store/importDraftSlice';

/** Accounts for every selected photo that is not in the review. */
export function SkippedPhotoBanners({ droppedCount }: { droppedCount: number }): ReactElement {
  const dispatch = useAppDispatch();
  const { downloadPhotos, isDownloading } = useDownloadCloudPhotos();
  const { duplicateCount, resumedUploadCount, skippedFiles } = useAppSelector(
    (state) => state.importDraft.summary,
  );
  const listFileNames = (reason: SkippedFile['reason']): string[] =>
    skippedFiles.filter((file) => file.reason === reason).map(({ fileName }) => fileName);
  const cloudCount = listFileNames('inCloud').length;
  const rejections = [
    { fileNames: listFileNames('unreadable'), cause: "couldn't be read" },
    { fileNames: listFileNames('tooLarge'), cause: 'too large to upload' },
  ].filter(({ fileNames }) => fileNames.length > 0);

  return (
    <>
      {cloudCount > 0 && (
        <Banner
          icon="cloud-download-outline"
          title={`${formatQuantity(cloudCount, 'photo')} only in iCloud`}
          message={
            isDownloading
              ? 'Downloading…'
              : "The download didn't finish. Check your connection and free space."
          }
          action={isDownloading ? undefined : { label: 'Download', onPress: downloadPhotos }}
        />
      )}
      {rejections.map(({ fileNames, cause }) => (
        <Banner
          key={cause}
          accent="danger"
          icon="alert-circle-outline"
          title={`${formatQuantity(fileNames.length, 'file')} ${cause}`}
          message={fileNames.join(', ')}
        />
      ))}
      {duplicateCount > 0 && (
        <Banner
          accent="neutral"
          icon="copy-outline"
          title={`${formatQuantity(duplicateCount, 'duplicate')} skipped`}
          message={
            resumedUploadCount > 0
              ? `${formatQuantity(resumedUploadCount, 'unfinished upload')} will continue.`
              : 'Each photo is imported only once.'
          }
        />
      )}
      {droppedCount > 0 && (
        <Banner
          accent="neutral"
          icon="close-circle-outline"
          title={`${formatQuantity(droppedCount, 'photo')} dropped`}
          action={{ label: 'Undo', onPress: () => dispatch(importDraftActions.restorePhotos()) }}
        />
      )}
    </>
  );
}
