import {
  drawBirds,
  drawHills,
  drawHouse,
  drawPeak,
  drawPerson,
  drawPine,
  drawSailboat,
  drawSky,
  drawWater,
  type SceneContext,
} from '../elements';
import { GOLD, TERRACOTTA, VERMILION } from '../palettes';
import {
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
} from '../shapes';

export function drawPagoda(context: SceneContext): string[] {
  const { palette, random } = context;
  const drawStorey = (index: number): string =>
    applyTransform(
      { x: 640, y: 670 - index * 96, scale: 1 - index * 0.11 },
      drawRect(-92, 0, 184, 100, VERMILION),
      repeatShape(3, (column) => drawRect(-68 + column * 50, 22, 36, 38, palette.light)),
      drawShape(
        'M-190-22Q-110-14-66-56H66Q110-14 190-22Q170 10 120 10H-120Q-170 10-190-22Z',
        palette.shadow,
      ),
    );
  const drawLeaf = (): string =>
    drawCircle(
      random.getNumber(-20, 360),
      random.getNumber(60, 270),
      random.getNumber(9, 24),
      random.pickItem([VERMILION, GOLD, palette.accent]),
    );
  return [
    drawSky(context),
    drawPeak(context, 960, 370, palette.far),
    drawHills(context, 640, palette.middle),
    drawLine('M640 270V140', palette.shadow, 8),
    drawLine('M640 240V160', palette.shadow, 22, '0 20'),
    drawRect(520, 765, 240, 90, palette.shadow),
    repeatShape(5, drawStorey),
    drawHills(context, 780, palette.near),
    drawLine('M0 120Q170 130 340 220M130 135L250 90', palette.shadow, 10),
    repeatShape(64, drawLeaf),
    ...[110, 230, 1000, 1120].map((x) =>
      drawPine(x, 870, random.getNumber(1, 1.5), palette.shadow),
    ),
  ];
}

export function drawToriiGates(context: SceneContext): string[] {
  const { palette } = context;
  const drawGate = (index: number): string =>
    applyTransform(
      { x: 600, y: 570, scale: 0.74 ** (5 - index) },
      drawLine(
        'M-290 290L-265-330M290 290L265-330M-350-250H350',
        index % 2 === 0 ? '#B5301F' : VERMILION,
        50,
      ),
      drawLine('M-290 290V240M290 290V240', palette.shadow, 58),
      drawShape('M-400-390Q0-340 400-390L380-320H-380Z', VERMILION),
      drawLine('M-410-396Q0-346 410-396', palette.shadow, 26),
    );
  return [
    drawSky(context),
    drawHills(context, 520, palette.middle),
    drawRect(0, 620, WIDTH, 280, palette.near),
    repeatShape(9, (index) =>
      drawPine(index * 150, 650, 0.4 + Math.abs(index - 4) * 0.5, palette.near),
    ),
    drawShape('M565 620H635L860 900H340Z', palette.light),
    repeatShape(6, drawGate),
    drawPerson(600, 730, 0.6, palette.shadow),
  ];
}

export function drawMosque(context: SceneContext): string[] {
  const { palette } = context;
  const drawMinaret = (x: number, y: number): string =>
    drawShape(`M${x} ${y}l12 80v50h7v12h-7V660h-24V${y + 142}h-7v-12h7v-50Z`, palette.near);
  return [
    drawSky(context),
    drawHills(context, 560, palette.far),
    ...[470, 730].map((x) => drawArch(x, 650, 170, 200, palette.middle)),
    drawLine('M600 350V300', GOLD, 6),
    drawArch(600, 650, 270, 310, palette.near),
    drawRect(330, 550, 540, 110, palette.near),
    drawMinaret(310, 260),
    drawMinaret(400, 190),
    drawMinaret(800, 190),
    drawMinaret(890, 260),
    repeatShape(7, (index) => drawArch(504 + index * 32, 500, 14, 34, palette.light)),
    repeatShape(9, (index) => drawArch(376 + index * 56, 630, 26, 54, palette.light)),
    drawWater(context, 655),
    drawSailboat(context, 900, 790, 0.9),
    drawSailboat(context, 230, 730, 0.55),
    drawBirds(context),
  ];
}

export function drawAmphitheater(context: SceneContext): string[] {
  const { palette, isNight } = context;
  const drawUmbrellaPine = (x: number, scale: number): string =>
    applyTransform(
      { x, y: 830, scale },
      drawLine('M0 0Q14-160 0-300M6-200L60-300', palette.shadow, 14),
      drawEllipse(10, -320, 125, 44, palette.shadow),
      drawEllipse(0, -350, 76, 38, palette.shadow),
    );
  return [
    drawSky(context, 280),
    drawHills(context, 620, palette.far),
    drawShape('M230 760V300Q450 250 660 265L740 385Q870 390 970 420V760Z', '#EDBE85'),
    applyOpacity(0.3, drawShape('M880 398L970 420V760H880Z', TERRACOTTA)),
    repeatShape(3, (row) =>
      drawLine(`M232 ${412 + row * 112}H${row === 0 ? 930 : 968}`, '#C98B55', 10),
    ),
    repeatShape(6, (index) => drawRect(270 + index * 68, 325, 24, 36, palette.near)),
    repeatInGrid(10, 3, (column, row) =>
      drawArch(278 + column * 71.5, 512 + row * 112, 44, 78, isNight ? VERMILION : palette.near),
    ),
    drawRect(0, 740, WIDTH, 160, palette.middle),
    drawHills(context, 830, palette.near),
    drawUmbrellaPine(110, 1.15),
    drawUmbrellaPine(1090, 0.95),
    drawBirds(context),
  ];
}

export function drawIronTower(context: SceneContext): string[] {
  const { palette } = context;
  return [
    drawSky(context),
    drawHills(context, 620, palette.far),
    repeatShape(13, (index) => drawHouse(context, index * 94, 620 + (index % 3) * 14, 0.85)),
    drawShape(
      'M600 110C590 400 540 600 430 770H515Q600 620 685 770H770C660 600 610 400 600 110Z',
      palette.shadow,
    ),
    drawShape('M600 490L628 600H572Z', palette.sky[2]),
    drawLine('M585 220H615M548 470H652M498 620H702', palette.shadow, 18),
    drawLine('M600 240V450M510 620H695', GOLD, 6, '0 18'),
    drawWater(context, 780),
    drawRect(0, 760, WIDTH, 26, palette.near),
    drawBirds(context),
  ];
}
