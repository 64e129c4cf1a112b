import { screen, waitFor } from '@testing-library/react-native';

import { LISBON, ROME } from '../support/fixtures/cities';
import {
  buildLibraryPhoto,
  findTrips,
  importPhotos,
  openAppWithLibrary,
  saveReview,
} from '../support/flows/photoImport';
import { seedPortugalTrip, seedRomeTrip } from '../support/flows/trips';
import { fillField, navigate, press, renderApp } from '../support/renderApp';
import { createTestUser } from '../support/users';

async function expectTiles(...names) {
  for (const name of names) expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
}

test('acceptance check 1: a new account shows "No trips yet", an Import button and zero stats', async () => {
  await openAppWithLibrary([]);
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
    ...[1, 2, 3].flatMap((day) => [
      buildLibraryPhoto(day, 10, LISBON),
      buildLibraryPhoto(day, 11, LISBON),
    ]),
    ...[10, 11].flatMap((day) => [
      buildLibraryPhoto(day, 10, ROME),
      buildLibraryPhoto(day, 11, ROME),
    ]),
  ];
  await openAppWithLibrary(photos);
  await importPhotos(photos);
  expect(screen.getByText('We found 2 trips')).toBeOnTheScreen();
  await saveReview('Save 2 trips');
  expect(await screen.findByLabelText(/^2 countries/i)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^2 cities/i)).toBeOnTheScreen();
});

test('acceptance check 3: a photo without GPS needs a location, and Porto places it in a trip', async () => {
  const { user, device } = await openAppWithLibrary([], 'denied');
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

test("acceptance check 4: a private trip is absent from another user's view and counts", async () => {
  const owner = await createTestUser();
  const { trip } = await seedPortugalTrip(owner.id);
  await seedRomeTrip(owner.id);
  await renderApp({ user: owner });
  await navigate('TripDetail', { tripId: trip.id });
  await press('Trip options');
  await press('Make private');
  await screen.findByText('This trip is now private');
  screen.unmount();

  await renderApp({ user: await createTestUser() });
  await navigate('UserProfile', { userId: owner.id });

  await expectTiles('1 Country', '1 City', '1 Trip', '1 Photo');
  expect(await screen.findByRole('button', { name: /^Rome,/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Portugal,/ })).toBeNull();
});

test("acceptance check 12: a deleted trip's photos become unassigned and the stats decrease", async () => {
  const owner = await createTestUser();
  await seedPortugalTrip(owner.id);
  await seedRomeTrip(owner.id);
  await renderApp({ user: owner });
  await expectTiles('2 Countries', '3 Cities', '2 Trips', '3 Photos');

  await press(/^Portugal,/);
  await press('Trip options');
  await press('Delete trip');
  await press('Delete');

  await expectTiles('1 Country', '1 City', '1 Trip', '1 Photo');
  await press('Unassigned photos');
  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Photo:/ })).toHaveLength(2));
});
