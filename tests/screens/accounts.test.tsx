import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { signInWithPassword } from '@/services/accounts/signIn';

import { createGoogleAuthorization } from '../../dev/standIns/googleIdToken';
import { createTestBackend } from '../support/backend';
import { createTestId, readDocument } from '../support/database';
import { createTestDevice } from '../support/device';
import { buildPhoto, seedPhoto } from '../support/fixtures/trips';
import { fetchAuthEmailTypes, fetchEmailCode } from '../support/inbox';
import { setNetworkState } from '../support/netInfo';
import {
  fillField,
  LINK_ORIGIN,
  navigate,
  press,
  renderApp,
  setOnline,
} from '../support/renderApp';
import { createTestUser } from '../support/users';

const createEmail = () => `${createTestId()}@example.test`;
const waitForRoute = (name) =>
  waitFor(() => expect(navigationRef.isReady() && navigationRef.getCurrentRoute().name).toBe(name));

async function submitSignIn({ email, password }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await press('Sign in');
}

async function submitProfileSetup(username) {
  await fillField('Username', username);
  await press(/^Home country/);
  await fillField('Search countries', 'portugal');

  await press('Portugal');
  await press('Food', 'checkbox');
  await press('Continue');
}

describe('signing in', () => {
  it('leads a new account through onboarding to Profile', async () => {
    const [email, username] = [createEmail(), createTestId('u')];
    const { backend } = await renderApp();
    await fillField('Email', ` ${email.toUpperCase()} `);
    await press('Create an account');
    await fillField('Password', 'correct horse');
    await press(/I accept the community terms/, 'checkbox');
    await press('Create account');
    await submitProfileSetup(username.toUpperCase());
    await press('Skip for now');

    await waitForRoute('Profile');
    expect(await readDocument(`users/${backend.auth.currentUser.uid}`)).toMatchObject({
      username,
      homeCountry: 'PT',
      interests: ['food'],
      termsAcceptedAt: expect.anything(),
    });
    expect(await fetchAuthEmailTypes(email)).toEqual(['VERIFY_EMAIL']);
  });

  it('leads a new Google account through onboarding to the photo import', async () => {
    const { device } = await renderApp();
    device.googleSignIn.authorize.mockResolvedValue(createGoogleAuthorization(createEmail()));
    await press('Google');
    await submitProfileSetup(createTestId('u'));
    await press('Import photos');
    await waitForRoute('ImportPhotos');
  });

  it('explains a Google failure', async () => {
    const { device } = await renderApp();
    device.googleSignIn.authorize.mockRejectedValue(new Error('invalid_grant'));
    await press('Google');
    expect(await screen.findByText(/Google couldn't sign you in/)).toBeOnTheScreen();
  });

  it('signs in with an emailed code', async () => {
    const user = await createTestUser();
    const { backend } = await renderApp();
    await fillField('Email', user.email);
    await press('Email a code');
    await press('Send code');
    await screen.findByText('Check your email');
    await fillField('6-digit code', await fetchEmailCode(user.email));
    await press('Continue');

    await waitForRoute('Profile');
    expect(backend.auth.currentUser.uid).toBe(user.id);
  });

  it('keeps the form after a wrong password', async () => {
    const { email } = await createTestUser();
    await renderApp();
    await submitSignIn({ email, password: 'incorrect' });
    await screen.findByText("That email and password don't match.");
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  it('offers Retry when offline', async () => {
    const user = await createTestUser();
    await renderApp();
    await setOnline(false);
    await submitSignIn(user);
    await screen.findByText("You're offline");
    await setOnline(true);
    await press('Retry');
    await waitForRoute('Profile');
  });

  it('sends a password reset link', async () => {
    const { email } = await createTestUser();
    await renderApp();
    await fillField('Email', email);
    await press('Forgot password?');
    await press('Send reset link');
    await screen.findByText('Check your email');
    expect(await fetchAuthEmailTypes(email)).toEqual(['PASSWORD_RESET']);
  });

  it('opens a link that arrived before sign-in', async () => {
    const user = await createTestUser();
    await renderApp();
    await screen.findByLabelText('Email');
    const [, notifyListener] = jest.mocked(Linking.addEventListener).mock.lastCall;
    await act(async () => notifyListener({ url: `${LINK_ORIGIN}/users/${user.id}` }));
    await submitSignIn(user);
    await waitForRoute('UserProfile');
  });
});

describe('account states', () => {
  it('opens from the mirror on an offline cold start', async () => {
    const user = await createTestUser();
    const { backend } = await renderApp({ user });
    await waitForRoute('Profile');
    screen.unmount();
    setNetworkState({ isConnected: false, type: 'none' });
    await renderApp({ backend });
    await navigate('Settings');
    expect(await screen.findByText(`@${user.username}`)).toBeOnTheScreen();
  });

  it('offers a suspended user export, deletion and sign-out', async () => {
    await renderApp({ user: await createTestUser({ status: 'suspended' }) });
    await screen.findByText('Your account is suspended');
    expect(
      screen.getAllByRole('button', { name: /Export my data|Delete account|Sign out/ }),
    ).toHaveLength(3);
  });

  it('signs out a session that the server revokes', async () => {
    const user = await createTestUser({ sessionsValidAfter: Math.floor(Date.now() / 1000) + 3600 });
    await renderApp({ user });
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('shows and stores nothing of the first account after another signs in', async () => {
    const [first, second] = await Promise.all([createTestUser(), createTestUser()]);
    await renderApp({ user: first });
    await navigate('Settings');
    await press('Upload on Wi-Fi only', 'switch');
    await press('Sign out');
    await press('Yes, sign out');
    await submitSignIn(second);
    await navigate('Settings');

    await screen.findByText(second.email);
    expect(
      screen.queryByText(new RegExp(first.username), { includeHiddenElements: true }),
    ).toBeNull();
    expect(screen.getByRole('switch', { name: 'Upload on Wi-Fi only' })).not.toBeChecked();
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(first.id);
  });
});

describe('settings', () => {
  it('saves a new bio and avatar', async () => {
    const user = await createTestUser();
    const { device } = await renderApp({ user });
    device.media.setPickedFiles([await device.media.createPhoto()]);
    await navigate('EditProfile');
    await press('Add photo');
    await screen.findByText('Change photo');
    await fillField('Bio', ' Slow trains ');
    await press('Save');

    await waitForRoute('Profile');
    expect(await readDocument(`users/${user.id}`)).toMatchObject({
      bio: 'Slow trains',
      avatarMediaId: expect.stringContaining(`public/${user.id}/`),
    });
  });

  it.each([
    ['moderator', 1],
    ['traveler', 0],
  ])('shows a %s %i Reports row', async (role, expectedCount) => {
    await renderApp({ user: await createTestUser({ role }) });
    await navigate('Settings');
    await screen.findByText('Blocked travelers');
    expect(screen.queryAllByText('Reports')).toHaveLength(expectedCount);
  });

  it('reports a taken username while it is typed', async () => {
    const [user, other] = await Promise.all([createTestUser(), createTestUser()]);
    await renderApp({ user });
    await navigate('EditProfile');
    await fillField('Username', other.username);
    expect(await screen.findByText('That username is taken.')).toBeOnTheScreen();
  });

  it('warns before signing out while an upload is pending', async () => {
    const user = await createTestUser();
    const photo = buildPhoto(user.id, { status: 'uploading' });
    await seedPhoto(photo);
    const upload = {
      photoId: photo.id,
      mediaId: photo.mediaId,
      name: 'a.jpg',
      uri: '',
      assetId: 'asset-1',
    };
    await AsyncStorage.setItem(`account:${user.id}:uploadQueue`, JSON.stringify([upload]));
    const device = createTestDevice();
    // The upload stays pending, as it does while its original is downloaded from the cloud.
    device.photoLibrary.getAssetUri = () => new Promise(() => {});
    await renderApp({ user, device });
    await navigate('Settings');
    await press('Sign out');
    expect(await screen.findByText(/Still waiting to upload: 1 photo\./)).toBeOnTheScreen();
  });

  it('changes the password after reauthentication', async () => {
    const user = await createTestUser();
    await renderApp({ user });
    await navigate('ChangePassword');
    await fillField('New password', 'correct horse');
    await press('Save password');
    await fillField('Current password', user.password);
    await press('Confirm');

    await screen.findByText('Password saved');
    const credentials = { email: user.email, password: 'correct horse' };
    await expect(
      signInWithPassword(await createTestBackend(), credentials),
    ).resolves.toBeUndefined();
  });
});
