import { getPanLimits } from './panLimits';

const FRAME = { width: 400, height: 800 };
const LANDSCAPE_PHOTO = { width: 1600, height: 800 };

test('a photo that is shorter than the frame cannot move vertically', () => {
  expect(getPanLimits(FRAME, LANDSCAPE_PHOTO, 2)).toEqual({ x: 200, y: 0 });
});

test("an enlarged photo moves only until its edge meets the frame's", () => {
  expect(getPanLimits(FRAME, LANDSCAPE_PHOTO, 5)).toEqual({ x: 800, y: 100 });
});
