import sharp from 'sharp';

import { findDocuments } from '../support/database';
import { LISBON, ROME } from '../support/fixtures/cities';
import { openPreview } from '../support/preview';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waitUntil';

const toRational = (degrees) => `${Math.round(Math.abs(degrees) * 100)}/100 0/1 0/1`;

async function createJpeg(day, hour, city) {
  const gpsTags = city && {
    GPSLatitude: toRational(city.lat),
    GPSLatitudeRef: 'N',
    GPSLongitude: toRational(city.lng),
    GPSLongitudeRef: city.lng < 0 ? 'W' : 'E',
  };
  const buffer = await sharp({
    create: { width: 640, height: 480, channels: 3, background: 'teal' },
  })
    .withExif({
      IFD2: { DateTimeOriginal: `2026:05:${String(day).padStart(2, '0')} ${hour}:00:00` },
      ...(gpsTags && { IFD3: gpsTags }),
    })
    .jpeg()
    .toBuffer();
  return { name: `IMG_${day}_${hour}.jpg`, mimeType: 'image/jpeg', buffer };
}

let preview;
afterEach(() => preview?.close());

test('acceptance checks 1 to 3: JPEG files take a new account from no trips to trips and stats', async () => {
  const user = await createTestUser();
  preview = await openPreview({ login: user });
  const { page } = preview;
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  async function importFiles(files) {
    await pressButton('Import photos');
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressButton('Choose photos'),
    ]);
    await chooser.setFiles(await Promise.all(files));
  }

  await preview.navigate('Tabs', { screen: 'Profile' });
  await page.getByText('No trips yet').waitFor();
  await page.getByLabel(/^0 countries/i).waitFor();

  await importFiles([
    ...[1, 2, 3].flatMap((day) => [createJpeg(day, 10, LISBON), createJpeg(day, 11, LISBON)]),
    ...[10, 11].flatMap((day) => [createJpeg(day, 10, ROME), createJpeg(day, 11, ROME)]),
  ]);
  await page.getByText('10 photos · 2 new countries for your map').waitFor();
  await pressButton('Save 2 trips');
  await page.getByLabel(/^2 countries/i).waitFor();
  await page.getByLabel(/^2 cities/i).waitFor();

  await importFiles([createJpeg(20, 10, null)]);
  await pressButton('Needs location · 1 photo');
  await pressButton('Choose city');
  await page.getByLabel('Search cities').fill('Porto');
  await pressButton(/^Porto, .*Portugal$/);
  await pressButton('Save 1 trip');
  await page.getByLabel(/^3 cities/i).waitFor();

  const trips = await findDocuments('trips', { ownerId: user.id });
  expect(trips.map(({ title, photoCount }) => [title, photoCount]).sort()).toEqual([
    ['Lisbon', 6],
    ['Porto', 1],
    ['Rome', 4],
  ]);
  await waitUntil(async () => {
    expect(await findDocuments('photos', { ownerId: user.id, status: 'ready' })).toHaveLength(11);
  });
}, 300_000);
