import { formatPostAge, formatVideoDuration, formatVisit } from './insightText';

test.each([
  ['2026-06-01T12:00:30Z', 'just now'],
  ['2026-06-01T11:59:00Z', '1 minute ago'],
  ['2026-05-30T11:00:00Z', '2 days ago'],
  ['2026-05-17T12:00:00Z', '2 weeks ago'],
  ['2025-05-01T12:00:00Z', '1 year ago'],
])('formats the age of a post from %s as "%s"', (createdAt, expected) => {
  expect(formatPostAge(Date.parse(createdAt), Date.parse('2026-06-01T12:00:00Z'))).toBe(expected);
});

test.each([
  [0.3, '0:01'],
  [12, '0:12'],
  [59.7, '1:00'],
])('formats a duration of %d seconds as %s', (seconds, expected) => {
  expect(formatVideoDuration(seconds)).toBe(expected);
});

test('names the month of a visit', () => {
  expect(formatVisit('2026-05')).toBe('Was here in May 2026');
});
