import fc from 'fast-check';

import { isInBoundingBox, toBoundingBox, wrapLongitude } from '../geo';
import { computeMapTileIds, splitViewport, VIEWPORT_MAX_TILE_COUNT } from './mapTiles';

const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
const deltaArbitrary = fc.integer({ min: -120, max: 90 }).map((exponent) => 2 ** (exponent / 10));
const regionArbitrary = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
  lng: fc.integer({ min: -18000, max: 18000 }).map((value) => value / 100),
  latDelta: deltaArbitrary,
  lngDelta: deltaArbitrary,
});

test('covers every coordinate of a viewport with a tile of the section that holds it', () => {
  const offsetArbitrary = createNumber(-0.5, 0.5);
  const property = fc.property(
    regionArbitrary,
    offsetArbitrary,
    offsetArbitrary,
    (region, x, y) => {
      const viewport = toBoundingBox(region);
      const coordinate = {
        lat: region.lat + y * region.latDelta,
        lng: wrapLongitude(region.lng + x * region.lngDelta),
      };
      fc.pre(isInBoundingBox(coordinate, viewport));
      const section = splitViewport(viewport).find(({ bbox }) => isInBoundingBox(coordinate, bbox));
      expect(section.tileIds).toContain(computeMapTileIds(coordinate)[section.levelKey]);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 2000 });
});

test('needs a bounded number of tiles at any zoom', () => {
  const property = fc.property(regionArbitrary, (region) => {
    for (const { tileIds } of splitViewport(toBoundingBox(region))) {
      expect(tileIds.length).toBeLessThanOrEqual(VIEWPORT_MAX_TILE_COUNT);
    }
  });
  fc.assert(property, { seed: 4, numRuns: 1000 });
});

test('splits a viewport at the antimeridian', () => {
  expect(splitViewport([177, -20, -178, -15]).map(({ bbox }) => bbox)).toEqual([
    [177, -20, 180, -15],
    [-180, -20, -178, -15],
  ]);
});
