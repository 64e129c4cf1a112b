import { drawHills, drawSky, type SceneContext } from '../elements';
import {
  CREAM,
  GOLD,
  LEAF_GREEN,
  PRODUCE_COLORS,
  TABLE_COLORS,
  TERRACOTTA,
  VERMILION,
  WALL_COLORS,
} from '../palettes';
import {
  HEIGHT,
  WIDTH,
  applyOpacity,
  applyTransform,
  drawCircle,
  drawEllipse,
  drawLine,
  drawRect,
  drawShape,
  repeatInGrid,
  repeatRadially,
  repeatShape,
} from '../shapes';

const CRUST = '#D99548';
const COFFEE = '#6B3A22';

function drawTiledTable({ random }: SceneContext): string {
  const drawTile = (column: number, row: number): string =>
    applyTransform(
      { x: column * 150, y: row * 150 },
      repeatRadially(4, () => drawShape('M0 8Q26 36 0 68Q-26 36 0 8Z', CREAM)),
      drawCircle(75, 75, 9, CREAM),
    );
  return (
    drawRect(0, 0, WIDTH, HEIGHT, random.pickItem(TABLE_COLORS)) +
    applyOpacity(0.16, repeatInGrid(9, 7, drawTile))
  );
}

/** A plate seen from above, with `contents` centered on it. */
function drawPlate(x: number, y: number, scale: number, ...contents: string[]): string {
  return applyTransform(
    { x, y, scale },
    applyOpacity(0.2, drawCircle(14, 18, 302, '#000')),
    drawCircle(0, 0, 300, CREAM),
    repeatRadially(36, () => drawCircle(0, 278, 6, '#3C7FA8')),
    ...contents,
  );
}

function drawEspresso(): string {
  return (
    drawRect(140, -30, 120, 60, '#E6D8BE', 30) +
    drawCircle(0, 0, 185, '#E6D8BE') +
    drawCircle(0, 0, 155, COFFEE) +
    drawShape('M0 90C-150-10-70-120 0-45C70-120 150-10 0 90Z', '#F6DFB9')
  );
}

function drawSideDish({ random }: SceneContext): string {
  const fill = random.pickItem(PRODUCE_COLORS);
  return (
    repeatRadially(7, () => drawEllipse(0, 145, 52, 78, fill)) + drawCircle(0, 0, 48, LEAF_GREEN)
  );
}

export function drawNoodleBowl(context: SceneContext): string[] {
  const drawEgg = (x: number, y: number): string =>
    drawEllipse(x, y, 54, 66, '#FFF') + drawCircle(x, y + 6, 32, '#F59324');
  const { random } = context;
  return [
    drawTiledTable(context),
    drawPlate(
      600,
      450,
      1.1,
      drawCircle(0, 0, 250, '#D4863A'),
      repeatShape(9, (index) =>
        drawLine(
          `M${-190 + index * 17} 60a${150 - index * 17} ${150 - index * 15} 0 0 1 ${300 - index * 34} 0`,
          '#FBE2A0',
          9,
        ),
      ),
      applyTransform({ x: -60, y: -250, rotation: 14 }, drawRect(0, 0, 130, 140, '#1E4034', 6)),
      repeatShape(
        3,
        (index) =>
          drawCircle(-120 + index * 62, 110 + index * 26, 66, '#A9573A') +
          drawCircle(-120 + index * 62, 110 + index * 26, 54, '#F0BFA0'),
      ),
      drawEgg(150, -60),
      drawEgg(150, 75),
      repeatShape(22, () =>
        drawCircle(random.getNumber(-70, 60), random.getNumber(-50, 50), 9, LEAF_GREEN),
      ),
    ),
    drawLine('M960 790L1040 170M1000 795L1085 180', '#3A2220', 15),
    drawPlate(140, 230, 0.4, drawSideDish(context)),
    drawPlate(150, 690, 0.32, drawCircle(0, 0, 230, '#A9C46C')),
  ];
}

export function drawSharedDishes(context: SceneContext): string[] {
  const { random } = context;
  const sidePositions = [
    [190, 220],
    [160, 620],
    [1010, 250],
    [1040, 660],
  ];
  return [
    drawTiledTable(context),
    drawPlate(
      600,
      450,
      0.98,
      repeatRadially(14, () =>
        drawShape('M0 90Q80 170 0 255Q-80 170 0 90Z', random.pickItem([LEAF_GREEN, '#79B544'])),
      ),
      repeatRadially(9, () =>
        drawCircle(0, 160, 36, random.pickItem([VERMILION, GOLD, '#F59324'])),
      ),
      drawCircle(0, 0, 105, '#F3DDAE'),
      drawCircle(0, 0, 52, GOLD),
      repeatRadially(6, () => drawCircle(0, 76, 8, VERMILION)),
    ),
    ...sidePositions.map(([x, y]) =>
      drawPlate(x, y, random.getNumber(0.38, 0.5), drawSideDish(context)),
    ),
  ];
}

export function drawPastries(context: SceneContext): string[] {
  const { random } = context;
  const drawTart = (x: number, y: number): string =>
    applyTransform(
      { x, y },
      repeatRadially(16, () => drawCircle(0, 84, 20, CRUST)),
      drawCircle(0, 0, 86, CRUST),
      drawCircle(0, 0, 74, '#FAD35E'),
      repeatShape(5, () =>
        applyOpacity(
          0.65,
          drawEllipse(
            random.getNumber(-38, 38),
            random.getNumber(-38, 38),
            random.getNumber(9, 22),
            12,
            COFFEE,
          ),
        ),
      ),
    );
  return [
    drawTiledTable(context),
    drawPlate(500, 460, 1.1, drawTart(0, -128), drawTart(-114, 68), drawTart(114, 68)),
    drawPlate(1000, 300, 0.52, drawEspresso()),
    drawPlate(990, 700, 0.36, drawSideDish(context)),
  ];
}

export function drawCafeTable(context: SceneContext): string[] {
  const { palette, random } = context;
  const wallColor = random.pickItem(WALL_COLORS);
  const cupColor = random.pickItem(TABLE_COLORS);
  const drawPlantLeaf = (index: number): string =>
    applyTransform(
      { rotation: index * 24 - 60 },
      drawShape('M0 0Q56-130 0-250Q-56-130 0 0Z', index % 2 === 0 ? LEAF_GREEN : '#1D6B4A'),
    );
  return [
    drawSky(context, 300),
    drawHills(context, 450, palette.far),
    drawHills(context, 550, palette.middle),
    drawShape('M0 0V900H1200V0ZM230 640V400a370 320 0 0 1 740 0V640Z', wallColor),
    drawLine('M230 640V400a370 320 0 0 1 740 0V640', palette.shadow, 14),
    drawRect(0, 640, WIDTH, 260, '#8A4F32'),
    drawEllipse(600, 715, 220, 40, CREAM),
    drawLine('M730 535C850 510 850 650 700 650', cupColor, 26),
    drawShape('M455 500H745C745 650 690 712 600 712S455 650 455 500Z', cupColor),
    drawEllipse(600, 500, 145, 32, CREAM),
    drawEllipse(600, 503, 126, 22, COFFEE),
    drawLine('M490 590Q600 625 712 590', CREAM, 11, '0 26'),
    applyOpacity(
      0.8,
      repeatShape(3, (index) => drawLine(`M${548 + index * 52} 440c-36-50 36-70 0-130`, CREAM, 11)),
    ),
    applyTransform(
      { x: 170, y: 610 },
      repeatShape(6, drawPlantLeaf),
      drawShape('M-70-10H70L50 130H-50Z', TERRACOTTA),
    ),
    drawEllipse(990, 770, 150, 30, CREAM),
    ...[-2, 2, -1, 1, 0].map((segment) =>
      drawEllipse(
        990 + segment * 44,
        728 + Math.abs(segment) * 9,
        36,
        52 - Math.abs(segment) * 13,
        segment % 2 === 0 ? CRUST : '#EDB56A',
      ),
    ),
  ];
}
