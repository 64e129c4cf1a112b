import { generateLibrary } from '../../../dev/standIns/generatedLibrary';
import { createMemoryPhotoLibrary } from '../../../dev/standIns/memoryPhotoLibrary';
import { readPhotos } from './readPhotos';

async function readLibrary(photos, { controller = new AbortController(), onProgress } = {}) {
  const library = createMemoryPhotoLibrary();
  library.setLibrary(photos);
  const assets = await library.listAssets({ offset: 0, limit: 200 });
  return readPhotos(library, { assets }, { signal: controller.signal, onProgress });
}

function readLibraryPhoto(sizeBytes) {
  return readLibrary([
    { id: 'a', uri: 'a', fileName: 'IMG_1.DNG', localDateTime: null, coordinate: null, sizeBytes },
  ]);
}

test('names a library photo above 25 MB as too large', async () => {
  expect(await readLibraryPhoto(26_214_401)).toMatchObject({
    photos: [],
    skippedFiles: [{ fileName: 'IMG_1.DNG', reason: 'tooLarge' }],
  });
});

test.each([26_214_400, undefined])('accepts a library photo with sizeBytes=%p', async (size) => {
  expect((await readLibraryPhoto(size)).photos).toHaveLength(1);
});

test('reports an original that could not be downloaded from the cloud', async () => {
  const [first, second] = generateLibrary(2, ['']);
  expect(await readLibrary([first, { ...second, isInCloud: true }])).toMatchObject({
    photos: [{ fileName: 'IMG_00002.jpg' }],
    skippedFiles: [{ fileName: 'IMG_00001.jpg', reason: 'inCloud' }],
  });
});

test('stops reading when its signal aborts', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(readLibrary(generateLibrary(200, ['']), { controller, onProgress })).rejects.toThrow(
    'aborted',
  );
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('names picked files that are too large or are no image', async () => {
  const file = { type: 'photo', uri: '', width: 40, height: 30, sizeBytes: 100, exif: null };
  const files = [
    { ...file, name: 'large.jpg', sizeBytes: 26 * 1024 * 1024 },
    { ...file, name: 'broken.jpg', width: 0, height: 0 },
    { ...file, name: 'valid.jpg' },
  ];
  expect(await readPhotos(null, { files }, {})).toMatchObject({
    photos: [{ fileName: 'valid.jpg' }],
    skippedFiles: [
      { fileName: 'large.jpg', reason: 'tooLarge' },
      { fileName: 'broken.jpg', reason: 'unreadable' },
    ],
  });
});
