import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import { navigationRef } from './navigationRef';
import { clearPendingLink, consumePendingLink, watchPendingLinks } from './pendingLink';

const LINK_ORIGIN = 'https://wayleaf.test';
const TRIP_URL = `${LINK_ORIGIN}/trips/lisbon`;
const GOOGLE_REDIRECT_URL = 'app.wayleaf.mobile:/oauthredirect?code=abc';

/** The native module's copy of the latest URL. */
let nativeUrl;

/** As on Android, which updates the native copy and then notifies JavaScript. */
function receiveUrl(url) {
  nativeUrl = url;
  const [, notifyListener] = Linking.addEventListener.mock.lastCall;
  notifyListener({ url });
}

beforeEach(() => {
  getLinkingURL.mockImplementation(() => nativeUrl);
  clearInitialURL.mockImplementation(() => (nativeUrl = null));
  jest.spyOn(navigationRef, 'isReady').mockReturnValue(false);
  clearPendingLink();
});

test('returns the link that launched the app', () => {
  nativeUrl = TRIP_URL;
  watchPendingLinks(LINK_ORIGIN);
  expect(consumePendingLink()).toBe(TRIP_URL);
});

test("keeps a link when Google's redirect arrives after it", () => {
  watchPendingLinks(LINK_ORIGIN);
  receiveUrl(TRIP_URL);
  receiveUrl(GOOGLE_REDIRECT_URL);
  expect(consumePendingLink()).toBe(TRIP_URL);
});

test('returns a launch link only once', () => {
  nativeUrl = TRIP_URL;
  consumePendingLink();
  expect(consumePendingLink()).toBeNull();
});

test('does not keep a link that the open navigator received', () => {
  navigationRef.isReady.mockReturnValue(true);
  watchPendingLinks(LINK_ORIGIN);
  receiveUrl(TRIP_URL);
  expect(consumePendingLink()).toBeNull();
});
