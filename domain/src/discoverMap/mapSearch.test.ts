import { expandRegion, mergeMapCache } from './mapSearch';

const SEARCH = { bbox: [0, 0, 10, 10], category: null };
const INSIDE = { id: 'inside', lat: 5, lng: 5, category: 'food' };
const OUTSIDE = { id: 'outside', lat: 50, lng: 5, category: 'food' };

describe('expandRegion', () => {
  test('adds latitude for a portrait screen', () => {
    const region = { lat: 0, lng: 0, latDelta: 1, lngDelta: 1 };
    expect(expandRegion(region, 0.5)).toEqual({ lat: 0, lng: 0, latDelta: 2, lngDelta: 1 });
  });

  test('adds longitude where meridians converge', () => {
    const region = { lat: 60, lng: 0, latDelta: 1, lngDelta: 1 };
    expect(expandRegion(region, 1).lngDelta).toBeCloseTo(2);
  });
});

describe('mergeMapCache', () => {
  test('drops an insight that the search covered but did not return', () => {
    expect(mergeMapCache([INSIDE, OUTSIDE], [], SEARCH)).toEqual([OUTSIDE]);
  });

  test('keeps insights of a category that was not searched', () => {
    expect(mergeMapCache([INSIDE], [], { ...SEARCH, category: 'art' })).toEqual([INSIDE]);
  });

  test('replaces an insight that moved into the viewport', () => {
    const movedInsight = { ...OUTSIDE, lat: 5 };
    expect(mergeMapCache([OUTSIDE], [movedInsight], SEARCH)).toEqual([movedInsight]);
  });

  test('holds at most 100 insights', () => {
    const cachedInsights = Array.from({ length: 100 }, (_, id) => ({ ...OUTSIDE, id }));
    expect(mergeMapCache(cachedInsights, [INSIDE], SEARCH)).toHaveLength(100);
  });
});
