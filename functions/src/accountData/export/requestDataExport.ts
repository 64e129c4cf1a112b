import {
  DAY_MS,
  EXPORT_RETENTION_DAYS,
  getDataExportPath,
  getDataExportStatus,
  requestDataExportContract,
  type DataExport,
} from '@wayleaf/domain';

import { defineCallable } from '../../common/defineCallable';
import { firestore, toEntity } from '../../common/firestore';
import { generateMediaId } from '../../media/storedMedia';

const RETENTION_MS = EXPORT_RETENTION_DAYS * DAY_MS;

export const requestDataExport = defineCallable(
  requestDataExportContract,
  async (_, user) => {
    const reference = firestore.doc(getDataExportPath(user.id));
    await firestore.runTransaction(async (transaction) => {
      const stored = await transaction.get(reference);
      const now = Date.now();
      const storedExport = stored.exists ? toEntity<DataExport>(stored) : null;
      if (getDataExportStatus(storedExport, now) === 'preparing') return;
      transaction.set(reference, {
        status: 'preparing',
        mediaId: generateMediaId('private', user.id),
        progress: 0,
        requestedAt: new Date(now),
        expiresAt: new Date(now + RETENTION_MS),
      });
    });
    return {};
  },
  { allowsSuspendedUser: true },
);
