import { COUNTRIES } from '@wayleaf/domain';

import { getCountryPolygons } from './countryOutlines';
import { findSmallCountryPoint, getWorldPath, projectOnWorld, WORLD_SIZE } from './worldProjection';

test('the outline of France has no part in the Americas', () => {
  const lngs = getCountryPolygons('FR')
    .flat(2)
    .map(({ lng }) => lng);
  expect(Math.min(...lngs)).toBeGreaterThan(-6);
});

test('marks Singapore with a dot', () => {
  const { x, y } = projectOnWorld({ lat: 1.35, lng: 103.82 });
  expect(findSmallCountryPoint('SG')).toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
});

test('every country has a shape or a dot', () => {
  const invisible = COUNTRIES.filter(
    ({ code }) => !getWorldPath(code) && !findSmallCountryPoint(code),
  );
  expect(invisible).toEqual([]);
});

test.each([
  ['Apia', -13.83, -171.76],
  ['Longyearbyen', 78.22, 15.63],
  ['McMurdo Station', -77.85, 166.67],
])('projects %s inside the overview', (_, lat, lng) => {
  const { x, y } = projectOnWorld({ lat, lng });
  expect([x > 0, x < WORLD_SIZE.width, y > 0, y < WORLD_SIZE.height]).toEqual([
    true,
    true,
    true,
    true,
  ]);
});
