/** Parts that several scenes share. */
import { CREAM, GOLD, TERRACOTTA, WALL_COLORS, type Palette } from './palettes';
import type { Random } from './random';
import {
  HEIGHT,
  WIDTH,
  applyOpacity,
  applyTransform,
  drawArch,
  drawCircle,
  drawEllipse,
  drawLine,
  drawRect,
  drawShape,
  repeatInGrid,
  repeatShape,
} from './shapes';

export interface SceneContext {
  palette: Palette;
  random: Random;
  isNight: boolean;
}

/** Returns the scene's layers, back to front. */
export type Scene = (context: SceneContext) => string[];

export function drawGlow(x: number, y: number, radius: number, color: string): string {
  return repeatShape(3, (ring) =>
    applyOpacity(0.11, drawCircle(x, y, radius * (1.4 + ring * 0.5), color)),
  );
}

function drawCloud({ palette, random }: SceneContext, index: number): string {
  const position = {
    x: index * 310 + random.getNumber(-60, 80),
    y: random.getNumber(110, 300),
    scale: random.getNumber(0.6, 1.1),
  };
  return applyOpacity(
    0.4,
    applyTransform(
      position,
      drawRect(0, 0, 240, 30, palette.light, 15),
      drawRect(50, -24, 120, 40, palette.light, 20),
    ),
  );
}

export function drawSky(context: SceneContext, sunY = 370): string {
  const { palette, random, isNight } = context;
  const [top, middle, horizon] = palette.sky;
  const sunX = random.pickItem([260, 330, 870, 940]);
  const sunRadius = isNight ? 44 : 88;
  const drawStar = (): string =>
    drawCircle(
      random.getNumber(0, WIDTH),
      random.getNumber(0, 420),
      random.getNumber(1, 2.6),
      CREAM,
    );
  return [
    `<linearGradient id="sky" x2="0" y2="0.68"><stop stop-color="${top}"/><stop offset="0.55" stop-color="${middle}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>`,
    drawRect(0, 0, WIDTH, HEIGHT, 'url(#sky)'),
    isNight ? repeatShape(70, drawStar) : repeatShape(4, (index) => drawCloud(context, index)),
    drawGlow(sunX, sunY, sunRadius, palette.light),
    drawCircle(sunX, sunY, sunRadius, palette.light),
  ].join('');
}

export function drawHills({ random }: SceneContext, y: number, fill: string): string {
  const curves = repeatShape(3, (index) => {
    const endY = y + (index % 2 === 0 ? -1 : 1) * random.getNumber(15, 55);
    return `S${index * 400 + 220} ${endY} ${index * 400 + 400} ${endY}`;
  });
  return drawShape(`M0 ${y}${curves}V${HEIGHT}H0Z`, fill);
}

export function drawPeak({ palette }: SceneContext, x: number, y: number, fill: string): string {
  return applyTransform(
    { x, y },
    drawShape('M0 0L760 700H-760Z', fill),
    drawShape('M0 0L114 105L62 88L34 132L-8 92L-52 124L-66 86L-114 105Z', palette.light),
    applyOpacity(0.16, drawShape('M0 0L760 700H90L-30 330L30 190L-8 92Z', palette.shadow)),
  );
}

export function drawWater({ palette, random }: SceneContext, y: number): string {
  const drawRipple = (): string =>
    drawRect(
      random.getNumber(-50, WIDTH),
      random.getNumber(y + 12, HEIGHT),
      random.getNumber(40, 170),
      5,
      palette.light,
      3,
    );
  return (
    drawRect(0, y, WIDTH, HEIGHT - y, palette.water) +
    applyOpacity(0.4, repeatShape(30, drawRipple))
  );
}

export function drawPine(x: number, y: number, scale: number, fill: string): string {
  return applyTransform(
    { x, y, scale },
    drawShape('M0-170L32-105H18L48-52H28L62 0H7V40H-7V0H-62L-28-52H-48L-18-105H-32Z', fill),
  );
}

export function drawPalm(x: number, y: number, scale: number, fill: string): string {
  const drawFrond = (index: number): string =>
    applyTransform(
      { x: 24, y: -260, rotation: index * 38 - 205 },
      drawShape('M0 0Q70-42 140 14Q70-6 0 0Z', fill),
    );
  return applyTransform(
    { x, y, scale },
    drawLine('M0 0Q-6-140 24-260', fill, 13),
    repeatShape(7, drawFrond),
  );
}

export function drawSailboat({ palette }: SceneContext, x: number, y: number, scale = 1): string {
  return applyTransform(
    { x, y, scale },
    drawShape('M-4-10V-150L-78-10Z', CREAM),
    drawShape('M4-10V-122L60-10Z', palette.accent),
    drawShape('M-84 0H76L52 26H-60Z', palette.shadow),
  );
}

export function drawBirds({ palette, random }: SceneContext): string {
  const flockX = random.getNumber(300, 800);
  return repeatShape(4, (index) =>
    drawLine(
      `M${flockX + index * 52} ${random.getNumber(170, 260)}q12-12 22 2q10-14 22-2`,
      palette.shadow,
      3.5,
    ),
  );
}

/** `x`, `y` is the top left corner of the wall, which is 110 wide and 240 high before `scale`. */
export function drawHouse(
  { palette, random, isNight }: SceneContext,
  x: number,
  y: number,
  scale = 1,
): string {
  const windowColor = isNight ? GOLD : palette.near;
  return applyTransform(
    { x, y, scale },
    drawRect(0, 0, 110, 240, random.pickItem(WALL_COLORS)),
    applyOpacity(0.14, drawRect(94, 0, 16, 240, palette.shadow)),
    drawShape('M-7 2L18-26H92L117 2Z', TERRACOTTA),
    repeatInGrid(3, 4, (column, row) =>
      drawArch(20 + column * 28, 46 + row * 52, 14, 28, windowColor),
    ),
  );
}

export function drawLantern(x: number, y: number, scale: number, fill: string): string {
  return applyTransform(
    { x, y, scale },
    drawGlow(0, 0, 34, GOLD),
    drawRect(-14, -46, 28, 92, '#2A1A1F', 4),
    drawEllipse(0, 0, 34, 40, fill),
    applyOpacity(0.55, drawEllipse(0, 0, 16, 34, GOLD)),
  );
}

export function drawPerson(x: number, y: number, scale: number, fill: string): string {
  return applyTransform(
    { x, y, scale },
    drawCircle(0, -152, 18, fill),
    drawArch(0, -52, 54, 78, fill),
    drawLine('M-11-56V0M11-56V0', fill, 14),
  );
}
