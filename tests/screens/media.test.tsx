import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { createAccountStorage } from '@/services/common/accountStorage';

import { setMediaFault } from '../../dev/fakes/mediaFaults';
import { createTestBackend } from '../support/backend';
import { readDocument } from '../support/database';
import { buildPhoto, seedPhoto } from '../support/fixtures/trips';
import { createTestPhotoFile } from '../support/mediaFiles';
import { setNetworkState } from '../support/netInfo';
import { navigate, press, renderApp, setOnline } from '../support/renderApp';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

/** Starts the app with one photo left in the queue, on mobile data with "Wi-Fi only" switched on. */
async function openPausedUploads() {
  const user = await createTestUser();
  const photo = buildPhoto(user.id, { status: 'uploading' });
  const [backend, { uri, name }] = await Promise.all([
    createTestBackend(user),
    createTestPhotoFile(),
    seedPhoto(photo),
  ]);
  const storage = createAccountStorage(backend.auth, user.id);
  const upload = { photoId: photo.id, mediaId: photo.mediaId, name, uri, assetId: null };
  await storage.setItem('uploadQueue', JSON.stringify([upload]));
  await storage.setItem('wifiOnlyUploads', 'true');
  setNetworkState({ isConnected: true, type: 'cellular' });

  const { device } = await renderApp({ backend });
  await navigate('Uploads');
  await screen.findByText('Uploads resume on Wi-Fi.');
  return { user, photo, backend, device };
}

const readStatus = async (photo) => (await readDocument(`photos/${photo.id}`)).status;

test('uploads on mobile data after "Wi-Fi only" is switched off', async () => {
  const { photo } = await openPausedUploads();
  await press('Upload on Wi-Fi only', 'switch');
  await screen.findByText('Nothing to upload');
  expect(await readStatus(photo)).toBe('ready');
});

test('pauses offline and resumes when the connection returns', async () => {
  await openPausedUploads();
  await setOnline(false);
  await screen.findByText("Uploads resume when you're back online.");
  await setOnline(true);
  expect(await screen.findByText('Nothing to upload')).toBeOnTheScreen();
});

test('marks a refused upload as failed and completes it on Retry', async () => {
  const { user, photo } = await openPausedUploads();
  await setMediaFault({ uid: user.id, isRefusing: true });
  await setOnline(true);
  await screen.findByText("The upload wasn't accepted. Please try again later.");
  await waitUntil(async () => expect(await readStatus(photo)).toBe('failed'));

  await setMediaFault({ uid: user.id });
  await press('Retry IMG_0001.jpg');

  await screen.findByText('Nothing to upload');
  expect(await readStatus(photo)).toBe('ready');
});

test('marks the queued photos as failed on sign-out', async () => {
  const { photo } = await openPausedUploads();
  await navigate('Settings');
  await press('Sign out');
  await press('Sign out anyway');
  await screen.findByText('New here?');
  expect(await readStatus(photo)).toBe('failed');
});

test('erases the queued files on sign-out', async () => {
  const { user, backend, device } = await openPausedUploads();
  await waitFor(async () => expect(await device.media.listDirectory('')).toEqual([user.id]));
  await act(() => signOut(backend.auth));
  await waitFor(async () => expect(await device.media.listDirectory('')).toEqual([]));
});
