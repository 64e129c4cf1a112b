import { TEST_LOGINS } from '../../../dev/testLogins';
import { writeDocument } from '../../../tests/support/database';
import { seedInsight } from '../../../tests/support/fixtures/insights';
import { removeModerationRecords } from '../../../tests/support/fixtures/social';
import type { Preview } from '../../../tests/support/preview';
import { createTestUser } from '../../../tests/support/users';
import type { Scene } from '../scene';
import { pressButtons, pressControl } from '../steps';

const MODERATOR = TEST_LOGINS.moderator;

/** Returns the id of the restricted user. */
async function seedRestrictions(): Promise<string> {
  const author = await createTestUser({ status: 'suspended' });
  const insight = await seedInsight(author, { status: 'hidden' });
  for (const [targetType, targetId] of [
    ['user', author.id],
    ['insight', insight.id],
  ]) {
    await writeDocument(`restrictions/${targetType}_${targetId}`, {
      targetType,
      targetId,
      targetOwnerId: author.id,
      moderatorId: 'moderator',
      createdAt: new Date(),
    });
  }
  return author.id;
}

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
  { name: 'not-a-moderator', route: ['Reports'] },
  {
    name: 'restricted-list',
    login: MODERATOR,
    route: ['Reports'],
    async prepare({ page }: Preview): Promise<void> {
      const userId = await seedRestrictions();
      await pressControl(page, 'tab', 'Restricted');
      await page
        .getByRole('button', { name: /^Restore/ })
        .first()
        .waitFor();
      await removeModerationRecords(userId);
    },
  },
];
