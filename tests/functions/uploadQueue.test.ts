import { rmSync } from 'node:fs';

import { createStore } from '@/store/createStore';
import { setSignedInUid } from '@/store/sessionSlice';
import { persistUploadQueue } from '@/store/uploadQueuePersistence';
import { enqueueUploads, retryUploads, setUploadPauseReason } from '@/store/uploadQueueSlice';
import { startUploadQueueWorker } from '@/store/uploadQueueWorker';

import { setMediaFault } from '../../dev/fakes/mediaFaults';
import { listObjects } from '../../functions/src/media/objectStore';
import { findDocuments, readDocument, removeDocument } from '../support/database';
import { buildPhoto, seedPhoto } from '../support/fixtures/trips';
import { createTestPhotoFile, toFilePath, writeTemporaryFile } from '../support/mediaFiles';
import { createMediaClient } from '../support/mediaStore';
import { waitUntil } from '../support/waitUntil';

jest.mock('@/services/common/callFunction', () => jest.requireActual('../support/mediaCallables'));

let client;
let storedValues;
let photoLibrary;
let store;
let stopApp;

/** Starts with a new store, so that only the storage and the kept files carry over. */
function startApp(pauseReason = null) {
  const storage = {
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value),
  };
  store = createStore();
  store.dispatch(setSignedInUid(client.uid));
  store.dispatch(setUploadPauseReason(pauseReason));
  const options = {
    ...client,
    store,
    storage,
    photoLibrary,
    retryDelaysMs: [0, 0],
    onSettled() {},
  };
  const stopFunctions = [persistUploadQueue(options), startUploadQueueWorker(options)];
  stopApp = () => stopFunctions.forEach((stop) => stop());
}

function restartApp() {
  stopApp();
  startApp();
}

async function savePhoto(fields = {}) {
  const photo = buildPhoto(client.uid, { status: 'uploading' });
  const [{ uri, name }] = await Promise.all([createTestPhotoFile(), seedPhoto(photo)]);
  return { photoId: photo.id, mediaId: photo.mediaId, name, uri, assetId: null, ...fields };
}

const listEntries = () => Object.values(store.getState().uploadQueue.entryByMediaId);
const listKeptFiles = () => client.mediaDevice.listDirectory(`${client.uid}/uploads`);
const listStoredKeys = async () =>
  (await listObjects(`private/${client.uid}/`)).objects.map(({ key }) => key);
const waitUntilEmpty = () => waitUntil(() => expect(listEntries()).toEqual([]));
const waitUntilStatus = ({ photoId }, status) =>
  waitUntil(async () => expect((await readDocument(`photos/${photoId}`)).status).toBe(status));

beforeEach(async () => {
  client = await createMediaClient();
  storedValues = new Map();
  photoLibrary = { getAssetUri: async () => (await createTestPhotoFile()).uri };
});
afterEach(() => stopApp());

test('uploads a library asset by its id', async () => {
  const upload = await savePhoto({ assetId: 'asset1', uri: 'ph://asset1' });
  startApp();
  store.dispatch(enqueueUploads([upload]));
  await waitUntilStatus(upload, 'ready');
  expect(await listStoredKeys()).toEqual([upload.mediaId, `${upload.mediaId}_thumbnail`]);
});

test('names the photo whose library asset is gone', async () => {
  photoLibrary.getAssetUri = () => Promise.reject(new Error('Asset not found.'));
  const upload = await savePhoto({ assetId: 'asset1', name: 'IMG_7.HEIC' });
  startApp();
  store.dispatch(enqueueUploads([upload]));
  await waitUntilStatus(upload, 'failed');
  expect(listEntries()[0].errorText).toBe("IMG_7.HEIC isn't available in your library.");
});

test('refuses a library asset above 25 MB', async () => {
  photoLibrary.getAssetUri = async () => writeTemporaryFile(Buffer.alloc(25 * 1024 ** 2 + 1));
  const upload = await savePhoto({ assetId: 'asset1', name: 'IMG_7.DNG' });
  startApp();
  store.dispatch(enqueueUploads([upload]));
  await waitUntilStatus(upload, 'failed');
  expect(listEntries()[0].errorText).toBe('IMG_7.DNG is too large. Photos can be up to 25 MB.');
});

test('resumes after a restart although the picked file was purged', async () => {
  const upload = await savePhoto();
  startApp('offline');
  store.dispatch(enqueueUploads([upload]));
  await waitUntil(async () => expect(await listKeptFiles()).toEqual([upload.photoId]));
  rmSync(toFilePath(upload.uri));

  restartApp();

  await waitUntilStatus(upload, 'ready');
  await waitUntil(async () => expect(await listKeptFiles()).toEqual([]));
});

test('drops the upload of a deleted photo', async () => {
  const upload = await savePhoto();
  await removeDocument(`photos/${upload.photoId}`);
  startApp();
  store.dispatch(enqueueUploads([upload]));
  await waitUntilEmpty();
  expect(await listStoredKeys()).toEqual([]);
});

test('runs at most 3 uploads at once', async () => {
  const uploads = await Promise.all(Array.from({ length: 8 }, () => savePhoto()));
  const activeCounts = [];
  startApp();
  store.subscribe(() =>
    activeCounts.push(Object.keys(store.getState().uploadQueue.progressByMediaId).length),
  );
  store.dispatch(enqueueUploads(uploads));
  await waitUntilEmpty();
  expect(Math.max(...activeCounts)).toBe(3);
});

test('stores each of 200 photos once through 30% failures, 3 connection drops and 2 restarts', async () => {
  const uploads = await Promise.all(Array.from({ length: 200 }, () => savePhoto()));
  await setMediaFault({ uid: client.uid, failureRate: 0.3 });
  const waitUntilRemaining = (maxCount) =>
    waitUntil(() => {
      store.dispatch(retryUploads(undefined));
      expect(listEntries().length).toBeLessThanOrEqual(maxCount);
    }, 60000);
  async function dropConnection() {
    store.dispatch(setUploadPauseReason('offline'));
    await waitUntil(() => expect(store.getState().uploadQueue.progressByMediaId).toEqual({}));
    store.dispatch(setUploadPauseReason(null));
  }
  async function restartDuringUploads() {
    restartApp();
    await waitUntil(() => expect(listEntries()).not.toEqual([]));
  }

  startApp();
  store.dispatch(enqueueUploads(uploads));
  for (const [remainingCount, interrupt] of [
    [180, dropConnection],
    [150, restartDuringUploads],
    [120, dropConnection],
    [90, restartDuringUploads],
    [60, dropConnection],
  ]) {
    await waitUntilRemaining(remainingCount);
    await interrupt();
  }
  await waitUntilRemaining(0);

  await setMediaFault({ uid: client.uid });
  const expectedKeys = uploads.flatMap(({ mediaId }) => [mediaId, `${mediaId}_thumbnail`]).sort();
  expect(await listStoredKeys()).toEqual(expectedKeys);
  expect(await findDocuments('photos', { ownerId: client.uid, status: 'ready' })).toHaveLength(200);
}, 180000);
