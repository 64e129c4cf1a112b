import { TEST_LOGINS } from '../../../dev/testLogins';
import type { Preview } from '../../../tests/support/preview';
import type { Scene } from '../scene';

const TRIP_ROUTE: Scene['route'] = ['TripDetail', { tripId: 'maya-japan' }];
const VIEWER_ROUTE: Scene['route'] = [
  'PhotoViewer',
  { ownerId: 'maya', tripId: 'maya-japan', photoId: 'maya-japan-photo-1' },
];

function waitForText(text: string | RegExp): NonNullable<Scene['prepare']> {
  return ({ page }) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

function pressButtons(...names: string[]): NonNullable<Scene['prepare']> {
  return async ({ page }) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
  };
}

async function scrollDown({ page }: Preview, distance: number): Promise<void> {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

async function selectPhotos(preview: Preview): Promise<void> {
  await pressButtons('Trip options', 'Select photos')(preview);
  const photos = preview.page.getByRole('checkbox');
  await scrollDown(preview, 600);
  await photos.nth(0).click();
  await photos.nth(1).click();
}

export const scenes: Scene[] = [
  { name: 'profile', prepare: waitForText('of the world'), hasNetworkStates: true },
  { name: 'profile-empty', login: TEST_LOGINS.newUser, prepare: waitForText('No trips yet') },
  {
    name: 'profile-trips',
    async prepare(preview: Preview): Promise<void> {
      await waitForText('Find my trips')(preview);
      await scrollDown(preview, 480);
    },
  },
  {
    name: 'profile-insights',
    async prepare(preview: Preview): Promise<void> {
      await preview.page.getByRole('tab', { name: 'Insights' }).click();
      await scrollDown(preview, 300);
    },
  },
  {
    name: 'user-profile',
    route: ['UserProfile', { userId: 'ines' }],
    prepare: waitForText('in common'),
    hasNetworkStates: true,
  },
  {
    name: 'user-profile-long-text',
    route: ['UserProfile', { userId: 'longtext' }],
    prepare: waitForText('wolfgang_maximiliano'),
  },
  {
    name: 'user-profile-missing',
    route: ['UserProfile', { userId: 'missing' }],
    prepare: waitForText("isn't on Wayleaf"),
  },
  { name: 'trip', route: TRIP_ROUTE, prepare: waitForText('Replay'), hasNetworkStates: true },
  {
    name: 'trip-days',
    route: TRIP_ROUTE,
    async prepare(preview: Preview): Promise<void> {
      await waitForText('Replay')(preview);
      await scrollDown(preview, 700);
    },
  },
  {
    name: 'trip-long-text',
    route: ['TripDetail', { tripId: 'longtext-trams' }],
    prepare: waitForText('wolfgang_maximiliano'),
  },
  {
    name: 'trip-unavailable',
    route: ['TripDetail', { tripId: 'missing' }],
    prepare: waitForText("isn't available"),
  },
  { name: 'trip-menu', route: TRIP_ROUTE, prepare: pressButtons('Trip options') },
  { name: 'trip-rename', route: TRIP_ROUTE, prepare: pressButtons('Trip options', 'Rename') },
  { name: 'trip-cover', route: TRIP_ROUTE, prepare: pressButtons('Trip options', 'Change cover') },
  { name: 'trip-delete', route: TRIP_ROUTE, prepare: pressButtons('Trip options', 'Delete trip') },
  { name: 'trip-selection', route: TRIP_ROUTE, prepare: selectPhotos },
  {
    name: 'trip-move-photos',
    route: TRIP_ROUTE,
    async prepare(preview: Preview): Promise<void> {
      await selectPhotos(preview);
      await pressButtons('Move')(preview);
    },
  },
  {
    name: 'trip-map',
    route: ['TripMap', { tripId: 'maya-japan' }],
    prepare: waitForText('Whole route'),
    hasNetworkStates: true,
  },
  {
    name: 'trip-story',
    route: ['TripStory', { tripId: 'maya-japan' }],
    prepare: waitForText('Save story'),
    hasNetworkStates: true,
  },
  { name: 'photo-viewer', route: VIEWER_ROUTE, prepare: waitForText(/1 of \d/) },
  {
    name: 'photo-caption',
    route: VIEWER_ROUTE,
    prepare: ({ page }) => page.getByRole('button', { name: /caption$/ }).click(),
  },
  {
    name: 'unassigned-photos',
    route: ['UnassignedPhotos'],
    prepare: waitForText('Only you see these photos'),
    hasNetworkStates: true,
  },
  {
    name: 'unassigned-photos-empty',
    login: TEST_LOGINS.newUser,
    route: ['UnassignedPhotos'],
    prepare: waitForText('Every photo has a trip'),
  },
];
