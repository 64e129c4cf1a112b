import { toInstant } from './timeZones';

test("uses the solar time for a zone that the phone's Intl does not know", () => {
  const clues = { utcOffset: null, timeZone: 'Europe/Unknown', lng: 30.5 };
  expect(toInstant('2026-05-01T09:30:00', clues)).toBe(Date.parse('2026-05-01T07:30:00Z'));
});
