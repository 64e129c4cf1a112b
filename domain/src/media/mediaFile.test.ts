import { fitImageSize } from './imageEncoding';
import { getMediaLimitMessage } from './mediaFile';
import { isOwnMediaId } from './mediaId';

const MEGABYTE = 1024 * 1024;

test.each([
  [{ type: 'photo', sizeBytes: 25 * MEGABYTE }, null],
  [{ type: 'photo', sizeBytes: 25 * MEGABYTE + 1 }, 'a is too large. Photos can be up to 25 MB.'],
  [{ type: 'video', sizeBytes: 100 * MEGABYTE, durationSeconds: 60.04 }, null],
  [{ type: 'video', sizeBytes: 100 * MEGABYTE + 1 }, 'a is too large. Videos can be up to 100 MB.'],
  [{ type: 'video', durationSeconds: 61 }, 'a is too long. Videos can be up to 60 seconds.'],
])('the limit message of %j is %p', (file, expectedMessage) => {
  expect(getMediaLimitMessage({ name: 'a', ...file })).toBe(expectedMessage);
});

test.each([
  [4032, 3024, 1600, 1200],
  [800, 600, 800, 600],
  [1, 20000, 1, 1600],
])('fits %d by %d pixels into %d by %d', (width, height, expectedWidth, expectedHeight) => {
  expect(fitImageSize({ width, height }, 1600)).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});

test.each([
  [`public/ada/${'a'.repeat(32)}`, true],
  [`private/ada/${'a'.repeat(32)}`, false],
  [`public/adam/${'a'.repeat(32)}`, false],
  [`public/ada/../bob/${'a'.repeat(32)}`, false],
])("%s is one of ada's public ids: %p", (mediaId, isOwn) => {
  expect(isOwnMediaId(mediaId, 'ada', 'public')).toBe(isOwn);
});
