import { createPhotoIdentity } from '@wayleaf/domain';

import { generateLibrary } from '../../../dev/standIns/generatedLibrary';
import { createMemoryPhotoLibrary } from '../../../dev/standIns/memoryPhotoLibrary';
import { createTestBackend } from '../../../tests/support/backend';
import { createTestId, writeDocument } from '../../../tests/support/database';
import { buildSelectedPhoto } from '../../../tests/support/fixtures/photoImport';
import { createTestUser } from '../../../tests/support/users';
import { prepareImport } from './prepareImport';
import { readPhotos } from './readPhotos';

describe('readPhotos', () => {
  async function readLibrary(photos, { controller = new AbortController(), onProgress } = {}) {
    const library = createMemoryPhotoLibrary();
    library.setLibrary(photos);
    const assets = await library.listAssets({ offset: 0, limit: 200 });
    return readPhotos(library, { assets }, { signal: controller.signal, onProgress });
  }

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
    await expect(
      readLibrary(generateLibrary(200, ['']), { controller, onProgress }),
    ).rejects.toThrow('aborted');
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
});

describe('prepareImport', () => {
  const photo = buildSelectedPhoto({
    exif: { DateTimeOriginal: '2026:05:01 09:30:00', GPSLatitude: 30, GPSLongitude: -40 },
  });
  const geocoder = {
    geocodeCoordinates: async (coordinates) =>
      coordinates.map(() => ({ countryCode: null, city: null })),
  };

  async function prepareAfterSaving(savedFields) {
    const user = await createTestUser();
    if (savedFields) {
      await writeDocument(`photos/${createTestId()}`, {
        ownerId: user.id,
        ...createPhotoIdentity(photo),
        ...savedFields,
      });
    }
    return prepareImport(await createTestBackend(user), { ownerId: user.id, geocoder }, [photo]);
  }

  test('a photo on the open sea needs a location', async () => {
    expect((await prepareAfterSaving(null)).photos).toMatchObject([{ location: null }]);
  });

  test('skips and counts a photo that is already uploaded', async () => {
    expect(await prepareAfterSaving({ status: 'ready' })).toMatchObject({
      photos: [],
      duplicateCount: 1,
      unfinishedUploads: [],
    });
  });

  test('resumes an unfinished upload under its saved media id', async () => {
    const { unfinishedUploads } = await prepareAfterSaving({ status: 'failed', mediaId: 'saved' });
    expect(unfinishedUploads).toMatchObject([{ mediaId: 'saved', uri: 'file:///photo.jpg' }]);
  });
});
