import { TEST_LOGINS } from '../../../dev/testLogins';
import type { Preview } from '../../../tests/support/preview';
import type { Scene } from '../scene';
import { pressButtons } from '../steps';

const MODERATOR = TEST_LOGINS.moderator;

export const scenes: Scene[] = [
  {
    name: 'report-sheet',
    route: ['UserProfile', { userId: 'kenji' }],
    async prepare({ page }: Preview): Promise<void> {
      await pressButtons(page, 'Options for kenji_eats', 'Report');
      // `click` would scroll the page to reach a sheet that is still sliding in.
      await page.getByRole('radio', { name: 'Spam' }).dispatchEvent('click');
    },
  },
  { name: 'queue', login: MODERATOR, route: ['Reports'], hasNetworkStates: true },
  {
    name: 'suspend-dialog',
    login: MODERATOR,
    route: ['Reports'],
    prepare: ({ page }) => pressButtons(page, /^Suspend/),
  },
  {
    name: 'restricted',
    login: MODERATOR,
    route: ['Reports'],
    async prepare({ page }: Preview): Promise<void> {
      await page.getByRole('tab', { name: 'Restricted' }).click();
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    },
  },
  { name: 'not-a-moderator', route: ['Reports'] },
];
