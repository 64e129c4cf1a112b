import { parsePhotoMetadata } from '@wayleaf/domain';
import { isRunningInExpoGo } from 'expo';
import { File } from 'expo-file-system';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { phonePhotoLibrary } from './photoLibrary';

const mockAsset = {
  getExif: jest.fn(),
  getLocation: jest.fn(),
  getIsInCloud: async () => true,
  getUri: async () => 'file:///DCIM/IMG_1.DNG',
};
const mockExeForMetadata = jest.fn();

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-media-library', () => ({
  AssetField: { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' },
  MediaType: { IMAGE: 'image' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  Asset: jest.fn(() => mockAsset),
  Query: jest.fn(() => ({
    eq: jest.fn().mockReturnThis(),
    orderBy: jest.fn().mockReturnThis(),
    offset: jest.fn().mockReturnThis(),
    limit: jest.fn().mockReturnThis(),
    exeForMetadata: mockExeForMetadata,
  })),
}));

const NATIVE_EXIF = Platform.select({
  ios: {
    PixelWidth: 4032,
    '{TIFF}': { Model: 'iPhone 15', DateTime: '2026:06:01 08:00:00' },
    '{Exif}': { DateTimeOriginal: '2026:05:01 09:30:00', OffsetTimeOriginal: '+01:00' },
    '{GPS}': { Latitude: 38.72, LatitudeRef: 'N', Longitude: 9.14, LongitudeRef: 'W' },
  },
  android: {
    Model: 'Pixel 8',
    DateTimeOriginal: '2026:05:01 09:30:00',
    GPSLatitudeRef: 'N',
    GPSLongitudeRef: 'W',
  },
});

beforeEach(() => isRunningInExpoGo.mockReturnValue(false));

test("reads the capture time and position from the platform's tags", async () => {
  mockAsset.getExif.mockResolvedValue(NATIVE_EXIF);
  mockAsset.getLocation.mockResolvedValue({ latitude: 38.72, longitude: -9.14 });
  expect(parsePhotoMetadata(await phonePhotoLibrary.getExif('id'))).toEqual({
    localDateTime: '2026-05-01T09:30:00',
    utcOffset: Platform.select({ ios: '+01:00', android: null }),
    lat: 38.72,
    lng: -9.14,
  });
});

test('has no position when the library has none', async () => {
  mockAsset.getExif.mockResolvedValue(NATIVE_EXIF);
  mockAsset.getLocation.mockResolvedValue(null);
  expect(parsePhotoMetadata(await phonePhotoLibrary.getExif('id')).lat).toBeNull();
});

test.each([
  [{ granted: true, accessPrivileges: 'all' }, 'full'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, status: 'undetermined', accessPrivileges: 'none' }, 'undetermined'],
  [{ granted: false, status: 'denied', accessPrivileges: 'none' }, 'denied'],
])('reports the permission %j as %s', async (permission, expected) => {
  getPermissionsAsync.mockResolvedValue(permission);
  expect(await phonePhotoLibrary.getAccess()).toBe(expected);
});

test('has no library in Expo Go on Android', async () => {
  isRunningInExpoGo.mockReturnValue(true);
  getPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'all' });
  expect(await phonePhotoLibrary.getAccess()).toBe(
    Platform.select({ ios: 'full', android: 'unavailable' }),
  );
});

test('reports a refused request as denied', async () => {
  requestPermissionsAsync.mockResolvedValue({
    granted: false,
    status: 'denied',
    canAskAgain: true,
  });
  expect(await phonePhotoLibrary.requestAccess()).toBe('denied');
});

test('lists an asset whose metadata is missing', async () => {
  const id = 'content://media/external/images/media/7';
  mockExeForMetadata.mockResolvedValue([
    { id, filename: null, width: null, height: null, creationTime: null },
  ]);
  expect(await phonePhotoLibrary.listAssets({ offset: 0, limit: 10 })).toEqual([
    { id, previewUri: id, fileName: 'Photo', width: 0, height: 0, createdAt: null },
  ]);
});

test('reports cloud-only originals on iOS only', async () => {
  expect(await phonePhotoLibrary.isInCloud('id')).toBe(Platform.OS === 'ios');
});

test.each([
  [31_000_000, 31_000_000],
  [Platform.select({ ios: null, android: 0 }), null],
])('reports the file size %p as %p', async (size, expected) => {
  File.mockImplementation(() => ({ size }));
  expect(await phonePhotoLibrary.getSizeBytes('id')).toBe(expected);
});
