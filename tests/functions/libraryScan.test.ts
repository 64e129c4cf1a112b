import { groupIntoJourneys } from '@wayleaf/domain';

import { createScanRecord, listDatedAssets, scanLibrary } from '@/services/photoImport/libraryScan';

import { generateLibrary } from '../../dev/standIns/generatedLibrary';
import { createMemoryPhotoLibrary } from '../../dev/standIns/memoryPhotoLibrary';
import { createTestBackend } from '../support/backend';
import { createTestId, writeDocument } from '../support/database';
import { createTestUser } from '../support/users';

const NEW_RECORD = createScanRecord('GB');

const geocoder = {
  geocodeCoordinates: async (coordinates) =>
    coordinates.map(({ lat }) => ({ countryCode: lat > 51 ? 'GB' : 'PT', city: null })),
};

async function setUpScan(photoCount, editPhoto = (photo) => photo) {
  const user = await createTestUser();
  const backend = await createTestBackend(user);
  const library = createMemoryPhotoLibrary();
  library.setLibrary(generateLibrary(photoCount, ['file:///photo.jpg']).map(editPhoto));
  const assets = listDatedAssets(await library.listAssets({ offset: 0, limit: photoCount }));

  async function runScan({ record = NEW_RECORD, stopsAfterFirstPage = false } = {}) {
    const controller = new AbortController();
    let latestRecord = record;
    const onProgress = (nextRecord) => {
      latestRecord = nextRecord;
      if (stopsAfterFirstPage) controller.abort();
    };
    const environment = {
      ownerId: user.id,
      geocoder,
      library,
      signal: controller.signal,
      onProgress,
    };
    const scan = scanLibrary(backend, environment, assets, record);
    await (stopsAfterFirstPage ? expect(scan).rejects.toThrow('aborted') : scan);
    return latestRecord;
  }
  return { user, library, assets, runScan };
}

test('finds the 209 journeys in a library of 20,000 photos, without the photos at home', async () => {
  const { assets, runScan } = await setUpScan(20_000);
  const matchedIds = new Set((await runScan()).matches.map(([assetId]) => assetId));
  const matches = assets.filter(({ id }) => matchedIds.has(id));
  expect(matches).toHaveLength(7517);
  expect(
    groupIntoJourneys(
      matches.map(({ createdAt }) => ({ takenAt: createdAt, countryCode: 'PT', city: null })),
    ),
  ).toHaveLength(209);
});

test('finds a journey in the home country, without the everyday photos around it', async () => {
  const edinburgh = { lat: 55.95, lng: -3.19 };
  const { runScan } = await setUpScan(200, (photo) =>
    photo.id === 'asset-00150' ? { ...photo, coordinate: edinburgh } : photo,
  );
  const { matches } = await runScan();
  expect(matches.filter(([, countryCode]) => countryCode === 'GB')).toEqual([
    ['asset-00150', 'GB', null, 55.95, -3.19],
  ]);
});

test('a stopped scan resumes with the same result', async () => {
  const { runScan } = await setUpScan(1200);
  const record = await runScan({ stopsAfterFirstPage: true });
  expect(await runScan({ record })).toEqual(await runScan());
});

test('a resumed scan reads only the remaining photos', async () => {
  const { library, runScan } = await setUpScan(1200);
  const record = await runScan({ stopsAfterFirstPage: true });
  const getLocation = jest.spyOn(library, 'getLocation');
  await runScan({ record });
  expect(getLocation).toHaveBeenCalledTimes(700);
});

test('skips a photo that is already imported', async () => {
  const { user, assets, runScan } = await setUpScan(3);
  await writeDocument(`photos/${createTestId()}`, {
    ownerId: user.id,
    takenAt: assets[1].createdAt,
  });
  expect((await runScan()).matches.map(([assetId]) => assetId)).toEqual([
    'asset-00003',
    'asset-00001',
  ]);
});

test('continues after a file that cannot be read', async () => {
  const { library, runScan } = await setUpScan(3);
  jest.spyOn(library, 'getLocation').mockRejectedValueOnce(new Error('The file is damaged.'));
  expect((await runScan()).matches).toHaveLength(2);
});
