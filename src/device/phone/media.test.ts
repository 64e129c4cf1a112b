import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';

import { phoneMedia } from './media';

jest.mock('expo-crypto', () => ({}));
jest.mock('expo-image', () => ({ Image: { getCachePathAsync: jest.fn() } }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { name: uri.split('/').pop(), size: 1234 };
  },
}));

const ENCODING = { maxEdge: 1600, quality: 0.75 };

let nativeObjects;

function createNativeObject(fields) {
  const nativeObject = { ...fields, release: jest.fn() };
  nativeObjects.push(nativeObject);
  return nativeObject;
}

beforeEach(() => {
  nativeObjects = [];
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = { width: 3024, height: 4032 };
    const saveAsync = async ({ format }) => ({ uri: `${size.width}x${size.height}.${format}` });
    const context = createNativeObject({
      resize(newSize) {
        size = newSize;
        return context;
      },
      renderAsync: async () => createNativeObject({ ...size, saveAsync }),
    });
    return context;
  });
});

function pickAssets(assets) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: !assets, assets });
  return phoneMedia.pickFiles({ types: ['photo', 'video'], allowsMultiple: true });
}

test('returns no files when the picker is cancelled', async () => {
  expect(await pickAssets(null)).toEqual([]);
});

test("converts a video's duration from milliseconds", async () => {
  const asset = { uri: 'file:///a.mov', type: 'video', duration: 61500, fileSize: 9, exif: null };
  expect(await pickAssets([asset])).toMatchObject([{ type: 'video', durationSeconds: 61.5 }]);
});

test('takes the name and size from the file when the picker omits them', async () => {
  const asset = { uri: 'file:///cache/a.jpeg', type: 'image', fileName: null, duration: null };
  expect(await pickAssets([asset])).toMatchObject([{ name: 'a.jpeg', sizeBytes: 1234 }]);
});

test('opens the picker that keeps GPS tags, without a selection limit', async () => {
  await pickAssets([]);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ exif: true, legacy: true, quality: 1, selectionLimit: 0 }),
  );
});

test('resizes a portrait photo by its longer edge', async () => {
  expect(await phoneMedia.encodeImage('file:///a.heic', [ENCODING])).toEqual([
    { uri: '1200x1600.jpeg', sizeBytes: 1234, contentType: 'image/jpeg' },
  ]);
});

test('releases every native object after encoding', async () => {
  await phoneMedia.encodeImage('file:///a.heic', [ENCODING]);
  expect(nativeObjects.map(({ release }) => release.mock.calls.length)).toEqual([1, 1, 1, 1]);
});

function mockPlayer(statusChange) {
  createVideoPlayer.mockReturnValue(
    createNativeObject({
      addListener: (_, listener) => setImmediate(listener, statusChange),
      replaceAsync: async () => undefined,
      generateThumbnailsAsync: async () => [createNativeObject({ width: 3840, height: 2160 })],
    }),
  );
}

test("encodes a video's first frame as its poster", async () => {
  mockPlayer({ status: 'readyToPlay' });
  expect((await phoneMedia.encodeVideoPoster('file:///a.mov', ENCODING)).uri).toBe('1600x900.jpeg');
});

test('rejects a video that the player cannot load', async () => {
  mockPlayer({ status: 'error', error: { message: 'Unsupported format' } });
  await expect(phoneMedia.encodeVideoPoster('file:///a.avi', ENCODING)).rejects.toThrow(
    'Unsupported format',
  );
});

test("converts the image cache's path to a URI", async () => {
  Image.getCachePathAsync.mockResolvedValue('/cache/abc');
  expect(await phoneMedia.findCachedImage('key')).toBe('file:///cache/abc');
});
