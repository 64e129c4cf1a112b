import sharp from 'sharp';

import { setMediaFault } from '../../../dev/fakes/mediaFaults';
import { TEST_PASSWORD } from '../../../dev/testLogins';
import type { Preview } from '../../../tests/support/preview';
import { createTestUser } from '../../../tests/support/users';
import type { Scene } from '../scene';

const LISBON = { id: '2267057', name: 'Lisbon', countryCode: 'PT', lat: 38.73, lng: -9.15 };
const PLACE = { placeName: 'Cervejaria Ramiro', lat: 38.7206, lng: -9.1357, category: 'food' };
const PREFILLED: [string, object] = ['ComposeInsight', { city: LISBON, place: PLACE }];

async function pressButton({ page }: Preview, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).filter({ visible: true }).last().click();
}

async function submitShortStory(preview: Preview): Promise<void> {
  await preview.page.getByLabel('Title').fill('Order every small plate');
  await preview.page.getByLabel('Your story').fill('So good!!!');
  await preview.page.getByRole('radio', { name: '4 stars' }).click();
  await pressButton(preview, /^Post$/);
}

async function failUpload(preview: Preview): Promise<void> {
  const { page } = preview;
  const { id: uid, email } = await createTestUser();
  await setMediaFault({ uid, isRefusing: true });
  await page.evaluate(`wayleafPreview.signIn('${email}', '${TEST_PASSWORD}')`);
  await page.getByText('Plans').first().waitFor();
  await preview.navigate(...PREFILLED);
  const create = { width: 400, height: 400, channels: 3, background: 'skyblue' } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(preview, 'Add photos or videos');
  await (await fileChooser).setFiles({ name: 'sky.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Retry photo 1' }).waitFor();
  // Chromium logs the refusal, which this scene causes on purpose.
  preview.errors = preview.errors.filter((error) => !error.includes('status of 403'));
}

export const scenes: Scene[] = [
  { name: 'new', route: ['ComposeInsight'] },
  { name: 'edit', route: ['ComposeInsight', { insightId: 'insight-2' }], hasNetworkStates: true },
  { name: 'short-story', route: PREFILLED, prepare: submitShortStory },
  { name: 'upload-failed', login: null, prepare: failUpload },
  {
    name: 'place-search',
    route: ['ComposeInsight', { city: LISBON }],
    prepare: async (preview: Preview): Promise<void> => {
      await pressButton(preview, 'Choose a place');
      await preview.page.getByText('Posted by travelers').waitFor();
    },
  },
  {
    name: 'place-name',
    route: ['ComposeInsight'],
    prepare: async (preview: Preview): Promise<void> => {
      await pressButton(preview, 'Choose a place');
      await pressButton(preview, 'Use current location');
      await preview.page.getByText('Lisbon, Portugal').waitFor();
    },
  },
  {
    name: 'draft-conflict',
    route: ['ComposeInsight'],
    prepare: async (preview: Preview): Promise<void> => {
      await preview.page.getByLabel('Title').fill('深夜まで開いている、路地裏の小さなラーメン屋');
      await pressButton(preview, 'Close');
      await pressButton(preview, 'Save draft');
      await preview.navigate(...PREFILLED);
    },
  },
];
