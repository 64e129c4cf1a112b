import type { Page } from 'playwright-core';

import { TEST_LOGINS } from '../../../dev/testLogins';
import { seedBlock, seedFollow } from '../../../tests/support/fixtures/social';
import type { Preview } from '../../../tests/support/preview';
import { createTestUser } from '../../../tests/support/users';
import type { Scene } from '../scene';
import { pressButtons, signIn, waitForText } from '../steps';

const DISCOVER: Scene['route'] = ['Tabs', { screen: 'Discover' }];
const KENJI_PROFILE: Scene['route'] = ['UserProfile', { userId: 'kenji' }];
const NEW_TRAVELER = TEST_LOGINS.newUser;
const LISBON_ID = '2267057';

async function waitForContent({ page }: Preview): Promise<void> {
  await page.getByRole('progressbar').filter({ visible: true }).waitFor({ state: 'hidden' });
}

async function openFollowingTab(preview: Preview): Promise<void> {
  await preview.page.getByRole('tab', { name: 'Following' }).click();
  await waitForContent(preview);
}

async function signInAsBlocker(page: Page): Promise<void> {
  const { id, email } = await createTestUser();
  await seedBlock(id, 'longtext');
  await signIn(page, email);
}

export const scenes: Scene[] = [
  { name: 'following-feed', route: DISCOVER, prepare: openFollowingTab },
  { name: 'following-feed-empty', login: NEW_TRAVELER, route: DISCOVER, prepare: openFollowingTab },
  {
    name: 'followers',
    route: ['FollowList', { userId: 'maya', list: 'followers' }],
    hasNetworkStates: true,
  },
  {
    name: 'following-empty',
    login: NEW_TRAVELER,
    route: ['FollowList', { userId: 'noor', list: 'following' }],
  },
  { name: 'find-travelers', route: ['FindTravelers'], hasNetworkStates: true },
  {
    name: 'find-travelers-no-results',
    route: ['FindTravelers'],
    async prepare({ page }: Preview): Promise<void> {
      await page.getByRole('searchbox').fill('zzz');
      await page.getByText('No travelers found').waitFor();
    },
  },
  {
    name: 'profile-menu',
    route: KENJI_PROFILE,
    prepare: ({ page }) => pressButtons(page, 'Options for kenji_eats'),
  },
  {
    name: 'block-dialog',
    route: KENJI_PROFILE,
    prepare: ({ page }) => pressButtons(page, 'Options for kenji_eats', 'Block'),
  },
  { name: 'blocked-empty', route: ['BlockedUsers'], hasNetworkStates: true },
  {
    name: 'blocked',
    login: null,
    async prepare({ page, navigate }: Preview): Promise<void> {
      await signInAsBlocker(page);
      await navigate('BlockedUsers');
      await page.getByRole('button', { name: /^Unblock/ }).waitFor();
    },
  },
  {
    name: 'blocked-profile',
    login: null,
    async prepare({ page, navigate }: Preview): Promise<void> {
      await signInAsBlocker(page);
      await navigate('UserProfile', { userId: 'longtext' });
      await waitForText(page, 'You blocked this traveler');
    },
  },
  {
    name: 'followed-visitors',
    route: ['CityGuide', { cityId: LISBON_ID }],
    prepare: ({ page }) => page.getByText('People you follow were here').scrollIntoViewIfNeeded(),
  },
  {
    name: 'following-feed-no-posts',
    login: null,
    async prepare(preview: Preview): Promise<void> {
      const [follower, followee] = await Promise.all([createTestUser(), createTestUser()]);
      await seedFollow(follower.id, followee.id);
      await signIn(preview.page, follower.email);
      await preview.navigate('Tabs', { screen: 'Discover' });
      await openFollowingTab(preview);
      await waitForText(preview.page, 'No recent posts');
    },
  },
];
