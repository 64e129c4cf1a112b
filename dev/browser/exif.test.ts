import { parsePhotoMetadata } from '@wayleaf/domain';
import sharp from 'sharp';

import { createJpeg } from '../../tests/support/mediaFiles';
import { readExif } from './exif';

test('reads the capture time, offset and position of a JPEG file', async () => {
  const bytes = await sharp(await createJpeg())
    .withExif({
      IFD2: { DateTimeOriginal: '2026:05:01 09:30:00', OffsetTimeOriginal: '+01:00' },
      IFD3: {
        GPSLatitude: '38/1 45/1 0/1',
        GPSLatitudeRef: 'N',
        GPSLongitude: '9/1 7/1 30/1',
        GPSLongitudeRef: 'W',
      },
    })
    .toBuffer();
  expect(parsePhotoMetadata(await readExif(bytes))).toMatchObject({
    localDateTime: '2026-05-01T09:30:00',
    utcOffset: '+01:00',
    lat: 38.75,
    lng: -9.125,
  });
});

test('returns null for a file that is not an image', async () => {
  expect(await readExif(Buffer.from('not an image'))).toBeNull();
});
