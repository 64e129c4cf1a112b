import { formatLocalTime } from './localTime';

test.each([
  ['Asia/Tokyo', '00:14'],
  ['Asia/Kathmandu', '20:59'],
  ['Europe/Lisbon', '16:14'],
])('formats 15:14 UTC in July for %s as %s', (timeZone, expected) => {
  expect(formatLocalTime(new Date('2026-07-01T15:14:00Z'), timeZone)).toBe(expected);
});

test('returns null for a time zone that the runtime does not know', () => {
  expect(formatLocalTime(new Date(0), 'Europe/Atlantis')).toBeNull();
});
