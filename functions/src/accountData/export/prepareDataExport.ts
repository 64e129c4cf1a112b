import { EXPORT_TIMEOUT_SECONDS, getDataExportPath, type DataExport } from '@wayleaf/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';

import { MEDIA_SECRETS } from '../../common/config';
import { firestore } from '../../common/firestore';
import { deleteObject } from '../../media/objectStore';
import { uploadObjectStream } from '../../media/streamedUpload';

const PROGRESS_INTERVAL_MS = 2000;
const ARCHIVE_HEADERS = {
  'content-type': 'application/zip',
  'content-disposition': 'attachment; filename="wayleaf-export.zip"',
};

/** Returns false when the export has been replaced, or deleted with its account. */
function updateExport(uid: string, mediaId: string, fields: Partial<DataExport>): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(firestore.doc(getDataExportPath(uid)));
    const isCurrent = stored.get('mediaId') === mediaId;
    if (isCurrent) transaction.update(stored.ref, fields);
    return isCurrent;
  });
}

async function storeArchive(uid: string, mediaId: string): Promise<void> {
  const { writeArchive } = await import('./writeArchive');
  let reportedAt = Date.now();

  async function reportProgress(progress: number): Promise<void> {
    if (Date.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
    reportedAt = Date.now();
    if (await updateExport(uid, mediaId, { progress })) return;
    throw new Error(`The export with mediaId=${mediaId} is no longer current.`);
  }

  const sizeBytes = await uploadObjectStream(mediaId, ARCHIVE_HEADERS, (output) =>
    writeArchive(uid, output, reportProgress),
  );
  const isCurrent = await updateExport(uid, mediaId, { status: 'ready', progress: 1, sizeBytes });
  if (!isCurrent) await deleteObject(mediaId);
}

/** Builds the archive of each new request, and deletes the one that it replaces. */
export const prepareDataExport = onDocumentWritten(
  {
    document: 'dataExports/{uid}',
    secrets: MEDIA_SECRETS,
    timeoutSeconds: EXPORT_TIMEOUT_SECONDS,
    memory: '1GiB',
    // The memory is sized for one archive.
    concurrency: 1,
  },
  async ({ data, params: { uid } }) => {
    const previousMediaId: string | undefined = data?.before.get('mediaId');
    const mediaId: string | undefined = data?.after.get('mediaId');
    if (!mediaId || mediaId === previousMediaId) return;
    try {
      if (previousMediaId) await deleteObject(previousMediaId);
      await storeArchive(uid, mediaId);
    } catch (error) {
      logger.error(`The export with mediaId=${mediaId} failed.`, error);
      await updateExport(uid, mediaId, { status: 'failed' });
    }
  },
);
