import fc from 'fast-check';

import { getRouteLengthKm } from '../common';
import { buildItinerary, sortByNearestNeighbor } from './itinerary';
import { findShortestRoute } from './shortestRoute';

const SEED = { seed: 5 };
const TOLERANCE_KM = 1e-6;

const createStops = (longitudes) => longitudes.map((lng) => ({ id: String(lng), lat: 0, lng }));
const createRow = (stopCount) => createStops(Array.from({ length: stopCount }, (_, lng) => lng));
const listLongitudes = (stops) => stops.map(({ lng }) => lng);
const degrees = fc.integer({ min: 0, max: 1000 }).map((step) => step / 10000);
const createStopListArbitrary = (minLength, maxLength) =>
  fc.array(fc.record({ lat: degrees, lng: degrees }), { minLength, maxLength, size: 'max' });

function listPermutations(values) {
  if (values.length === 0) return [[]];
  return values.flatMap((value, index) =>
    listPermutations(values.toSpliced(index, 1)).map((rest) => [value, ...rest]),
  );
}

describe('buildItinerary', () => {
  test('visits the nearest remaining stop, starting at the first', () => {
    const { stopsByDay } = buildItinerary(createStops([5, 0, 9, 6, 3]), 1);
    expect(stopsByDay.map(listLongitudes)).toEqual([[5, 6, 9, 3, 0]]);
  });

  test('measures across the antimeridian', () => {
    const { stopsByDay } = buildItinerary(createStops([179, 175, -179]), 1);
    expect(stopsByDay.map(listLongitudes)).toEqual([[179, -179, 175]]);
  });

  test.each([
    [7, 3, [3, 2, 2]],
    [2, 4, [1, 1, 0, 0]],
    [0, 2, [0, 0]],
    [20, 2, [6, 6]],
  ])('spreads %i stops over %i days as %j', (stopCount, dayCount, expectedCounts) => {
    const { stopsByDay } = buildItinerary(createRow(stopCount), dayCount);
    expect(stopsByDay.map((stops) => stops.length)).toEqual(expectedCounts);
  });

  test('leaves the stops beyond six a day unscheduled', () => {
    expect(listLongitudes(buildItinerary(createRow(8), 1).unscheduledStops)).toEqual([6, 7]);
  });

  test.each([0, -1, 1.5, NaN])('refuses dayCount %d', (dayCount) => {
    expect(() => buildItinerary([], dayCount)).toThrow(RangeError);
  });
});

describe('findShortestRoute', () => {
  test('makes the detour that nearest neighbour postpones', () => {
    expect(listLongitudes(findShortestRoute(createStops([0, 1, -2, 5])))).toEqual([0, -2, 1, 5]);
  });

  test('equals brute force', () => {
    fc.assert(
      fc.property(createStopListArbitrary(1, 8), ([first, ...rest]) => {
        const lengths = listPermutations(rest).map((route) => getRouteLengthKm([first, ...route]));
        const lengthKm = getRouteLengthKm(findShortestRoute([first, ...rest]));
        expect(lengthKm).toBeCloseTo(Math.min(...lengths), 6);
      }),
      SEED,
    );
  });

  test('is never longer than nearest neighbour or the given order', () => {
    fc.assert(
      fc.property(createStopListArbitrary(0, 40), (stops) => {
        const boundKm = Math.min(...[stops, sortByNearestNeighbor(stops)].map(getRouteLengthKm));
        expect(getRouteLengthKm(findShortestRoute(stops))).toBeLessThan(boundKm + TOLERANCE_KM);
      }),
      SEED,
    );
  });

  test('keeps the first stop and every other stop', () => {
    fc.assert(
      fc.property(createStopListArbitrary(1, 40), (stops) => {
        const indexes = findShortestRoute(stops).map((stop) => stops.indexOf(stop));
        expect(indexes[0]).toBe(0);
        expect([...indexes].sort((first, second) => first - second)).toEqual([...stops.keys()]);
      }),
      SEED,
    );
  });
});
