import { createLandscape } from './landscape';

test('draws the same landscape for the same seed', () => {
  expect(createLandscape('trip-1')).toEqual(createLandscape('trip-1'));
});

test('draws different mountains for each of 100 consecutive seeds', () => {
  const seeds = Array.from({ length: 100 }, (_, index) => `trip-${index}`);
  expect(new Set(seeds.map((seed) => createLandscape(seed).mountains)).size).toBe(100);
});
