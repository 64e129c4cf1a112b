import fc from 'fast-check';

import { parseEditDateTime, parsePhotoMetadata } from './photoMetadata';

describe('coordinates', () => {
  test.each([
    ['unsigned, as on iOS', 33.92, 9.14],
    ['signed, as on Android', -33.92, -9.14],
  ])('applies S and W once to values that are %s', (_, GPSLatitude, GPSLongitude) => {
    const exif = { GPSLatitude, GPSLatitudeRef: 'S', GPSLongitude, GPSLongitudeRef: 'W' };
    expect(parsePhotoMetadata(exif)).toMatchObject({ lat: -33.92, lng: -9.14 });
  });

  test.each([[[38, 30, 0]], ['38/1,30/1,0/1'], ['38.5']])(
    'reads the latitude %j',
    (GPSLatitude) => {
      expect(parsePhotoMetadata({ GPSLatitude, GPSLongitude: 9 }).lat).toBe(38.5);
    },
  );

  test.each([
    [0, 0],
    [null, null],
    [NaN, 9],
    [91, 9],
    [38, 181],
    [38, ''],
    [38, undefined],
  ])('has no position for %p, %p', (GPSLatitude, GPSLongitude) => {
    const metadata = parsePhotoMetadata({ GPSLatitude, GPSLongitude });
    expect(metadata).toMatchObject({ lat: null, lng: null });
  });

  test('keeps a position on the prime meridian', () => {
    const exif = { GPSLatitude: 51.48, GPSLongitude: 0, GPSLongitudeRef: 'W' };
    expect(parsePhotoMetadata(exif)).toMatchObject({ lat: 51.48, lng: 0 });
  });
});

describe('capture time', () => {
  test.each([
    ['2025:03:04 18:20:00', null],
    ['2025:03:04 18:20:00\0', null],
    ['2025:03:04 18:20:00+0000', '+00:00'],
    ['2025:03:04 18:20:00.27-05:30', '-05:30'],
    ['2025-03-04T18:20:00', null],
    ['2025-03-04T18:20:00Z', '+00:00'],
  ])('keeps the wall-clock time of %j', (DateTimeOriginal, utcOffset) => {
    const metadata = parsePhotoMetadata({ DateTimeOriginal });
    expect(metadata).toMatchObject({ localDateTime: '2025-03-04T18:20:00', utcOffset });
  });

  test.each([
    '0000:00:00 00:00:00',
    '    :  :     :  :  ',
    '',
    '2025:02:29 10:00:00',
    '2025:03:04 25:00:00',
  ])('has no date for %j', (DateTimeOriginal) => {
    expect(parsePhotoMetadata({ DateTimeOriginal }).localDateTime).toBeNull();
  });

  test('prefers OffsetTimeOriginal to OffsetTime', () => {
    const exif = {
      DateTimeOriginal: '2025:03:04 18:20:00',
      OffsetTime: '+01:00',
      OffsetTimeOriginal: '+09:00',
    };
    expect(parsePhotoMetadata(exif).utcOffset).toBe('+09:00');
  });

  test('treats the edit time as a suggestion only', () => {
    const exif = { DateTime: '2025:03:04 18:20:00' };
    expect(parsePhotoMetadata(exif).localDateTime).toBeNull();
    expect(parseEditDateTime(exif)).toBe('2025-03-04T18:20:00');
  });
});

test('returns nulls without tags', () => {
  expect(parsePhotoMetadata(null)).toEqual({
    localDateTime: null,
    utcOffset: null,
    lat: null,
    lng: null,
  });
});

test('returns a valid value or null for any malformed tags', () => {
  const value = fc.oneof(fc.anything(), fc.string({ size: 'xlarge' }), fc.double());
  const tagNames = [
    'DateTimeOriginal',
    'OffsetTimeOriginal',
    'GPSLatitude',
    'GPSLatitudeRef',
    'GPSLongitude',
  ];
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...tagNames), value), (exif) => {
      const { localDateTime, lat, lng } = parsePhotoMetadata(exif);
      expect(localDateTime).toBeNull();
      expect(Math.abs(lat ?? 0)).toBeLessThanOrEqual(90);
      expect(Math.abs(lng ?? 0)).toBeLessThanOrEqual(180);
    }),
    { seed: 20260501, numRuns: 500 },
  );
});
