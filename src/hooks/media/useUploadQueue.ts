import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '@/hooks/common/useAppStore';
import {
  removeUploads,
  retryUploads,
  type UploadEntry,
  type UploadPauseReason,
} from '@/store/uploadQueueSlice';

export interface UploadSummary {
  /** Waiting or in flight. */
  remainingCount: number;
  failedCount: number;
  completedCount: number;
  pauseReason: UploadPauseReason | null;
}

export function useUploadSummary(): UploadSummary {
  return useAppSelector(({ uploadQueue: { entryByMediaId, completedCount, pauseReason } }) => {
    const entries = Object.values(entryByMediaId);
    const failedCount = entries.filter(({ errorText }) => errorText).length;
    const remainingCount = entries.length - failedCount;
    return { remainingCount, failedCount, completedCount, pauseReason };
  }, shallowEqual);
}

/** Failed uploads first, then the others in upload order. */
export function useUploadEntries(): UploadEntry[] {
  const entryByMediaId = useAppSelector(({ uploadQueue }) => uploadQueue.entryByMediaId);
  return useMemo(() => {
    const entries = Object.values(entryByMediaId);
    return [
      ...entries.filter(({ errorText }) => errorText),
      ...entries.filter(({ errorText }) => !errorText),
    ];
  }, [entryByMediaId]);
}

/** Counts the photos that are not stored yet, failed ones included. */
export function usePendingUploadCount(): number {
  return useAppSelector(({ uploadQueue }) => Object.keys(uploadQueue.entryByMediaId).length);
}

/** Without photo ids, the returned function retries every failed upload. */
export function useRetryUploads(): (photoIds?: string[]) => void {
  const dispatch = useAppDispatch();
  return useCallback((photoIds) => void dispatch(retryUploads(photoIds)), [dispatch]);
}

export function useRemoveUploads(): (photoIds: string[]) => void {
  const dispatch = useAppDispatch();
  return useCallback((photoIds) => void dispatch(removeUploads(photoIds)), [dispatch]);
}
