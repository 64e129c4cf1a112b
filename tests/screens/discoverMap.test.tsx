import { act, screen, waitFor } from '@testing-library/react-native';
import { createRegion, getCountryRegion } from '@wayleaf/domain';

import { createTestDevice } from '../support/device';
import { removeInsights } from '../support/fixtures/insights';
import { seedBlock } from '../support/fixtures/social';
import {
  EAST,
  EAST_CAFE_PIN,
  openMap,
  seedMapInsights,
  waitForPins,
  WEST,
  WEST_CAFE_PIN,
  WEST_CITY,
  WEST_GALLERY_PIN,
} from '../support/flows/discoverMap';
import { fillField, navigate, press, renderApp, setOnline } from '../support/renderApp';
import { createTestUser } from '../support/users';

let author;
let insights;

beforeAll(async () => {
  author = await createTestUser();
  insights = await seedMapInsights(author);
});
afterAll(() => removeInsights(insights));

test('a category chip filters the pins', async () => {
  const { device } = await openMap({ city: WEST_CITY });
  await press('Art', 'radio');
  await waitForPins(device, [WEST_GALLERY_PIN]);
});

test("a pin's preview card opens the insight", async () => {
  await openMap({ city: WEST_CITY });
  await press(WEST_CAFE_PIN);
  await press('Open Coffee with a view');
  expect(await screen.findByLabelText('Open in Maps: West cafe')).toBeOnTheScreen();
});

test("opens on the user's location when the permission is granted", async () => {
  const { device } = await openMap({ permission: 'granted' });
  await waitForPins(device, [EAST_CAFE_PIN]);
});

test('a slow fix does not move a map that the user has panned', async () => {
  const device = createTestDevice();
  let resolveFix;
  device.location.getCoordinate.mockReturnValue(new Promise((resolve) => (resolveFix = resolve)));
  await openMap({ permission: 'granted', device });
  await waitFor(() => expect(device.location.getCoordinate).toHaveBeenCalled());
  await device.map.moveToRegion(createRegion(WEST, 1));

  await act(async () => resolveFix(EAST));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Near me' })).toBeEnabled());
  expect(device.map.getRegion()).toMatchObject(WEST);
});

test('a refused permission disables "Near me" and offers a city search at home', async () => {
  const { device } = await openMap({ permission: 'blocked' });
  expect(await screen.findByRole('button', { name: 'Choose a city' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Near me' })).toBeDisabled();
  expect(device.map.getRegion()).toEqual(getCountryRegion('IE'));
});

test('a searched city is listed under recent searches', async () => {
  await openMap({ city: WEST_CITY });
  await press(/^Search a city/);
  await fillField('Search cities', 'hobart');
  await press('Hobart, Tasmania, Australia');

  await press('Search a city: Hobart');

  expect(await screen.findByText('Recent searches')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hobart, Tasmania, Australia' })).toBeOnTheScreen();
});

test('an area with only insights of a blocked author is empty', async () => {
  const user = await createTestUser();
  await seedBlock(user.id, author.id);
  const { device } = await openMap({ city: WEST_CITY, user });
  expect(await screen.findByText('No insights here yet')).toBeOnTheScreen();
  expect(device.map.getProps().markers).toEqual([]);
});

test('shows the pins of an earlier search after a restart offline', async () => {
  const { backend, device } = await openMap({ city: WEST_CITY });
  await waitForPins(device, [WEST_CAFE_PIN, WEST_GALLERY_PIN]);
  await setOnline(false);
  screen.unmount();

  const restartedApp = await renderApp({ backend });
  await navigate('DiscoverMap', { city: WEST_CITY });

  expect(await screen.findByText('Showing pins you saw before.')).toBeOnTheScreen();
  await waitForPins(restartedApp.device, [WEST_CAFE_PIN, WEST_GALLERY_PIN]);
});
