import fc from 'fast-check';

import { fitRegion, isInBoundingBox, toBoundingBox, toRegion, WORLD_REGION } from './region';

test('fits Tokyo and Honolulu across the Pacific', () => {
  const region = fitRegion([
    { lat: 36, lng: 140 },
    { lat: 21, lng: -158 },
  ]);
  expect(region).toMatchObject({ lat: 28.5, lng: 171, lngDelta: expect.closeTo(86.8) });
});

test('fits a single coordinate with the minimum delta', () => {
  expect(fitRegion([{ lat: 1, lng: 2 }], 0.5)).toEqual({
    lat: 1,
    lng: 2,
    latDelta: 0.5,
    lngDelta: 0.5,
  });
});

test('fits no coordinates to the world', () => {
  expect(fitRegion([])).toEqual(WORLD_REGION);
});

test('a fitted region contains every coordinate', () => {
  const coordinate = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(fc.array(coordinate, { minLength: 1 }), (coordinates) => {
      const bbox = toBoundingBox(fitRegion(coordinates));
      return coordinates.every((point) => isInBoundingBox(point, bbox));
    }),
    { seed: 1 },
  );
});

test('converts a box across the antimeridian to a positive delta', () => {
  expect(toRegion([177, -20, -178, -16])).toEqual({
    lat: -18,
    lng: 179.5,
    latDelta: 4,
    lngDelta: 5,
  });
});

test.each([
  [178, true],
  [-179, true],
  [0, false],
])('a box from 177 to -178 contains longitude %d: %s', (lng, isExpected) => {
  expect(isInBoundingBox({ lat: -18, lng }, [177, -20, -178, -16])).toBe(isExpected);
});
