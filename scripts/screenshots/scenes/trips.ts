import path from 'node:path';

import type { Page } from 'playwright-core';

import { getMediaBucketUrl } from '../../../dev/environment';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { seedTrip } from '../../../tests/support/fixtures/trips';
import type { Preview } from '../../../tests/support/preview';
import { createTestUser } from '../../../tests/support/users';
import type { Scene } from '../scene';
import { pressButtons, pressControl, scrollDown, signIn, waitForText } from '../steps';

const PLACEHOLDER_IMAGE_PATH = path.join(__dirname, '../../../assets/icon.png');
const TRIP_ROUTE: Scene['route'] = ['TripDetail', { tripId: 'maya-japan' }];
const VIEWER_ROUTE: Scene['route'] = [
  'PhotoViewer',
  { ownerId: 'maya', tripId: 'maya-japan', photoId: 'maya-japan-photo-1' },
];

async function selectPhotos(page: Page): Promise<void> {
  await pressButtons(page, 'Trip options', 'Select photos');
  const photos = page.getByRole('checkbox');
  await scrollDown(page, 600);
  await photos.nth(0).click();
  await photos.nth(1).click();
}

function createOwnTripScene(name: string, tripFields: object, expectedText: string): Scene {
  async function openTrip({ page, navigate }: Preview): Promise<void> {
    const { id, email } = await createTestUser();
    const { trip } = await seedTrip(id, tripFields);
    await signIn(page, email);
    await navigate('TripDetail', { tripId: trip.id });
    await waitForText(page, expectedText);
  }
  return { name, login: null, prepare: openTrip };
}

async function openNewUserProfile({ navigate }: Preview, status?: 'suspended'): Promise<void> {
  const { id } = await createTestUser(status && { status });
  await navigate('UserProfile', { userId: id });
}

export const scenes: Scene[] = [
  {
    name: 'profile',
    prepare: ({ page }) => waitForText(page, 'of the world'),
    hasNetworkStates: true,
  },
  {
    name: 'profile-empty',
    login: TEST_LOGINS.newUser,
    prepare: ({ page }) => waitForText(page, 'No trips yet'),
  },
  {
    name: 'profile-trips',
    async prepare({ page }: Preview): Promise<void> {
      await waitForText(page, 'Find my trips');
      await scrollDown(page, 480);
    },
  },
  {
    name: 'profile-insights',
    async prepare({ page }: Preview): Promise<void> {
      await page.getByRole('tab', { name: 'Insights' }).click();
      await scrollDown(page, 300);
    },
  },
  {
    name: 'user-profile',
    route: ['UserProfile', { userId: 'ines' }],
    prepare: ({ page }) => waitForText(page, 'in common'),
    hasNetworkStates: true,
  },
  {
    name: 'user-profile-long-text',
    route: ['UserProfile', { userId: 'longtext' }],
    prepare: ({ page }) => waitForText(page, 'wolfgang_maximiliano'),
  },
  {
    name: 'user-profile-missing',
    route: ['UserProfile', { userId: 'missing' }],
    prepare: ({ page }) => waitForText(page, "isn't on Wayleaf"),
  },
  {
    name: 'trip',
    route: TRIP_ROUTE,
    prepare: ({ page }) => waitForText(page, 'Replay'),
    hasNetworkStates: true,
  },
  {
    name: 'trip-days',
    route: TRIP_ROUTE,
    async prepare({ page }: Preview): Promise<void> {
      await waitForText(page, 'Replay');
      await scrollDown(page, 700);
    },
  },
  {
    name: 'trip-long-text',
    route: ['TripDetail', { tripId: 'longtext-trams' }],
    prepare: ({ page }) => waitForText(page, 'wolfgang_maximiliano'),
  },
  {
    name: 'trip-unavailable',
    route: ['TripDetail', { tripId: 'missing' }],
    prepare: ({ page }) => waitForText(page, "isn't available"),
  },
  {
    name: 'trip-menu',
    route: TRIP_ROUTE,
    prepare: ({ page }) => pressButtons(page, 'Trip options'),
  },
  {
    name: 'trip-rename',
    route: TRIP_ROUTE,
    prepare: ({ page }) => pressButtons(page, 'Trip options', 'Rename'),
  },
  {
    name: 'trip-cover',
    route: TRIP_ROUTE,
    prepare: ({ page }) => pressButtons(page, 'Trip options', 'Change cover'),
  },
  {
    name: 'trip-delete',
    route: TRIP_ROUTE,
    prepare: ({ page }) => pressButtons(page, 'Trip options', 'Delete trip'),
  },
  { name: 'trip-selection', route: TRIP_ROUTE, prepare: ({ page }) => selectPhotos(page) },
  {
    name: 'trip-move-photos',
    route: TRIP_ROUTE,
    async prepare({ page }: Preview): Promise<void> {
      await selectPhotos(page);
      await pressButtons(page, 'Move');
    },
  },
  {
    name: 'trip-map',
    route: ['TripMap', { tripId: 'maya-japan' }],
    prepare: ({ page }) => waitForText(page, 'Whole route'),
    hasNetworkStates: true,
  },
  {
    name: 'trip-story',
    route: ['TripStory', { tripId: 'maya-japan' }],
    prepare: ({ page }) => waitForText(page, 'Save story'),
    hasNetworkStates: true,
  },
  {
    name: 'photo-viewer',
    route: VIEWER_ROUTE,
    prepare: ({ page }) => waitForText(page, /1 of \d/),
  },
  {
    name: 'photo-caption',
    route: VIEWER_ROUTE,
    prepare: ({ page }) => pressButtons(page, /caption$/),
  },
  {
    name: 'unassigned-photos',
    route: ['UnassignedPhotos'],
    prepare: ({ page }) => waitForText(page, 'Only you see these photos'),
    hasNetworkStates: true,
  },
  {
    name: 'unassigned-photos-empty',
    login: TEST_LOGINS.newUser,
    route: ['UnassignedPhotos'],
    prepare: ({ page }) => waitForText(page, 'Every photo has a trip'),
  },
  createOwnTripScene('trip-no-photos', {}, 'No photos yet'),
  createOwnTripScene('trip-hidden', { moderationStatus: 'hidden' }, 'Hidden from other travelers'),
  { name: 'user-profile-empty', prepare: (preview) => openNewUserProfile(preview) },
  {
    name: 'user-profile-suspended',
    prepare: (preview) => openNewUserProfile(preview, 'suspended'),
  },
  {
    name: 'profile-no-insights',
    login: TEST_LOGINS.newUser,
    prepare: ({ page }) => pressControl(page, 'tab', 'Insights'),
  },
  {
    name: 'photo-viewer-empty',
    login: TEST_LOGINS.newUser,
    route: ['PhotoViewer', { ownerId: 'noor', tripId: null, photoId: 'missing' }],
    prepare: ({ page }) => waitForText(page, 'No photos left'),
  },
  {
    name: 'trip-move-no-other-trips',
    login: null,
    async prepare({ page, navigate }: Preview): Promise<void> {
      const { id, email } = await createTestUser();
      const { trip } = await seedTrip(id, {}, [{}, {}]);
      // The fixture's photos have no stored files.
      await page.route(`${getMediaBucketUrl()}/**`, (route) =>
        route.fulfill({ path: PLACEHOLDER_IMAGE_PATH }),
      );
      await signIn(page, email);
      await navigate('TripDetail', { tripId: trip.id });
      await selectPhotos(page);
      await pressButtons(page, 'Move');
      await waitForText(page, 'No other trips');
    },
  },
];
