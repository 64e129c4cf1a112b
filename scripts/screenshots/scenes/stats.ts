import assert from 'node:assert';

import { TEST_LOGINS } from '../../../dev/testLogins';
import { readDocument, removeDocument } from '../../../tests/support/database';
import { seedTrip } from '../../../tests/support/fixtures/trips';
import type { Preview } from '../../../tests/support/preview';
import { createTestUser } from '../../../tests/support/users';
import { waitUntil } from '../../../tests/support/waitUntil';
import { LONG_TEXT_LOGIN, type Scene } from '../scene';
import { pressButtons, pressControl, signIn, waitForText } from '../steps';

const LISBON_CITY_ID = '2267057';

const createListRoute = (list: string, userId = 'maya'): Scene['route'] => [
  'StatsDetail',
  { userId, list },
];

async function addCities({ page }: Preview): Promise<void> {
  for (const name of ['Lisbon, Lisbon, Portugal', 'Rome, Lazio, Italy']) {
    await pressButtons(page, /^Add (a|the next) city/);
    await page.locator('[role=searchbox]:focus').fill(name.split(',')[0]);
    await page.getByRole('button', { name }).click();
    await page.getByRole('searchbox').waitFor({ state: 'hidden' });
  }
}

export const scenes: Scene[] = [
  { name: 'map', route: ['TravelMap', { userId: 'maya' }] },
  { name: 'map-other-user', route: ['TravelMap', { userId: 'ines' }], hasNetworkStates: true },
  { name: 'map-city', route: ['TravelMap', { userId: 'maya', cityId: LISBON_CITY_ID }] },
  { name: 'map-empty', login: TEST_LOGINS.newUser, route: ['TravelMap', { userId: 'noor' }] },
  { name: 'countries', route: createListRoute('countries') },
  { name: 'cities', route: createListRoute('cities') },
  { name: 'trips-other-user', route: createListRoute('trips', 'longtext'), hasNetworkStates: true },
  { name: 'photos', route: createListRoute('photos') },
  { name: 'share', route: ['ShareStats'], hasNetworkStates: true },
  {
    name: 'share-numbers',
    route: ['ShareStats'],
    prepare: ({ page }) => pressControl(page, 'tab', 'Numbers'),
  },
  {
    name: 'share-top-cities-story',
    route: ['ShareStats'],
    async prepare({ page }: Preview): Promise<void> {
      await pressControl(page, 'tab', 'Story');
      await pressControl(page, 'tab', 'Top cities');
    },
  },
  { name: 'past-trip', route: ['AddPastTrip'] },
  { name: 'past-trip-route', route: ['AddPastTrip'], prepare: addCities },
  {
    name: 'replay',
    route: ['TripReplay', { tripId: 'maya-japan' }],
    prepare: ({ page }) => page.getByRole('button', { name: '2. Kanazawa' }).click(),
    hasNetworkStates: true,
  },
  { name: 'share-empty', login: TEST_LOGINS.newUser, route: ['ShareStats'] },
  { name: 'share-long-text', login: LONG_TEXT_LOGIN, route: ['ShareStats'] },
  {
    name: 'countries-empty',
    login: TEST_LOGINS.newUser,
    route: createListRoute('countries', 'noor'),
  },
  { name: 'replay-unavailable', route: ['TripReplay', { tripId: 'missing' }] },
  { name: 'countries-empty-other-user', route: createListRoute('countries', 'noor') },
  {
    name: 'replay-no-route',
    login: null,
    async prepare({ page, navigate }: Preview): Promise<void> {
      const { id, email } = await createTestUser();
      const { trip } = await seedTrip(id, { cities: [] });
      await signIn(page, email);
      await navigate('TripReplay', { tripId: trip.id });
      await waitForText(page, 'No route to replay');
    },
  },
  {
    name: 'updating',
    login: null,
    expectedState: 'loading',
    async prepare({ page }: Preview): Promise<void> {
      const { id, email } = await createTestUser();
      await seedTrip(id);
      // Removing the trigger's result restores the state before it has run.
      const statsPath = `users/${id}/stats/private`;
      await waitUntil(async () => assert(await readDocument(statsPath)));
      await removeDocument(statsPath);
      await signIn(page, email);
      await waitForText(page, 'Updating your stats…');
    },
  },
];
