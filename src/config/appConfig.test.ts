import { parseAppConfig } from './appConfig';

const settings = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'wayleaf',
  FIREBASE_APP_ID: 'app',
  MEDIA_PUBLIC_URL: 'https://media.wayleaf.test/bucket',
  LINK_ORIGIN: 'https://wayleaf.test',
  GOOGLE_MAPS_IOS_KEY: 'ios',
  GOOGLE_MAPS_ANDROID_KEY: 'android',
};

test('names a missing setting', () => {
  expect(() => parseAppConfig({ ...settings, FIREBASE_API_KEY: undefined })).toThrow(
    'FIREBASE_API_KEY (Required)',
  );
});

test('refuses a media address without TLS', () => {
  expect(() => parseAppConfig({ ...settings, MEDIA_PUBLIC_URL: 'http://media.test' })).toThrow(
    'MEDIA_PUBLIC_URL',
  );
});

test('removes a trailing slash from an address', () => {
  const config = parseAppConfig({ ...settings, LINK_ORIGIN: 'https://wayleaf.test/' });

  expect(config.LINK_ORIGIN).toBe('https://wayleaf.test');
});
