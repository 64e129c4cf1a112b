import { TEST_LOGINS } from '../../../dev/testLogins';
import type { Preview } from '../../../tests/support/preview';
import type { Scene } from '../scene';

const MODERATOR = TEST_LOGINS.moderator;

export const scenes: Scene[] = [
  {
    name: 'report-sheet',
    route: ['UserProfile', { userId: 'kenji' }],
    async prepare({ page }: Preview): Promise<void> {
      await page.getByRole('button', { name: 'Options for kenji_eats' }).click();
      await page.getByRole('button', { name: 'Report' }).click();
      await page.getByRole('radio', { name: 'Spam' }).click();
    },
  },
  { name: 'queue', login: MODERATOR, route: ['Reports'], hasNetworkStates: true },
  {
    name: 'suspend-dialog',
    login: MODERATOR,
    route: ['Reports'],
    prepare: ({ page }) =>
      page
        .getByRole('button', { name: /^Suspend/ })
        .first()
        .click(),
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
];
