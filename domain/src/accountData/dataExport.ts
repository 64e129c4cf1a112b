import { z } from 'zod';

import { DAY_SECONDS, type CallableContract } from '../common';

/** The media sweep removes the archive after this time, because no document refers to it. */
export const EXPORT_RETENTION_DAYS = 7;
/** The longest run that Cloud Functions allows a Firestore trigger. */
export const EXPORT_TIMEOUT_SECONDS = 540;
/** Allows for the trigger's delivery and cold start. */
const EXPORT_START_DELAY_SECONDS = 60;

export type DataExportStatus = 'preparing' | 'ready' | 'failed';

/** `dataExports/{uid}`, the user's latest export. Only the server writes it. */
export interface DataExport {
  status: DataExportStatus;
  /** The archive's object; it also tells one request from the next. */
  mediaId: string;
  /** From 0 to 1. */
  progress: number;
  /** Set with the status `ready`. */
  sizeBytes?: number;
  requestedAt: number;
  expiresAt: number;
}

/** Starts an export, unless one is being prepared. */
export const requestDataExportContract = {
  name: 'requestDataExport',
  request: z.object({}),
  response: z.custom<Record<string, never>>(),
  rateLimit: { maxCalls: 10, windowSeconds: DAY_SECONDS },
} satisfies CallableContract;

export function getDataExportPath(uid: string): string {
  return `dataExports/${uid}`;
}

/** Null without a current export. A function that timed out cannot record its own failure. */
export function getDataExportStatus(
  dataExport: DataExport | null,
  now: number,
): DataExportStatus | null {
  if (!dataExport || now >= dataExport.expiresAt) return null;
  const deadline =
    dataExport.requestedAt + (EXPORT_START_DELAY_SECONDS + EXPORT_TIMEOUT_SECONDS) * 1000;
  return dataExport.status === 'preparing' && now >= deadline ? 'failed' : dataExport.status;
}
