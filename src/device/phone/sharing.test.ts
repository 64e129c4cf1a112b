import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { phoneSharing } from './sharing';

jest.mock('react-native', () => ({
  Linking: { openURL: jest.fn() },
  PixelRatio: { get: () => 3 },
  Platform: {},
  Share: { share: jest.fn() },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

const LINK = { url: 'https://wayleaf.test/plans/1', message: 'My plan' };
const PLACE = { lat: 38.71, lng: -9.14, name: 'Café (A & B)' };
const SIZE = { width: 1080, height: 1920 };
const VIEW_REF = { current: null };

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
    captureRef.mockResolvedValue('/private/var/tmp/ReactNative/a.png');
  });

  test('shares a link as a URL', async () => {
    await phoneSharing.shareLink(LINK);
    expect(Share.share).toHaveBeenCalledWith(LINK);
  });

  test('requests a capture in points', async () => {
    await phoneSharing.captureView(VIEW_REF, SIZE);
    expect(captureRef).toHaveBeenCalledWith(VIEW_REF, { format: 'png', width: 360, height: 640 });
  });

  test('converts the path of a capture to a file URI', async () => {
    expect(await phoneSharing.captureView(VIEW_REF, SIZE)).toBe(
      'file:///private/var/tmp/ReactNative/a.png',
    );
  });

  test('opens a place in Apple Maps', async () => {
    await phoneSharing.openInMaps(PLACE);
    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://maps.apple.com/?ll=38.71,-9.14&q=Caf%C3%A9%20%28A%20%26%20B%29',
    );
  });
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    captureRef.mockResolvedValue('file:///data/cache/a.png');
  });

  test('shares a link inside the message', async () => {
    await phoneSharing.shareLink(LINK);
    expect(Share.share).toHaveBeenCalledWith({ message: 'My plan\nhttps://wayleaf.test/plans/1' });
  });

  test('requests a capture in pixels', async () => {
    await phoneSharing.captureView(VIEW_REF, SIZE);
    expect(captureRef).toHaveBeenCalledWith(VIEW_REF, { format: 'png', width: 1080, height: 1920 });
  });

  test('returns the file URI of a capture unchanged', async () => {
    expect(await phoneSharing.captureView(VIEW_REF, SIZE)).toBe('file:///data/cache/a.png');
  });

  test('opens a place with a labelled geo URI', async () => {
    await phoneSharing.openInMaps(PLACE);
    expect(Linking.openURL).toHaveBeenCalledWith(
      'geo:38.71,-9.14?q=38.71,-9.14(Caf%C3%A9%20%28A%20%26%20B%29)',
    );
  });
});

test('writes the text into the shared file', async () => {
  await phoneSharing.shareTextFile('plan.txt', 'text/plain', 'Day 1');
  expect(File.mock.results[0].value.write).toHaveBeenCalledWith('Day 1');
});

test('replaces the characters that Android rejects in a file URI', async () => {
  await phoneSharing.shareTextFile('Rome[2]^.gpx', 'application/gpx+xml', '');
  expect(File).toHaveBeenCalledWith('file:///cache', 'Rome-2--.gpx');
});

test('keeps a file whose name contains a slash in the cache directory', async () => {
  await phoneSharing.shareTextFile('Lisbon/Porto.ics', 'text/calendar', '');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Lisbon-Porto.ics', {
    mimeType: 'text/calendar',
  });
});
