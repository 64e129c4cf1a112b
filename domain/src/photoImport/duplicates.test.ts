import { buildSelectedPhoto } from '../../../tests/support/fixtures/photoImport';
import { createDraftPhoto } from './draftPhoto';
import { removeDuplicatePhotos } from './duplicates';

const CAPTURE = { DateTimeOriginal: '2026:05:01 09:30:00', Model: 'Pixel 8' };
const GPS = { GPSLatitude: 38.72, GPSLongitude: -9.14 };
const original = { fileName: 'IMG_1.jpg', exif: { ...CAPTURE, ...GPS } };

function listKeptFileNames(...files) {
  const photos = files.map((file) => createDraftPhoto(file.fileName, buildSelectedPhoto(file)));
  return removeDuplicatePhotos(photos).map(({ fileName }) => fileName);
}

test.each([
  ['resized', { width: 1024, height: 768, byteCount: 200_000 }],
  ['without GPS data', { exif: CAPTURE, byteCount: 2_999_000 }],
])('keeps the original, not a copy that is %s', (_, fields) => {
  const copy = { ...original, fileName: 'copy.jpg', ...fields };
  expect(listKeptFileNames(copy, original)).toEqual(['IMG_1.jpg']);
});

test('skips a renamed copy', () => {
  expect(listKeptFileNames(original, { ...original, fileName: 'IMG_1 (1).jpg' })).toEqual([
    'IMG_1.jpg',
  ]);
});

test('recognises a picked file in the library, which reports no byte count', () => {
  expect(
    listKeptFileNames(original, { ...original, fileName: 'IMG_1.HEIC', byteCount: null }),
  ).toEqual(['IMG_1.jpg']);
});

test('keeps burst shots that differ in the fraction of a second', () => {
  const first = { fileName: 'a.jpg', exif: { ...CAPTURE, SubSecTimeOriginal: '120' } };
  const second = { fileName: 'b.jpg', exif: { ...CAPTURE, SubsecTimeOriginal: '370' } };
  expect(listKeptFileNames(first, second)).toEqual(['a.jpg', 'b.jpg']);
});

test('keeps burst shots of a camera that records whole seconds', () => {
  const second = { ...original, fileName: 'IMG_2.jpg', byteCount: 3_100_000 };
  expect(listKeptFileNames(original, second)).toEqual(['IMG_1.jpg', 'IMG_2.jpg']);
});

test('keeps different photos that have no date', () => {
  expect(listKeptFileNames({ fileName: 'a.png' }, { fileName: 'b.png' })).toEqual([
    'a.png',
    'b.png',
  ]);
});
