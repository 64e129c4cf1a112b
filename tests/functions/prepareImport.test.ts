import { createPhotoIdentity } from '@wayleaf/domain';

import { prepareImport } from '@/services/photoImport/prepareImport';

import { createTestBackend } from '../support/backend';
import { createTestId, writeDocument } from '../support/database';
import { buildSelectedPhoto } from '../support/fixtures/photoImport';
import { createTestUser } from '../support/users';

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
