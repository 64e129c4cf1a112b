import { createMemoryPhotoLibrary } from '../../../dev/standIns/memoryPhotoLibrary';
import { readPhotos } from './readPhotos';

async function readLibraryPhoto(sizeBytes) {
  const library = createMemoryPhotoLibrary();
  library.setLibrary([
    { id: 'a', uri: 'a', fileName: 'IMG_1.DNG', localDateTime: null, coordinate: null, sizeBytes },
  ]);
  const assets = await library.listAssets({ offset: 0, limit: 1 });
  return readPhotos(library, { assets }, { signal: new AbortController().signal });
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
