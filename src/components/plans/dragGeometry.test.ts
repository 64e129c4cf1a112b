import { findDropIndex, getRowShift } from './dragGeometry';

const LAYOUTS = [
  { y: 0, height: 100 },
  { y: 100, height: 100 },
  { y: 200, height: 140 },
];

test.each([
  [0, 49, 0],
  [0, 51, 1],
  [0, 900, 2],
  [2, -900, 0],
])('row %i dragged by %i drops at index %i', (fromIndex, translationY, expectedIndex) => {
  expect(findDropIndex(LAYOUTS, { fromIndex, translationY })).toBe(expectedIndex);
});

test('only the rows that the dragged row has passed make room', () => {
  const drag = { fromIndex: 0, translationY: 100 };
  expect([1, 2].map((index) => getRowShift(LAYOUTS, drag, index))).toEqual([-100, 0]);
});
