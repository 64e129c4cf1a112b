import { TEST_PASSWORD } from '../../../dev/testLogins';
import { writeDocument } from '../../../tests/support/database';
import type { Preview } from '../../../tests/support/preview';
import { createTestUser } from '../../../tests/support/users';
import type { Scene } from '../scene';
import { fillField, pressButtons, signIn } from '../steps';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** The record has no `mediaId`, so no function prepares an archive for it. */
function createExportScene(status: string, expectedText: string): Scene {
  async function openExport({ page, navigate }: Preview): Promise<void> {
    const { id, email } = await createTestUser();
    await writeDocument(`dataExports/${id}`, {
      status,
      progress: 0.4,
      sizeBytes: 1_284_000_000,
      requestedAt: new Date(),
      expiresAt: new Date(Date.now() + WEEK_MS),
    });
    await signIn(page, email);
    await navigate('ExportData');
    await page.getByText(expectedText).waitFor();
  }
  return { name: `export-${status}`, login: null, prepare: openExport };
}

async function openConfirmation({ page }: Preview): Promise<void> {
  await pressButtons(page, 'Delete my account');
  await fillField(page, 'Current password', TEST_PASSWORD);
  await pressButtons(page, 'Confirm');
  await page.getByText('Delete your account for good?').waitFor();
}

export const scenes: Scene[] = [
  { name: 'export', route: ['ExportData'], hasNetworkStates: true },
  createExportScene('preparing', 'Preparing your archive'),
  createExportScene('ready', 'Your archive is ready'),
  createExportScene('failed', "We couldn't finish your archive"),
  { name: 'delete', route: ['DeleteAccount'] },
  { name: 'delete-confirm', route: ['DeleteAccount'], prepare: openConfirmation },
];
