import { TEST_LOGINS } from '../../../dev/testLogins';
import type { Preview } from '../../../tests/support/preview';
import type { Scene } from '../scene';

const LISBON_CITY_ID = '2267057';

const createListRoute = (list: string, userId = 'maya'): Scene['route'] => [
  'StatsDetail',
  { userId, list },
];

async function addCities({ page }: Preview): Promise<void> {
  for (const name of ['Lisbon, Lisbon, Portugal', 'Rome, Lazio, Italy']) {
    await page.getByRole('button', { name: /^Add (a|the next) city/ }).click();
    await page.locator('[role=searchbox]:focus').fill(name.split(',')[0]);
    await page.getByRole('button', { name }).click();
    await page.getByRole('searchbox').waitFor({ state: 'hidden' });
  }
}

export const scenes: Scene[] = [
  { name: 'map', route: ['TravelMap', { userId: 'maya' }], hasNetworkStates: true },
  { name: 'map-city', route: ['TravelMap', { userId: 'maya', cityId: LISBON_CITY_ID }] },
  { name: 'map-empty', login: TEST_LOGINS.newUser, route: ['TravelMap', { userId: 'noor' }] },
  { name: 'countries', route: createListRoute('countries'), hasNetworkStates: true },
  { name: 'cities', route: createListRoute('cities') },
  { name: 'trips-other-user', route: createListRoute('trips', 'longtext') },
  { name: 'photos', route: createListRoute('photos') },
  { name: 'share', route: ['ShareStats'], hasNetworkStates: true },
  { name: 'past-trip', route: ['AddPastTrip'] },
  { name: 'past-trip-route', route: ['AddPastTrip'], prepare: addCities },
  {
    name: 'replay',
    route: ['TripReplay', { tripId: 'maya-japan' }],
    prepare: ({ page }) => page.getByRole('button', { name: '2. Kanazawa' }).click(),
    hasNetworkStates: true,
  },
];
