import {
  drawBirds,
  drawGlow,
  drawHills,
  drawHouse,
  drawLantern,
  drawPerson,
  drawSailboat,
  drawSky,
  drawWater,
  type SceneContext,
} from '../elements';
import { CREAM, GOLD, LEAF_GREEN, PRODUCE_COLORS, TERRACOTTA, VERMILION } from '../palettes';
import {
  WIDTH,
  applyOpacity,
  applyTransform,
  drawArch,
  drawCircle,
  drawLine,
  drawRect,
  drawShape,
  repeatInGrid,
  repeatShape,
} from '../shapes';

export function drawTram(context: SceneContext): string[] {
  const { palette } = context;
  return [
    drawSky(context, 200),
    drawHills(context, 420, palette.far),
    repeatShape(6, (index) => drawHouse(context, 300 + index * 100, 400 + (index % 2) * 36, 1.3)),
    drawHouse(context, 170, 290, 2),
    drawHouse(context, 810, 270, 2.05),
    drawHouse(context, -70, 150, 2.6),
    drawHouse(context, 1000, 130, 2.7),
    drawRect(0, 730, WIDTH, 170, palette.near),
    drawLine('M535 740L440 900M665 740L760 900', palette.light, 7),
    drawLine('M0 170Q600 250 1200 150M600 340L640 205', palette.shadow, 5),
    applyTransform(
      { x: 600, y: 340 },
      drawRect(-105, 380, 210, 62, palette.shadow, 14),
      drawRect(-140, 20, 280, 390, GOLD, 40),
      drawRect(-140, 50, 280, 190, CREAM),
      drawRect(-152, 14, 304, 44, CREAM, 22),
      drawRect(-56, -16, 112, 48, palette.shadow, 8),
      drawLine('M-32 8H32', GOLD, 10),
      repeatShape(3, (index) => drawRect(-122 + index * 84, 80, 76, 138, palette.near, 14)),
      drawRect(-140, 248, 280, 8, TERRACOTTA),
      drawGlow(0, 320, 24, CREAM),
      drawCircle(0, 320, 25, CREAM),
      drawLine('M-125 396H125', palette.shadow, 14),
    ),
    drawPerson(290, 820, 1, palette.shadow),
  ];
}

export function drawOldTown(context: SceneContext): string[] {
  const { palette, random } = context;
  const towerX = random.getNumber(480, 720);
  return [
    drawSky(context, 300),
    drawHills(context, 470, palette.far),
    drawRect(towerX - 50, 290, 100, 300, CREAM),
    drawShape(`M${towerX - 64} 292l64-130l64 130Z`, TERRACOTTA),
    repeatShape(2, (index) => drawArch(towerX - 20 + index * 40, 380, 24, 60, palette.near)),
    repeatInGrid(11, 3, (column, row) =>
      drawHouse(
        context,
        column * 122 - row * 45 - 20,
        490 + row * 125 + random.getNumber(-35, 35),
        1.15,
      ),
    ),
    drawHills(context, 890, palette.near),
    drawBirds(context),
  ];
}

export function drawBridge(context: SceneContext): string[] {
  const { palette, random } = context;
  const getArchY = (x: number): number => 400 + 300 * ((x - 600) / 480) ** 2;
  return [
    drawSky(context, 270),
    drawHills(context, 500, palette.far),
    repeatInGrid(16, 2, (column, row) =>
      drawHouse(context, column * 77, 520 + row * 70 + random.getNumber(-16, 16), 0.7),
    ),
    drawWater(context, 690),
    drawLine('M120 700Q600 100 1080 700', palette.shadow, 22),
    repeatShape(17, (index) =>
      drawLine(`M${120 + index * 60} 385V${getArchY(120 + index * 60)}`, palette.shadow, 7),
    ),
    drawLine('M0 382H1200', palette.shadow, 18),
    drawRect(470, 332, 220, 42, GOLD, 12),
    repeatShape(6, (index) => drawRect(484 + index * 33, 341, 24, 16, palette.shadow, 3)),
    drawShape('M0 620L170 690L230 900H0ZM1200 620L1030 690L970 900H1200Z', palette.near),
    drawSailboat(context, 640, 810, 0.9),
  ];
}

export function drawSkyline(context: SceneContext): string[] {
  const { palette, random } = context;
  const drawBuilding = (x: number, y: number, fill: string): string =>
    drawRect(x, y, 88, 720 - y, fill) +
    repeatInGrid(4, Math.floor((700 - y) / 28), (column, row) =>
      random.getNumber(0, 1) < 0.4
        ? drawRect(x + 11 + column * 18, y + 16 + row * 28, 10, 14, palette.light)
        : '',
    );
  return [
    drawSky(context, 220),
    repeatShape(17, (index) =>
      drawRect(index * 72, random.getNumber(370, 520), 66, 400, palette.far),
    ),
    drawShape('M600 110L607 200H622V250H644V310H556V250H578V200H593Z', palette.middle),
    drawBuilding(556, 300, palette.middle),
    repeatShape(12, (index) =>
      drawBuilding(
        index * 104 - 14,
        random.getNumber(410, 590),
        index % 2 === 0 ? palette.near : palette.shadow,
      ),
    ),
    drawWater(context, 715),
    drawSailboat(context, random.getNumber(250, 950), 820, 0.6),
  ];
}

export function drawLanternAlley(context: SceneContext): string[] {
  const { palette, random } = context;
  const drawShop = (side: number, index: number): string =>
    applyTransform(
      { x: 600, y: 600, scale: 0.62 ** (3 - index) },
      drawRect(side * 490 - 130, -620, 260, 900, index % 2 === 0 ? palette.middle : palette.near),
      repeatInGrid(3, 3, (column, row) =>
        drawRect(side * 490 - 96 + column * 66, -20 + row * 76, 58, 68, palette.light),
      ),
      drawRect(side * 480 - 150, -90, 300, 44, palette.shadow, 10),
      drawRect(side * 450 - 40, -440, 80, 280, random.pickItem(PRODUCE_COLORS), 12),
      drawLine(`M${side * 450} -395v200`, CREAM, 30, '0 48'),
      drawLantern(side * 330, 20, 1.3, VERMILION),
    );
  return [
    drawSky(context, 120),
    drawRect(0, 660, WIDTH, 240, palette.shadow),
    applyOpacity(0.3, drawShape('M540 660H660L900 900H300Z', palette.accent)),
    repeatShape(4, (index) => drawShop(-1, index) + drawShop(1, index)),
    drawLine('M240 190Q600 330 960 190', palette.shadow, 4),
    repeatShape(5, (index) =>
      drawLantern(360 + index * 120, 292 - (index - 2) ** 2 * 8, 0.7, palette.accent),
    ),
    drawPerson(590, 790, 1, palette.shadow),
  ];
}

export function drawMarket(context: SceneContext): string[] {
  const { palette, random } = context;
  const awningColor = random.pickItem([VERMILION, LEAF_GREEN, palette.near]);
  const drawCrate = (column: number, row: number): string => {
    const fill = PRODUCE_COLORS[(column + row * 3) % PRODUCE_COLORS.length];
    return applyTransform(
      { x: 190 + column * 166, y: 560 + row * 130 },
      repeatShape(3, (layer) =>
        repeatShape(4 - layer, (index) =>
          drawCircle(24 + layer * 18 + index * 36, -8 - layer * 27, 19, fill),
        ),
      ),
      drawRect(0, 0, 156, 66, '#DDA768', 6),
      drawRect(52, 18, 52, 30, CREAM, 4),
    );
  };
  return [
    drawSky(context, 120),
    repeatShape(7, (index) =>
      drawHouse(context, index * 185 - 40, random.getNumber(230, 380), 1.75),
    ),
    drawRect(0, 640, WIDTH, 260, palette.middle),
    drawRect(170, 280, 860, 530, palette.shadow),
    drawPerson(random.getNumber(420, 780), 620, 1.45, palette.far),
    ...[290, 910].map((x) => drawLantern(x, 390, 0.7, GOLD)),
    repeatShape(10, (index) =>
      drawShape(
        `M${190 + index * 82} 170h82L${222 + index * 94} 290a47 40 0 0 1-94 0Z`,
        index % 2 === 0 ? awningColor : CREAM,
      ),
    ),
    repeatInGrid(5, 2, drawCrate),
  ];
}
