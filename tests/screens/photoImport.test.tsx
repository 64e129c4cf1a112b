import { screen } from '@testing-library/react-native';

import * as tripWrites from '@/services/trips/tripWrites';
import { AppError } from '@/services/common/errors';

import { LISBON, PORTO, ROME } from '../support/fixtures/cities';
import {
  buildLibraryPhoto,
  findTrips,
  importPhotos,
  openAppWithLibrary,
  saveReview,
} from '../support/flows/photoImport';
import { fillField, navigate, press } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a second batch skips duplicates and extends the saved trip', async () => {
  const photos = [buildLibraryPhoto(1, 10, LISBON), buildLibraryPhoto(3, 10, PORTO)];
  const { user } = await openAppWithLibrary(photos);
  await importPhotos([photos[1]]);
  await saveReview('Save 1 trip');
  await importPhotos(photos);
  expect(screen.getByText('1 duplicate skipped')).toBeOnTheScreen();
  await saveReview('Add 1 photo');
  expect(await findTrips(user)).toMatchObject([
    { startDate: '2026-05-01', endDate: '2026-05-03', photoCount: 2 },
  ]);
});

test('saves two proposals as one renamed trip after a merge', async () => {
  const photos = [buildLibraryPhoto(1, 10, LISBON), buildLibraryPhoto(10, 10, ROME)];
  const { user } = await openAppWithLibrary(photos);
  await importPhotos(photos);
  await press('Merge these trips');
  await press('Rename Lisbon & Rome');
  await fillField('Trip name', ' Spring ');
  await press('Save name');
  await screen.findByText('Spring');
  await screen.findByText('Lisbon, Rome');
  await saveReview('Save 1 trip');
  expect(await findTrips(user)).toMatchObject([{ title: 'Spring', countryCodes: ['PT', 'IT'] }]);
});

test('adds photos of any date to the trip that the import was opened for', async () => {
  const photos = [buildLibraryPhoto(1, 10, LISBON), buildLibraryPhoto(20, 10, ROME)];
  const { user } = await openAppWithLibrary(photos);
  await importPhotos([photos[0]]);
  await saveReview('Save 1 trip');
  await importPhotos([photos[1]], { tripId: (await findTrips(user))[0].id });
  await saveReview('Add 1 photo');
  expect(await findTrips(user)).toMatchObject([{ title: 'Lisbon', photoCount: 2 }]);
});

test('Retry after a timeout of a write that was committed leaves one trip', async () => {
  const photos = [buildLibraryPhoto(1, 10, LISBON)];
  const { user } = await openAppWithLibrary(photos);
  const saveTripsAndPhotos = tripWrites.saveTripsAndPhotos;
  jest.spyOn(tripWrites, 'saveTripsAndPhotos').mockImplementationOnce(async (...parameters) => {
    await saveTripsAndPhotos(...parameters);
    throw new AppError('timeout', 'The response was lost.');
  });
  await importPhotos(photos);
  await press('Save 1 trip');
  await saveReview('Retry');
  expect(await findTrips(user)).toHaveLength(1);
});

test('names an unreadable file and proposes the rest', async () => {
  const photos = [
    buildLibraryPhoto(1, 10, LISBON),
    buildLibraryPhoto(1, 11, LISBON, { isUnreadable: true }),
  ];
  await openAppWithLibrary(photos);
  await importPhotos(photos);
  expect(screen.getByText('IMG_1_11.jpg')).toBeOnTheScreen();
  expect(screen.getByText('We found 1 trip')).toBeOnTheScreen();
});

test('Find my trips stops offering a journey once it is saved', async () => {
  await openAppWithLibrary([buildLibraryPhoto(1, 10, LISBON), buildLibraryPhoto(10, 10, ROME)]);
  await navigate('FindTrips');
  await press('Start searching');
  await press(/^Review Rome/);
  await saveReview('Save 1 trip');
  expect(await screen.findByText('1 trip to review')).toBeOnTheScreen();
});
