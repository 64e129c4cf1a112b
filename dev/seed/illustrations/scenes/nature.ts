import {
  drawBirds,
  drawHills,
  drawHouse,
  drawPalm,
  drawPeak,
  drawPerson,
  drawPine,
  drawSailboat,
  drawSky,
  drawWater,
  type SceneContext,
} from '../elements';
import { CREAM, GOLD, LEAF_GREEN, TERRACOTTA } from '../palettes';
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

export function drawMountains(context: SceneContext): string[] {
  const { palette, random } = context;
  return [
    drawSky(context),
    drawPeak(context, random.getNumber(60, 200), 370, palette.far),
    drawPeak(context, random.getNumber(1000, 1140), 400, palette.far),
    drawPeak(context, random.getNumber(520, 680), 220, palette.far),
    drawHills(context, 610, palette.middle),
    drawHills(context, 740, palette.near),
    drawLine('M430 900C560 830 400 770 560 720S800 690 850 650', CREAM, 10, '0 28'),
    repeatShape(4, (index) => drawPine(40 + index * 85, 870, 1.7 - index * 0.28, palette.shadow)),
    repeatShape(3, (index) => drawPine(1150 - index * 90, 880, 1.5 - index * 0.3, palette.shadow)),
  ];
}

export function drawBay(context: SceneContext): string[] {
  const { palette, random } = context;
  const drawIsland = (x: number, y: number, scale: number, fill: string): string =>
    applyTransform(
      { x, y, scale },
      drawShape(
        `M-150 0C-120-60-110-${random.getNumber(220, 300)}-40-260S30-130 70-140S130-60 160 0Z`,
        fill,
      ),
    );
  return [
    drawSky(context, 400),
    repeatShape(6, (index) =>
      drawIsland(index * 240, 570, random.getNumber(0.4, 0.85), palette.far),
    ),
    drawWater(context, 568),
    drawIsland(930, 630, 1.1, palette.middle),
    drawIsland(170, 700, 1.6, palette.near),
    drawSailboat(context, random.getNumber(560, 680), 690, 1.25),
    drawBirds(context),
    drawShape('M700 900Q950 760 1200 780V900Z', palette.shadow),
    drawPalm(1080, 830, 1.4, palette.shadow),
  ];
}

export function drawCoast(context: SceneContext): string[] {
  const { palette, random } = context;
  const drawTerrace = (row: number): string =>
    repeatShape(3 + row, (column) =>
      drawHouse(
        context,
        60 + column * 92 - row * 14,
        250 + row * 88 + random.getNumber(-18, 18),
        0.85,
      ),
    );
  return [
    drawSky(context, 440),
    drawHills(context, 540, palette.far),
    drawWater(context, 570),
    drawShape('M0 190C200 150 380 250 480 400S680 620 720 790H0Z', palette.middle),
    repeatShape(4, drawTerrace),
    drawShape('M0 660L180 690L380 650L560 680L650 660L740 760L790 900H0Z', palette.near),
    drawShape('M0 770L220 800L400 760L560 900H0Z', palette.shadow),
    drawSailboat(context, 940, 710),
    drawSailboat(context, 1100, 610, 0.45),
    drawBirds(context),
  ];
}

export function drawWaterfall(context: SceneContext): string[] {
  const { palette, random } = context;
  const drawStreak = (index: number): string =>
    drawLine(
      `M${515 + index * 19} ${random.getNumber(300, 440)}v${random.getNumber(120, 280)}`,
      palette.water,
      5,
    );
  return [
    drawSky(context, 200),
    drawRect(0, 290, WIDTH, 500, palette.near),
    drawWater(context, 700),
    drawRect(490, 280, 220, 440, CREAM, 24),
    applyOpacity(0.55, repeatShape(10, drawStreak)),
    drawShape('M0 220L300 240L500 280L470 430L490 560L420 720L0 770Z', palette.middle),
    drawShape('M1200 230L900 235L700 280L735 450L715 580L790 720L1200 770Z', palette.middle),
    drawShape(
      'M0 420L230 460L330 620L300 790L0 850ZM1200 400L980 470L890 640L930 800L1200 850Z',
      palette.near,
    ),
    repeatShape(9, (index) =>
      applyOpacity(0.8, drawCircle(440 + index * 40, 705, random.getNumber(26, 52), CREAM)),
    ),
    ...[110, 200, 330, 880, 1010, 1090].map((x) =>
      drawPine(x, 235, random.getNumber(0.45, 0.75), palette.near),
    ),
    drawShape('M0 790Q300 760 520 900H0ZM1200 780Q950 790 820 900H1200Z', palette.shadow),
    drawPerson(290, 815, 0.75, palette.accent),
  ];
}

export function drawFields(context: SceneContext): string[] {
  const { palette } = context;
  const drawCropRow = (index: number): string =>
    drawShape(
      `M${index * 80 - 20} 570h56L${index * 260 - 1180} 900h-190Z`,
      index % 2 === 0 ? palette.middle : palette.far,
    );
  return [
    drawSky(context),
    drawHills(context, 460, palette.far),
    drawHills(context, 540, palette.middle),
    drawHouse(context, 540, 450, 1.1),
    drawHouse(context, 655, 500, 0.9),
    ...[430, 485, 800].map((x) => drawEllipse(x, 500, 22, 95, palette.shadow)),
    drawRect(0, 570, WIDTH, 330, palette.near),
    repeatShape(16, drawCropRow),
    drawBirds(context),
  ];
}

export function drawDesert(context: SceneContext): string[] {
  const { palette } = context;
  const sandstone = '#E08E5B';
  return [
    drawSky(context, 400),
    drawHills(context, 540, palette.far),
    drawRect(575, 170, 50, 90, sandstone),
    drawArch(600, 172, 40, 32, TERRACOTTA),
    drawLine('M600 140V105', GOLD, 9, '0 14'),
    drawRect(540, 250, 120, 400, sandstone),
    drawRect(635, 250, 25, 400, TERRACOTTA),
    drawRect(540, 268, 120, 16, LEAF_GREEN),
    repeatInGrid(2, 3, (column, row) =>
      drawArch(572 + column * 36, 355 + row * 75, 20, 48, palette.shadow),
    ),
    drawRect(300, 560, 600, 240, TERRACOTTA),
    repeatShape(15, (index) => drawRect(300 + index * 41, 540, 26, 24, TERRACOTTA)),
    repeatShape(5, (index) => drawArch(380 + index * 110, 740, 56, 135, palette.shadow)),
    drawHills(context, 730, '#F0B673'),
    drawHills(context, 830, sandstone),
    drawPalm(170, 830, 1.5, palette.shadow),
    drawPalm(970, 790, 1.1, palette.shadow),
    drawPalm(1080, 850, 1.6, palette.shadow),
  ];
}
