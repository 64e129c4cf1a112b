import { getErrorCode, getErrorText } from '@/services/common/errors';
import {
  setPhotoStatus,
  uploadPhoto,
  type PhotoUploadServices,
} from '@/services/media/photoUpload';

import type { AppStore } from './createStore';
import {
  completeUpload,
  failUpload,
  setUploadProgress,
  type UploadEntry,
} from './uploadQueueSlice';

/** Each upload holds a decoded photo in memory while it encodes. */
const UPLOAD_CONCURRENCY = 3;
const DEFAULT_RETRY_DELAYS_MS = [500, 2000];
/** Progress is rounded to this step, which bounds the number of store updates. */
const PROGRESS_STEP = 0.1;
const PERMANENT_ERROR_CODES = [
  'media/over-limit',
  'media/unreadable',
  'media/refused',
  'functions/resource-exhausted',
];

interface WorkerOptions extends PhotoUploadServices {
  store: AppStore;
  /** Called after an upload has changed its photo's status. */
  onSettled(): void;
  /** The delay before each automatic retry; after the last, the upload fails. */
  retryDelaysMs?: number[];
}

async function uploadWithRetries(
  options: WorkerOptions,
  entry: UploadEntry,
  signal: AbortSignal,
): Promise<void> {
  const { store, retryDelaysMs = DEFAULT_RETRY_DELAYS_MS } = options;
  const reportProgress = (exactProgress: number): void => {
    const progress = Math.floor(exactProgress / PROGRESS_STEP) * PROGRESS_STEP;
    const storedProgress = store.getState().uploadQueue.progressByMediaId[entry.mediaId];
    if (signal.aborted || progress === storedProgress) return;
    store.dispatch(setUploadProgress({ mediaId: entry.mediaId, progress }));
  };
  for (let attempt = 0; !signal.aborted; attempt += 1) {
    try {
      reportProgress(0);
      return await uploadPhoto(options, entry, reportProgress, signal);
    } catch (error) {
      const isPermanent = PERMANENT_ERROR_CODES.includes(getErrorCode(error));
      if (signal.aborted || isPermanent || attempt === retryDelaysMs.length) throw error;
      await new Promise((resolve) => setTimeout(resolve, retryDelaysMs[attempt]));
    }
  }
}

/** An aborted upload stays in the queue unchanged. */
async function processEntry(
  options: WorkerOptions,
  entry: UploadEntry,
  signal: AbortSignal,
): Promise<void> {
  const { backend, store, onSettled } = options;
  try {
    await uploadWithRetries(options, entry, signal);
    if (signal.aborted) return;
    store.dispatch(completeUpload(entry.mediaId));
  } catch (error) {
    if (signal.aborted) return;
    store.dispatch(failUpload({ mediaId: entry.mediaId, errorText: getErrorText(error) }));
    // The queue shows the failure also when the server cannot be told.
    await setPhotoStatus(backend, entry.photoId, 'failed').catch(() => undefined);
  }
  onSettled();
}

/** Uploads the queue's entries while it is not paused. Returns the function that stops it. */
export function startUploadQueueWorker(options: WorkerOptions): () => void {
  const { store } = options;
  const controllerByMediaId = new Map<string, AbortController>();
  let isStopped = false;

  async function runUpload(entry: UploadEntry): Promise<void> {
    const controller = new AbortController();
    controllerByMediaId.set(entry.mediaId, controller);
    await processEntry(options, entry, controller.signal);
    controllerByMediaId.delete(entry.mediaId);
    store.dispatch(setUploadProgress({ mediaId: entry.mediaId, progress: null }));
  }

  function scheduleUploads(): void {
    const { entryByMediaId, pauseReason } = store.getState().uploadQueue;
    const isPaused = isStopped || pauseReason !== null;
    controllerByMediaId.forEach((controller, mediaId) => {
      if (isPaused || !entryByMediaId[mediaId]) controller.abort();
    });
    if (isPaused || controllerByMediaId.size >= UPLOAD_CONCURRENCY) return;
    const nextEntry = Object.values(entryByMediaId).find(
      ({ mediaId, errorText }) => !errorText && !controllerByMediaId.has(mediaId),
    );
    if (!nextEntry) return;
    void runUpload(nextEntry);
    scheduleUploads();
  }

  const unsubscribe = store.subscribe(scheduleUploads);
  scheduleUploads();
  return () => {
    isStopped = true;
    unsubscribe();
    scheduleUploads();
  };
}
