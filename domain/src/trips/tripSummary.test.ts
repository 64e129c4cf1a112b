import fc from 'fast-check';

import { deriveTripSummary } from './tripSummary';

const LISBON = { id: 'lisbon', name: 'Lisbon', countryCode: 'PT', lat: 38.73, lng: -9.15 };
const PORTO = { id: 'porto', name: 'Porto', countryCode: 'PT', lat: 41.15, lng: -8.61 };
const ROME = { id: 'rome', name: 'Rome', countryCode: 'IT', lat: 41.89, lng: 12.51 };

function createPhoto(day, city, fields = {}) {
  return {
    id: `photo${day}`,
    mediaId: `media${day}`,
    localDateTime: `2026-05-0${day}T12:00:00`,
    takenAt: day,
    countryCode: city?.countryCode ?? null,
    city,
    ...fields,
  };
}

const PHOTOS = [
  createPhoto(1, LISBON),
  createPhoto(2, LISBON),
  createPhoto(3, PORTO),
  createPhoto(4, LISBON),
];

test('spans the local dates of the photos', () => {
  expect(deriveTripSummary(PHOTOS)).toMatchObject({
    startDate: '2026-05-01',
    endDate: '2026-05-04',
  });
});

test('records the instants of the first and the last photo', () => {
  expect(deriveTripSummary([...PHOTOS].reverse()).timeRange).toEqual({ from: 1, to: 4 });
});

test('repeats a city in the route only after a visit to another city', () => {
  expect(deriveTripSummary(PHOTOS)).toMatchObject({
    cities: [LISBON, PORTO, LISBON],
    cityIds: ['lisbon', 'porto'],
  });
});

test('counts the country of a photo that has no city', () => {
  const summary = deriveTripSummary([createPhoto(1, null, { countryCode: 'MA' })]);
  expect(summary).toMatchObject({ countryCodes: ['MA'], cities: [] });
});

test('keeps the chosen cover while its photo remains', () => {
  expect(deriveTripSummary(PHOTOS, { coverPhotoId: 'photo3' }).coverMediaId).toBe('media3');
});

test('uses the first photo as the cover when the chosen one is gone', () => {
  expect(deriveTripSummary(PHOTOS, { coverPhotoId: 'photo9' }).coverMediaId).toBe('media1');
});

test('keeps only the dates when the last photo is removed', () => {
  expect(deriveTripSummary([], deriveTripSummary(PHOTOS))).toEqual({
    startDate: '2026-05-01',
    endDate: '2026-05-04',
    timeRange: null,
    countryCodes: [],
    cityIds: [],
    cities: [],
    coverPhotoId: null,
    coverMediaId: null,
    photoCount: 0,
  });
});

describe('a trip with a manual route', () => {
  const manualRoute = { startDate: '2026-05-02', endDate: '2026-05-08', cities: [ROME, LISBON] };

  test('adds the dates and cities of its photos', () => {
    expect(deriveTripSummary(PHOTOS, { manualRoute })).toMatchObject({
      startDate: '2026-05-01',
      endDate: '2026-05-08',
      cities: [ROME, LISBON, PORTO],
    });
  });

  test('returns to the entered dates and cities when its photos are removed', () => {
    const trip = { manualRoute, ...deriveTripSummary(PHOTOS, { manualRoute }) };
    expect(deriveTripSummary([], trip)).toMatchObject(manualRoute);
  });
});

test('drops return visits from a route of more than 500 stops', () => {
  const photos = Array.from({ length: 600 }, (_, index) =>
    createPhoto(1, index % 2 ? PORTO : LISBON, { takenAt: index }),
  );
  const lastPhoto = createPhoto(2, ROME, { takenAt: 600 });
  expect(deriveTripSummary([...photos, lastPhoto]).cities).toEqual([LISBON, PORTO, ROME]);
});

test('derives the same summary from any order of photos', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(PHOTOS, { minLength: PHOTOS.length }), (photos) => {
      expect(deriveTripSummary(photos)).toEqual(deriveTripSummary(PHOTOS));
    }),
    { seed: 1 },
  );
});
