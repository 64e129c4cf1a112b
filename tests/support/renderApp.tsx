import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import { createS3MediaStore } from '@/services/media/s3MediaStore';

import { getMediaBucketUrl } from '../../dev/environment';
import { createTestBackend } from './backend';
import { createTestDevice } from './device';
import { setNetworkState } from './netInfo';

export const LINK_ORIGIN = 'https://wayleaf.test';

beforeEach(() => {
  setNetworkState();
  // `onlineManager` follows the network state only while the app is mounted.
  onlineManager.setOnline(true);
});

/**
 * Mounts the whole app against the emulators, signed in as `user` when one is given, optionally
 * opened by `link`. Pass an earlier call's `backend` to simulate a restart after `screen.unmount()`.
 */
export async function renderApp({ user, device = createTestDevice(), link = null, backend } = {}) {
  jest.mocked(getLinkingURL).mockReturnValue(link);
  backend ??= await createTestBackend(user);
  const mediaStore = createS3MediaStore({
    backend,
    mediaDevice: device.media,
    publicBaseUrl: getMediaBucketUrl(),
  });
  render(<App dependencies={{ backend, device, mediaStore, linkOrigin: LINK_ORIGIN }} />);
  return { backend, device, mediaStore };
}

export async function navigate(name, params) {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => navigationRef.navigate(name, params));
}

/** Waits for the control with this accessible name and presses it. */
export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Waits for the field with this label and replaces its text. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function setOnline(isOnline) {
  return act(async () =>
    setNetworkState({ isConnected: isOnline, type: isOnline ? 'wifi' : 'none' }),
  );
}
