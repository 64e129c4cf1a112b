import { findVisitedStops, isPlanOfTrip } from './visitedStops';

const TRIP = { cityIds: ['lisbon'], startDate: '2026-05-01', endDate: '2026-05-06' };
const ITEM = { insightId: null, placeName: 'Sé', lat: 38.7149, lng: -9.1349 };
const PHOTO = { mediaId: 'm', lat: 38.71, lng: -9.13, status: 'ready', isCityCorrected: false };

test.each([
  ['lisbon', '2026-04-29', true],
  ['lisbon', '2026-04-28', false],
  ['lisbon', '2026-05-06', true],
  ['lisbon', '2026-05-07', false],
  ['lisbon', null, false],
  ['porto', '2026-05-01', false],
])('a 3-day plan in %s from %s overlaps the trip: %s', (cityId, startDate, isExpected) => {
  expect(isPlanOfTrip({ city: { id: cityId }, startDate, days: 3 }, TRIP)).toBe(isExpected);
});

test('matches a photo at the largest rounding error', () => {
  expect(findVisitedStops([ITEM], [PHOTO])).toEqual([
    { item: ITEM, photoCount: 1, photoMediaIds: ['m'] },
  ]);
});

test.each([
  ['a distant photo', { lat: 38.73 }],
  ['a photo without coordinates', { lat: null, lng: null }],
  ['a photo placed by hand', { isCityCorrected: true }],
])('ignores %s', (_, fields) => {
  expect(findVisitedStops([ITEM], [{ ...PHOTO, ...fields }])).toEqual([]);
});

test('does not attach a photo that is still uploading', () => {
  expect(findVisitedStops([ITEM], [{ ...PHOTO, status: 'uploading' }])[0].photoMediaIds).toEqual(
    [],
  );
});
