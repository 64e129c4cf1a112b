import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, within } from '@testing-library/react-native';

import { findDocuments, readDocument, writeDocument } from '../support/database';
import { LISBON } from '../support/fixtures/cities';
import { buildPhoto, seedPhoto, seedTrip } from '../support/fixtures/trips';
import { ROME_PHOTOS, seedPortugalTrip } from '../support/flows/trips';
import { fillField, navigate, press, renderApp, setOnline } from '../support/renderApp';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

const PORTO_PHOTO_LABEL = 'Photo: Porto · May 3, 2026 · 18:00';

let owner;
let portugal;
beforeEach(async () => {
  owner = await createTestUser();
  portugal = await seedPortugalTrip(owner.id);
});

const readPortugal = () => readDocument(`trips/${portugal.trip.id}`);

async function openPortugal(user = owner) {
  const app = await renderApp({ user });
  await navigate('TripDetail', { tripId: portugal.trip.id });
  return app;
}

test("another user's trip has no editing controls", async () => {
  await openPortugal(await createTestUser());
  await screen.findByRole('button', { name: 'Report trip' });
  await screen.findByRole('button', { name: PORTO_PHOTO_LABEL });
  expect(screen.queryByRole('button', { name: /Trip options|Write/ })).toBeNull();
});

test('an open trip closes for another user when it turns private', async () => {
  await openPortugal(await createTestUser());
  await screen.findByRole('heading', { name: 'Portugal' });
  await writeDocument(`trips/${portugal.trip.id}`, { visibility: 'private' });
  expect(await screen.findByText("This trip isn't available")).toBeOnTheScreen();
});

async function findPortoImageSource() {
  const cell = await screen.findByRole('button', { name: PORTO_PHOTO_LABEL });
  const image = await within(cell).findByTestId('media-image', { includeHiddenElements: true });
  return JSON.stringify(image.props.source);
}

test('a grid cell loads the thumbnail', async () => {
  await seedPhoto(
    buildPhoto(owner.id, { tripId: portugal.trip.id, localDateTime: '2026-05-03T19:00:00' }),
  );
  await openPortugal();
  expect(await findPortoImageSource()).toContain(`${portugal.photos[1].mediaId}_thumbnail`);
});

test("a day's only photo loads the display copy", async () => {
  await openPortugal();
  expect(await findPortoImageSource()).toContain(`${portugal.photos[1].mediaId}"`);
});

test("a trip does not report the failed upload of another trip's photo", async () => {
  const { photos } = await seedTrip(owner.id, {}, [{ ...ROME_PHOTOS[0], status: 'uploading' }]);
  const { id: photoId, mediaId } = photos[0];
  const upload = { photoId, mediaId, name: 'a.jpg', uri: 'file:///missing.jpg', assetId: null };
  await AsyncStorage.setItem(`account:${owner.id}:uploadQueue`, JSON.stringify([upload]));
  await renderApp({ user: owner });
  await navigate('Tabs', { screen: 'Profile' });
  await screen.findByText("1 photo didn't upload");

  await navigate('TripDetail', { tripId: portugal.trip.id });
  await screen.findByRole('button', { name: PORTO_PHOTO_LABEL });

  expect(screen.queryByText("1 photo didn't upload")).toBeNull();
});

test('renaming stores the trimmed title', async () => {
  await openPortugal();
  await press('Trip options');
  await press('Rename');
  await fillField('Trip name', '  Trams & <b>tiles</b> ');
  await press('Save name');
  expect(await screen.findByRole('heading', { name: 'Trams & <b>tiles</b>' })).toBeOnTheScreen();
});

test("deleting a selected photo updates the trip's dates and route", async () => {
  await openPortugal();
  await userEvent.longPress(await screen.findByRole('button', { name: PORTO_PHOTO_LABEL }));
  await press('Delete');
  await press('Delete 1 photo');
  await screen.findByText('1 photo deleted');
  expect(await readPortugal()).toMatchObject({ endDate: '2026-05-01', cities: [LISBON] });
});

test('selected photos move to a new private trip', async () => {
  await openPortugal();
  await userEvent.longPress(await screen.findByRole('button', { name: PORTO_PHOTO_LABEL }));
  await press('Move');
  await press('New trip');
  await screen.findByText('1 photo moved to Porto');
  expect(await findDocuments('trips', { ownerId: owner.id, title: 'Porto' })).toMatchObject([
    { visibility: 'private', startDate: '2026-05-03', photoCount: 1 },
  ]);
});

test("a day's story survives a failed save and leaving the screen", async () => {
  await openPortugal();
  await press('Write about Day 3 · Sun, May 3');
  await fillField('Story', 'Port at sunset.');
  await setOnline(false);
  await press('Save story');
  await press('Close');
  await setOnline(true);

  await press('Write the story');
  await press('Save story');

  await waitUntil(async () =>
    expect((await readPortugal()).dayStories).toEqual({ '2026-05-03': 'Port at sunset.' }),
  );
});

test('a caption written in the viewer shows under its photo', async () => {
  await openPortugal();
  await press(PORTO_PHOTO_LABEL);
  await press('Add a caption');
  await fillField('Caption', 'Ribeira from the bridge');
  await press('Save caption');
  await screen.findByRole('button', { name: 'Edit caption' });
  expect((await readDocument(`photos/${portugal.photos[1].id}`)).caption).toBe(
    'Ribeira from the bridge',
  );
});

test('a chosen photo becomes the cover', async () => {
  await openPortugal();

  await press(PORTO_PHOTO_LABEL);
  await press('Photo options');
  await press('Use as cover');

  await screen.findByText('Cover changed');
  expect((await readPortugal()).coverPhotoId).toBe(portugal.photos[1].id);
});
