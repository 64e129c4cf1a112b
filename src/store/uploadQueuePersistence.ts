import type { MediaDevice } from '@/device/media';
import type { AccountStorage } from '@/services/common/accountStorage';
import { getKeptUploadPath } from '@/services/media/photoUpload';

import type { AppStore } from './createStore';
import { enqueueUploads, type UploadEntry } from './uploadQueueSlice';

const STORAGE_KEY = 'uploadQueue';

interface PersistenceOptions {
  store: AppStore;
  storage: Pick<AccountStorage, 'getItem' | 'setItem'>;
  mediaDevice: MediaDevice;
  uid: string;
}

/**
 * Restores the account's stored queue, in which failed uploads get another attempt, then stores
 * every change and keeps a copy of each picked file. Returns the function that stops it.
 */
export function persistUploadQueue({
  store,
  storage,
  mediaDevice,
  uid,
}: PersistenceOptions): () => void {
  let storedEntries: Record<string, UploadEntry> = {};
  let isRestored = false;
  let isStopped = false;
  let fileOperations = Promise.resolve();

  const getEntries = (): Record<string, UploadEntry> => store.getState().uploadQueue.entryByMediaId;

  async function syncKeptFile({ photoId, mediaId, uri, assetId }: UploadEntry): Promise<void> {
    if (assetId || isStopped) return;
    const path = getKeptUploadPath(uid, photoId);
    if (!getEntries()[mediaId]) await mediaDevice.deletePath(path);
    else if (!(await mediaDevice.findFile(path))) await mediaDevice.keepFile(uri, path);
  }

  function storeChanges(): void {
    const entries = getEntries();
    // The store resets on sign-out before this is stopped.
    if (!isRestored || entries === storedEntries || store.getState().session.uid !== uid) return;
    const addedOrRemovedEntries = [
      ...Object.values(entries).filter(({ mediaId }) => !storedEntries[mediaId]),
      ...Object.values(storedEntries).filter(({ mediaId }) => !entries[mediaId]),
    ];
    storedEntries = entries;
    void storage.setItem(STORAGE_KEY, JSON.stringify(Object.values(entries)));
    for (const entry of addedOrRemovedEntries) {
      // Without a kept copy the upload reads the original, and reports it if that is gone too.
      fileOperations = fileOperations.then(() => syncKeptFile(entry)).catch(() => undefined);
    }
  }

  const unsubscribe = store.subscribe(storeChanges);
  void storage.getItem(STORAGE_KEY).then((json) => {
    if (isStopped || store.getState().session.uid !== uid) return;
    const restoredEntries: UploadEntry[] = JSON.parse(json ?? '[]');
    isRestored = true;
    store.dispatch(enqueueUploads(restoredEntries.filter(({ mediaId }) => !getEntries()[mediaId])));
  });

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
