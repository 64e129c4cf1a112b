import fc from 'fast-check';

import { sortByTakenAt } from './grouping';

test('sortByTakenAt orders any times as a stable comparison sort does', () => {
  const timeArbitrary = fc.oneof(fc.nat(5), fc.integer({ min: -4e12, max: 4e12 }));
  const property = fc.property(fc.array(timeArbitrary, { size: 'large' }), (times) => {
    const items = times.map((takenAt, index) => ({ takenAt, index }));
    expect(sortByTakenAt(items)).toEqual([...items].sort((a, b) => a.takenAt - b.takenAt));
  });
  fc.assert(property, { seed: 1 });
});
