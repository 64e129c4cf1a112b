import { takeImportBatch } from './journeys';

const buildJourneys = (photoCounts) => photoCounts.map((count) => Array(count).fill('photo'));

test.each([
  ['whole journeys while they fit', [120, 80, 1], 200],
  ['no part of a later journey', [120, 81, 1], 120],
  ['the first 200 photos of a larger journey', [450, 10], 200],
  ['nothing without journeys', [], 0],
])('a batch takes %s', (_, photoCounts, expectedLength) => {
  expect(takeImportBatch(buildJourneys(photoCounts))).toHaveLength(expectedLength);
});
