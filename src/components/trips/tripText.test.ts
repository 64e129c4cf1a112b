import { formatTripFacts } from './tripText';

const TRIP = {
  startDate: '2026-05-10',
  endDate: '2026-05-11',
  cities: [{ name: 'Rome' }],
  cityIds: ['rome'],
  photoCount: 3,
};

test.each([
  ['names the only city', 'Spring', 'May 10 – 11, 2026 · Rome · 3 photos'],
  ['omits a city that is the title', 'Rome', 'May 10 – 11, 2026 · 3 photos'],
])('formatTripFacts %s', (_, title, expected) => {
  expect(formatTripFacts({ ...TRIP, title })).toBe(expected);
});
