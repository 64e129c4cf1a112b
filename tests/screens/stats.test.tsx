import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import * as photoService from '@/services/trips/photos';

import { findDocuments } from '../support/database';
import { LISBON, PORTO, ROME } from '../support/fixtures/cities';
import { seedTrip } from '../support/fixtures/trips';
import { fillField, navigate, press, renderApp } from '../support/renderApp';
import { createTestUser } from '../support/users';

let owner;
let portugal;
beforeAll(async () => {
  owner = await createTestUser();
  portugal = await seedTrip(owner.id, { title: 'Portugal by train', visibility: 'public' }, [
    { city: LISBON, localDateTime: '2026-05-01T09:00:00' },
    { city: PORTO, localDateTime: '2026-05-03T18:00:00' },
  ]);
  await seedTrip(owner.id, { title: 'Roman holiday', visibility: 'private' }, [
    { city: ROME, localDateTime: '2024-03-10T09:00:00' },
  ]);
});

async function openScreen(name, params, user = owner) {
  const app = await renderApp({ user });
  await navigate(name, params);
  return app;
}

async function chooseDate(fieldName, date) {
  await press(fieldName);
  fireEvent.changeText(screen.getByLabelText('Date picker'), date);
}

test("a city's pin opens a preview that leads to its guide", async () => {
  await openScreen('TravelMap', { userId: owner.id });

  await press('Rome, Italy');
  expect(screen.getByText('Italy · 1 trip · 2024')).toBeOnTheScreen();
  await press('Open the city guide');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'CityGuide',
    params: { cityId: ROME.id },
  });
});

test('choosing a year narrows the country list', async () => {
  await openScreen('StatsDetail', { userId: owner.id, list: 'countries' });

  await press('2024', 'radio');

  expect(await screen.findByText('1 country in 2024')).toBeOnTheScreen();
  expect(screen.getByText('Italy')).toBeOnTheScreen();
  expect(screen.queryByText('Portugal')).toBeNull();
});

test("another user's photo list omits private trips", async () => {
  await openScreen('StatsDetail', { userId: owner.id, list: 'photos' }, await createTestUser());

  expect(await screen.findByRole('button', { name: /^Photo: Porto/ })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '2 photos' })).toBeOnTheScreen();
  expect(screen.queryByText('Roman holiday')).toBeNull();
});

test('the photo list reads only the 6 photos that it shows of a trip', async () => {
  const fetchPhotoPage = jest.spyOn(photoService, 'fetchPhotoPage');
  await openScreen('StatsDetail', { userId: owner.id, list: 'photos' }, await createTestUser());
  await screen.findByRole('button', { name: /^Photo: Porto/ });

  expect(fetchPhotoPage.mock.calls.map(([, , , pageSize]) => pageSize)).toEqual([6]);
  fetchPhotoPage.mockRestore();
});

test('the share image leaves out private trips until they are switched on', async () => {
  await openScreen('ShareStats');
  await screen.findByText('These numbers are lower because they leave out 1 private trip.');
  expect(
    await screen.findByRole('img', { name: /1 country, 2 cities, 1 trip$/ }),
  ).toBeOnTheScreen();

  await press('Include private trips', 'switch');

  expect(screen.getByRole('img', { name: /2 countries, 3 cities, 2 trips$/ })).toBeOnTheScreen();
});

test('a stat that is switched off leaves the share image', async () => {
  await openScreen('ShareStats');
  await screen.findByRole('img', { name: /^Preview/ });

  await press('Cities', 'checkbox');

  expect(screen.getByRole('img', { name: /1 country, 1 trip$/ })).toBeOnTheScreen();
});

test('choosing a template changes the share image', async () => {
  await openScreen('ShareStats');
  await screen.findByRole('img', { name: /^Preview: 1% of the world/ });

  await press('Top cities', 'tab');

  expect(screen.getByRole('img', { name: /^Preview: My top cities/ })).toBeOnTheScreen();
});

test('a story is captured at 1080 by 1920 pixels and shared', async () => {
  const { device } = await openScreen('ShareStats');
  await screen.findByRole('img', { name: /^Preview/ });

  await press('Story', 'tab');
  await press('Share image');

  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith('file:///cache/capture.png', 'image/png'),
  );
  expect(device.sharing.captureView.mock.calls[0][1]).toEqual({ width: 1080, height: 1920 });
});

test('an empty past trip names what is missing', async () => {
  await openScreen('AddPastTrip');

  await press('Save trip');

  expect(await screen.findByText('Add at least one city.')).toBeOnTheScreen();
  expect(screen.getAllByText('Choose a date.')).toHaveLength(2);
});

test('a past trip is saved as private and named after its city', async () => {
  const user = await createTestUser();
  await openScreen('AddPastTrip', undefined, user);

  await press('Add a city');
  await fillField('Search cities', 'Rome');
  await press('Rome, Lazio, Italy');
  await chooseDate(/^First day/, '2019-06-01');
  await chooseDate(/^Last day/, '2019-06-04');
  await press('Save trip');

  await screen.findByRole('button', { name: 'Trip options' });
  expect(await findDocuments('trips', { ownerId: user.id })).toMatchObject([
    { title: 'Rome', visibility: 'private', startDate: '2019-06-01', endDate: '2019-06-04' },
  ]);
});

test('a replay moves the map to the next stop by itself', async () => {
  const { device } = await openScreen('TripReplay', { tripId: portugal.trip.id });

  await screen.findByText('Stop 2 of 2');

  expect(device.map.getRegion()).toMatchObject({ lat: 41.15, lng: -8.61 });
});

test('a trip without photos replays its stops', async () => {
  const user = await createTestUser();
  const { trip } = await seedTrip(user.id, { cities: [LISBON, PORTO, ROME] });
  await openScreen('TripDetail', { tripId: trip.id }, user);

  await press('Replay');
  await press('3. Rome');

  expect(screen.getByText('Stop 3 of 3')).toBeOnTheScreen();
});
