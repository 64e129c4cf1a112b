import { hashText } from '@wayleaf/domain';

export const LANDSCAPE_WIDTH = 400;
export const LANDSCAPE_HEIGHT = 260;

/** SVG paths from back to front, and the sun's position. */
export interface Landscape {
  sun: { cx: number; cy: number; r: number };
  mountains: string;
  hills: string;
  foreground: string;
  trail: string;
}

const closePathAtBottom = (ridge: string): string => `${ridge}V${LANDSCAPE_HEIGHT}H0Z`;

/** The same `seed` always gives the same landscape. */
export function createLandscape(seed: string): Landscape {
  let drawCount = 0;
  const drawInteger = (min: number, max: number): number =>
    min + (hashText(`${drawCount++}:${seed}`) % (max - min + 1));

  const peakOffset = drawInteger(0, 1);
  const ridgePoints = [0, 65, 130, 200, 270, 335, 400].map((x, index, all) => {
    const isEdge = index === 0 || index === all.length - 1;
    const y = index % 2 === peakOffset ? drawInteger(78, 128) : drawInteger(140, 162);
    return `${isEdge ? x : x + drawInteger(-18, 18)} ${y}`;
  });
  const createHill = (y: number): string =>
    `M0 ${y + drawInteger(-10, 10)}Q${drawInteger(70, 130)} ${y + drawInteger(-30, 24)} 200 ${y}T${LANDSCAPE_WIDTH} ${y + drawInteger(-14, 10)}`;
  const trailX = drawInteger(110, 230);

  return {
    sun: { cx: drawInteger(110, 290), cy: drawInteger(84, 112), r: drawInteger(22, 30) },
    mountains: closePathAtBottom(`M${ridgePoints.join('L')}`),
    hills: closePathAtBottom(createHill(178)),
    foreground: closePathAtBottom(createHill(216)),
    trail: `M${trailX} ${LANDSCAPE_HEIGHT}c36 -18 -8 -36 26 -50s60 -8 84 -20`,
  };
}
