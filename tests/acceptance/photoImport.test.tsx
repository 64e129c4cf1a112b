import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as tripWrites from '@/services/trips/tripWrites';
import { AppError } from '@/services/common/errors';

import { findDocuments } from '../support/database';
import { createTestDevice } from '../support/device';
import { LISBON, PORTO, ROME } from '../support/fixtures/cities';
import { createTestPhotoFile } from '../support/mediaFiles';
import { fillField, navigate, press, renderApp } from '../support/renderApp';
import { createTestUser } from '../support/users';

let photoUri;
beforeAll(async () => {
  photoUri = (await createTestPhotoFile()).uri;
});
afterEach(() => jest.restoreAllMocks());

function buildPhoto(day, hour, city, fields = {}) {
  const localDateTime = `2026-05-${String(day).padStart(2, '0')}T${hour}:00:00`;
  const coordinate = city && { lat: city.lat, lng: city.lng };
  return {
    id: localDateTime,
    uri: photoUri,
    fileName: `IMG_${day}_${hour}.jpg`,
    localDateTime,
    coordinate,
    ...fields,
  };
}

async function openApp(libraryPhotos, access = 'full') {
  const user = await createTestUser();
  const device = createTestDevice();
  device.photoLibrary.setLibrary([...libraryPhotos].reverse(), access);
  await renderApp({ user, device });
  return { user, device };
}

async function importPhotos(photos, params) {
  await navigate('ImportPhotos', params);
  for (const { fileName } of photos) fireEvent.press(await screen.findByLabelText(fileName));
  await press(/^Import \d+ photo/);
  await screen.findByText('Review trips');
}

async function saveReview(label) {
  await press(label);
  await waitFor(() => expect(screen.queryByText('Review trips')).not.toBeOnTheScreen());
}

const findTrips = (user) => findDocuments('trips', { ownerId: user.id });

test('acceptance check 1: a new account shows "No trips yet", an Import button and zero stats', async () => {
  await openApp([]);
  await navigate('Tabs', { screen: 'Profile' });
  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import photos' })).toBeOnTheScreen();
  for (const label of ['Countries', 'Cities', 'Trips', 'Photos']) {
    expect(await screen.findByLabelText(new RegExp(`^0 ${label}`, 'i'))).toBeOnTheScreen();
  }
});

test('acceptance check 2: photos from Lisbon and Rome become two trips, 2 countries and 2 cities', async () => {
  const photos = [
    ...[1, 2, 3].flatMap((day) => [buildPhoto(day, 10, LISBON), buildPhoto(day, 11, LISBON)]),
    ...[10, 11].flatMap((day) => [buildPhoto(day, 10, ROME), buildPhoto(day, 11, ROME)]),
  ];
  await openApp(photos);
  await importPhotos(photos);
  expect(screen.getByText('We found 2 trips')).toBeOnTheScreen();
  await saveReview('Save 2 trips');
  expect(await screen.findByLabelText(/^2 countries/i)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^2 cities/i)).toBeOnTheScreen();
});

test('acceptance check 3: a photo without GPS needs a location, and Porto places it in a trip', async () => {
  const { user, device } = await openApp([], 'denied');
  const exif = { DateTimeOriginal: '2026:05:04 10:00:00' };
  device.media.setPickedFiles([await device.media.createPhoto({ exif })]);
  await navigate('ImportPhotos');
  await press('Choose photos without access');
  await press('Needs location · 1 photo');
  await press('Choose city');
  await fillField('Search cities', 'Porto');
  await press(/^Porto, .*Portugal$/);
  await saveReview('Save 1 trip');
  expect(await findTrips(user)).toMatchObject([
    { title: 'Porto', photoCount: 1, visibility: 'private' },
  ]);
});

test('a second batch skips duplicates and extends the saved trip', async () => {
  const photos = [buildPhoto(1, 10, LISBON), buildPhoto(3, 10, PORTO)];
  const { user } = await openApp(photos);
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
  const photos = [buildPhoto(1, 10, LISBON), buildPhoto(10, 10, ROME)];
  const { user } = await openApp(photos);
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
  const photos = [buildPhoto(1, 10, LISBON), buildPhoto(20, 10, ROME)];
  const { user } = await openApp(photos);
  await importPhotos([photos[0]]);
  await saveReview('Save 1 trip');
  await importPhotos([photos[1]], { tripId: (await findTrips(user))[0].id });
  await saveReview('Add 1 photo');
  expect(await findTrips(user)).toMatchObject([{ title: 'Lisbon', photoCount: 2 }]);
});

test('Retry after a timeout of a write that was committed leaves one trip', async () => {
  const photos = [buildPhoto(1, 10, LISBON)];
  const { user } = await openApp(photos);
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
  const photos = [buildPhoto(1, 10, LISBON), buildPhoto(1, 11, LISBON, { isUnreadable: true })];
  await openApp(photos);
  await importPhotos(photos);
  expect(screen.getByText('IMG_1_11.jpg')).toBeOnTheScreen();
  expect(screen.getByText('We found 1 trip')).toBeOnTheScreen();
});

test('Find my trips stops offering a journey once it is saved', async () => {
  await openApp([buildPhoto(1, 10, LISBON), buildPhoto(10, 10, ROME)]);
  await navigate('FindTrips');
  await press('Start searching');
  await press(/^Review Rome/);
  await saveReview('Save 1 trip');
  expect(await screen.findByText('1 trip to review')).toBeOnTheScreen();
});
