import { groupIntoJourneys, takeImportBatch } from './journeys';

const buildJourneys = (photoCounts) => photoCounts.map((count) => Array(count).fill('photo'));

test.each([
  ['whole journeys while they fit', [120, 80, 1], 200],
  ['no part of a later journey', [120, 81, 1], 120],
  ['the first 200 photos of a larger journey', [450, 10], 200],
  ['nothing without journeys', [], 0],
])('a batch takes %s', (_, photoCounts, expectedLength) => {
  expect(takeImportBatch(buildJourneys(photoCounts))).toHaveLength(expectedLength);
});

const buildDailyPhotos = (name, firstDay, dayCount) =>
  Array.from({ length: dayCount }, (_, index) => ({
    takenAt: Date.UTC(2020, 0, firstDay + index),
    countryCode: 'IT',
    city: { name },
  }));

test('finds the journey within a long residence abroad', () => {
  const journey = buildDailyPhotos('Rome', 41, 3);
  const photos = [
    ...buildDailyPhotos('Milan', 1, 40),
    ...journey,
    ...buildDailyPhotos('Milan', 44, 40),
  ];
  expect(groupIntoJourneys(photos)).toEqual([journey]);
});

test('keeps repeated holidays in one city', () => {
  const photos = [1, 366, 731].flatMap((firstDay) => buildDailyPhotos('Rome', firstDay, 30));
  expect(groupIntoJourneys(photos)).toHaveLength(3);
});

test('still skips a residence after the journey within it is imported', () => {
  const photos = [...buildDailyPhotos('Milan', 1, 40), ...buildDailyPhotos('Milan', 50, 40)];
  expect(groupIntoJourneys(photos)).toEqual([]);
});
