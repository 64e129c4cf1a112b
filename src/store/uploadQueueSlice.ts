import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PhotoUpload } from '@/services/media/photoUpload';

export interface UploadEntry extends PhotoUpload {
  /** Set when the upload has failed and waits for Retry. */
  errorText: string | null;
}

export type UploadPauseReason = 'offline' | 'waitingForWifi';

export interface UploadQueueState {
  /** In upload order. */
  entryByMediaId: Record<string, UploadEntry>;
  /** From 0 to 1, for the uploads in flight. */
  progressByMediaId: Record<string, number>;
  /** Uploads finished since the queue was last empty. */
  completedCount: number;
  pauseReason: UploadPauseReason | null;
}

const initialState: UploadQueueState = {
  entryByMediaId: {},
  progressByMediaId: {},
  completedCount: 0,
  pauseReason: null,
};

export const uploadQueueSlice = createSlice({
  name: 'uploadQueue',
  initialState,
  reducers: {
    enqueueUploads(state, { payload }: PayloadAction<PhotoUpload[]>) {
      if (Object.keys(state.entryByMediaId).length === 0) state.completedCount = 0;
      for (const { photoId, mediaId, name, uri, assetId } of payload) {
        state.entryByMediaId[mediaId] = { photoId, mediaId, name, uri, assetId, errorText: null };
      }
    },
    /** Null means that the upload is no longer in flight. */
    setUploadProgress(
      state,
      { payload }: PayloadAction<{ mediaId: string; progress: number | null }>,
    ) {
      if (payload.progress === null) delete state.progressByMediaId[payload.mediaId];
      else state.progressByMediaId[payload.mediaId] = payload.progress;
    },
    completeUpload(state, { payload: mediaId }: PayloadAction<string>) {
      delete state.entryByMediaId[mediaId];
      state.completedCount += 1;
    },
    failUpload(state, { payload }: PayloadAction<{ mediaId: string; errorText: string }>) {
      const entry = state.entryByMediaId[payload.mediaId];
      if (entry) entry.errorText = payload.errorText;
    },
    /** Without photo ids, retries every failed upload. */
    retryUploads(state, { payload: photoIds }: PayloadAction<string[] | undefined>) {
      for (const entry of Object.values(state.entryByMediaId)) {
        if (!photoIds || photoIds.includes(entry.photoId)) entry.errorText = null;
      }
    },
    removeUploads(state, { payload: photoIds }: PayloadAction<string[]>) {
      for (const { photoId, mediaId } of Object.values(state.entryByMediaId)) {
        if (photoIds.includes(photoId)) delete state.entryByMediaId[mediaId];
      }
    },
    setUploadPauseReason(state, { payload }: PayloadAction<UploadPauseReason | null>) {
      state.pauseReason = payload;
    },
  },
});

export const {
  completeUpload,
  enqueueUploads,
  failUpload,
  removeUploads,
  retryUploads,
  setUploadPauseReason,
  setUploadProgress,
} = uploadQueueSlice.actions;
