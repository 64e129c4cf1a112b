import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createPhoneGoogleSignIn } from './googleSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session/build/PKCE', () => ({
  generateRandom: () => 'state-1',
  buildCodeAsync: async () => ({ codeVerifier: 'verifier-1', codeChallenge: 'challenge-1' }),
}));
jest.mock('expo-auth-session/build/Fetch', () => ({ requestAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'app.ios' }, android: { package: 'app.android' } },
}));

const { requestAsync } = jest.requireMock('expo-auth-session/build/Fetch');
const google = createPhoneGoogleSignIn({ iosClientId: 'ios-id', androidClientId: 'android-id' });

function setRedirectQuery(query) {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: `app:/oauthredirect?${query}` });
}

it("exchanges the code for an ID token with the platform's client and the PKCE verifier", async () => {
  setRedirectQuery('state=state-1&code=code-1');
  requestAsync.mockResolvedValue({ access_token: 'access-1', id_token: 'id-1' });

  const authorization = await google.authorize();
  expect(await authorization.fetchIdToken()).toBe('id-1');
  expect(requestAsync.mock.lastCall[1].body).toMatchObject({
    client_id: `${Platform.OS}-id`,
    redirect_uri: `app.${Platform.OS}:/oauthredirect`,
    code: 'code-1',
    code_verifier: 'verifier-1',
  });
});

it.each(['cancel', 'dismiss'])('returns null when the browser reports %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await google.authorize()).toBeNull();
});

it('returns null when the user declines consent', async () => {
  setRedirectQuery('state=state-1&error=access_denied');
  expect(await google.authorize()).toBeNull();
});

it('rejects a redirect with another state', async () => {
  setRedirectQuery('state=state-2&code=code-1');
  await expect(google.authorize()).rejects.toThrow('code=state_mismatch');
});

it('rejects when the code exchange fails', async () => {
  setRedirectQuery('state=state-1&code=code-1');
  requestAsync.mockResolvedValue({ error: 'invalid_grant' });
  const authorization = await google.authorize();
  await expect(authorization.fetchIdToken()).rejects.toMatchObject({ code: 'invalid_grant' });
});
