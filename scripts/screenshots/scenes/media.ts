import { randomBytes } from 'node:crypto';

import { formatMediaId } from '@wayleaf/domain';
import sharp from 'sharp';

import { setMediaFault } from '../../../dev/fakes/mediaFaults';
import { createTestId, writeDocument } from '../../../tests/support/database';
import type { Preview } from '../../../tests/support/preview';
import { createTestUser } from '../../../tests/support/users';
import type { Scene } from '../scene';
import { discardRefusalErrors, pressButtons, signIn } from '../steps';

const FILE_NAMES = [
  'IMG_4471.jpg',
  'Sunset from the Miradouro da Senhora do Monte (edited copy).jpg',
  'IMG_4473.jpg',
  'IMG_4478.jpg',
  'IMG_4480.jpg',
];

async function drawPhoto(index: number): Promise<string> {
  const hue = index * 70;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="200">
    <rect width="200" height="200" fill="hsl(${hue},70%,80%)"/>
    <path d="M0 200V150L80 70 200 160V200Z" fill="hsl(${hue},35%,40%)"/></svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** Signs in as a new user whose stored queue holds five photos. */
async function openUploads(
  { page, navigate }: Preview,
  { isWifiOnly = false, isRefusing = false, delayMs = 0 },
): Promise<void> {
  const { id: uid, email } = await createTestUser();
  await setMediaFault({ uid, isRefusing, delayMs });
  const uploads = await Promise.all(
    FILE_NAMES.map(async (name, index) => {
      const photoId = createTestId();
      const mediaId = formatMediaId('private', uid, randomBytes(16).toString('hex'));
      await writeDocument(`photos/${photoId}`, { ownerId: uid, mediaId, status: 'uploading' });
      return { photoId, mediaId, name, uri: await drawPhoto(index), assetId: null };
    }),
  );
  await page.evaluate((entries) => void Object.assign(localStorage, entries), {
    [`account:${uid}:uploadQueue`]: JSON.stringify(uploads),
    [`account:${uid}:wifiOnlyUploads`]: String(isWifiOnly),
  });
  await signIn(page, email);
  await navigate('Uploads');
  await page.getByText(FILE_NAMES[0], { exact: true }).waitFor();
}

async function openFailedUploads(preview: Preview): Promise<void> {
  await openUploads(preview, { isRefusing: true });
  await preview.page.getByText("5 photos didn't upload").last().waitFor();
  discardRefusalErrors(preview);
}

async function openStopDialog(preview: Preview): Promise<void> {
  await openFailedUploads(preview);
  await preview.page.getByLabel(`Stop uploading ${FILE_NAMES[0]}`).click();
}

export const scenes: Scene[] = [
  { name: 'uploads-empty', route: ['Uploads'] },
  {
    name: 'uploads-in-progress',
    login: null,
    prepare: (preview) => openUploads(preview, { delayMs: 15_000 }),
  },
  {
    name: 'uploads-waiting-for-wifi',
    login: null,
    prepare: (preview) => openUploads(preview, { isWifiOnly: true }),
  },
  { name: 'uploads-failed', login: null, prepare: openFailedUploads },
  { name: 'uploads-stop-dialog', login: null, prepare: openStopDialog },
  {
    name: 'profile-uploads-failed',
    login: null,
    async prepare(preview: Preview): Promise<void> {
      await openFailedUploads(preview);
      await pressButtons(preview.page, 'Back');
    },
  },
];
