import { buildPhotoRows } from './photoRows';

const createPhoto = (id, date) => ({ id, localDateTime: date && `${date}T09:00:00`, city: null });

function describeRows(photos, options) {
  return buildPhotoRows(photos, { storyDates: [], hasNextPage: false, ...options }).map((row) =>
    row.type === 'day' ? row.day.date : row.photos.map((photo) => photo.id).join(''),
  );
}

test('puts three photos in a row under their day', () => {
  const photos = [...'abcde'].map((id) => createPhoto(id, '2026-05-01'));
  expect(describeRows(photos)).toEqual(['2026-05-01', 'abc', 'de']);
});

test('ends a day with two rows of two instead of a single photo', () => {
  const photos = [...'abcdefg'].map((id) => createPhoto(id, '2026-05-01'));
  expect(describeRows(photos)).toEqual(['2026-05-01', 'abc', 'de', 'fg']);
});

test('gives a day one heading when a flight crosses the date line', () => {
  const photos = [
    createPhoto('a', '2026-05-02'),
    createPhoto('b', '2026-05-01'),
    createPhoto('c', '2026-05-02'),
  ];
  expect(describeRows(photos)).toEqual(['2026-05-01', 'b', '2026-05-02', 'ac']);
});

test('includes a day that has a story and no photos', () => {
  const rows = describeRows([createPhoto('a', '2026-05-01')], { storyDates: ['2026-05-02'] });
  expect(rows).toEqual(['2026-05-01', 'a', '2026-05-02']);
});

test('omits a story that lies after the loaded pages', () => {
  const options = { storyDates: ['2026-05-02'], hasNextPage: true };
  expect(describeRows([createPhoto('a', '2026-05-01')], options)).toEqual(['2026-05-01', 'a']);
});
