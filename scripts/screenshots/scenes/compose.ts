import sharp from 'sharp';

import { setMediaFault } from '../../../dev/fakes/mediaFaults';
import type { Preview } from '../../../tests/support/preview';
import { createTestUser } from '../../../tests/support/users';
import type { Scene } from '../scene';
import { discardRefusalErrors, pressButtons, signIn } from '../steps';

const LISBON = { id: '2267057', name: 'Lisbon', countryCode: 'PT', lat: 38.73, lng: -9.15 };
const PLACE = { placeName: 'Cervejaria Ramiro', lat: 38.7206, lng: -9.1357, category: 'food' };
const PREFILLED: [string, object] = ['ComposeInsight', { city: LISBON, place: PLACE }];

async function submitShortStory(preview: Preview): Promise<void> {
  await preview.page.getByLabel('Title').fill('Order every small plate');
  await preview.page.getByLabel('Your story').fill('So good!!!');
  await preview.page.getByRole('radio', { name: '4 stars' }).click();
  await pressButtons(preview.page, 'Post');
}

async function failUpload(preview: Preview): Promise<void> {
  const { page } = preview;
  const { id: uid, email } = await createTestUser();
  await setMediaFault({ uid, isRefusing: true });
  await signIn(page, email);
  await preview.navigate(...PREFILLED);
  const create = { width: 400, height: 400, channels: 3, background: 'skyblue' } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(preview.page, /Add photos or videos/);
  await (await fileChooser).setFiles({ name: 'sky.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Retry photo 1' }).waitFor();
  discardRefusalErrors(preview);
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
      await pressButtons(preview.page, /Choose a place/);
      await preview.page.getByText('Posted by travelers').waitFor();
    },
  },
  {
    name: 'place-name',
    route: ['ComposeInsight'],
    prepare: async (preview: Preview): Promise<void> => {
      await pressButtons(preview.page, /Choose a place/);
      await pressButtons(preview.page, /Use current location/);
      await preview.page.getByText('Lisbon, Portugal').waitFor();
    },
  },
  {
    name: 'draft-conflict',
    route: ['ComposeInsight'],
    prepare: async (preview: Preview): Promise<void> => {
      await preview.page.getByLabel('Title').fill('深夜まで開いている、路地裏の小さなラーメン屋');
      await pressButtons(preview.page, 'Close');
      await pressButtons(preview.page, /^Save draft/);
      await preview.navigate(...PREFILLED);
    },
  },
  { name: 'edit-unavailable', route: ['ComposeInsight', { insightId: 'missing' }] },
  {
    name: 'place-location-refused',
    route: ['ComposeInsight'],
    async prepare({ page }: Preview): Promise<void> {
      await page.evaluate("wayleafPreview.dependencies.device.location.setPermission('blocked')");
      await pressButtons(page, /Choose a place/, /Use current location/);
    },
  },
];
