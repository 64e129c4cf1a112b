import {
  drawGlow,
  drawHills,
  drawHouse,
  drawLantern,
  drawPalm,
  drawPerson,
  drawSky,
  type SceneContext,
} from '../elements';
import { CREAM, GOLD, PRODUCE_COLORS, TABLE_COLORS, TERRACOTTA, VERMILION } from '../palettes';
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
  repeatRadially,
  repeatShape,
} from '../shapes';

function drawCrowd({ palette, random }: SceneContext): string {
  const drawSpectator = (column: number, row: number): string => {
    const fill = row === 0 ? palette.near : palette.shadow;
    const position = {
      x: column * 82 + row * 40,
      y: 860 + row * 130 + random.getNumber(-20, 20),
      scale: 1.1 + row * 0.35,
    };
    const raisedArm = random.pickItem(['', drawLine('M20-110L44-150L40-200', fill, 12)]);
    return applyTransform(position, drawPerson(0, 0, 1, fill), raisedArm);
  };
  return repeatInGrid(16, 2, drawSpectator);
}

export function drawConcert(context: SceneContext): string[] {
  const { palette, random } = context;
  const drawSpotlight = (index: number): string =>
    applyTransform(
      { x: 150 + index * 180, y: 130, rotation: random.getNumber(-28, 28) },
      applyOpacity(
        0.3,
        drawShape(
          'M0 0L150 800H-150Z',
          random.pickItem([palette.accent, palette.light, '#5ED6E0']),
        ),
      ),
      drawGlow(0, 0, 20, CREAM),
      drawCircle(0, 0, 20, CREAM),
    );
  return [
    drawRect(0, 0, WIDTH, HEIGHT, palette.middle),
    drawGlow(600, 470, 190, palette.accent),
    drawCircle(600, 470, 190, palette.accent),
    drawLine('M0 110H1200', palette.shadow, 20),
    repeatShape(6, drawSpotlight),
    drawRect(200, 620, 800, 280, palette.far),
    ...[400, 600, 800].map((x) => drawPerson(x, 615, x === 600 ? 1.4 : 1.1, palette.shadow)),
    drawEllipse(575, 515, 48, 32, GOLD),
    drawLine('M580 512L700 455', GOLD, 11),
    drawCrowd(context),
  ];
}

export function drawFestival(context: SceneContext): string[] {
  const { palette, random } = context;
  const drawFirework = (index: number): string => {
    const color = random.pickItem([GOLD, palette.accent, '#7FE3D4', CREAM]);
    const position = {
      x: 160 + index * 220,
      y: random.getNumber(200, 400),
      scale: random.getNumber(0.6, 1.15),
    };
    return applyTransform(
      position,
      drawGlow(0, 0, 56, color),
      repeatRadially(20, () => drawLine('M0 34V104', color, 4) + drawCircle(0, 126, 5, color)),
    );
  };
  return [
    drawSky(context, 110),
    repeatShape(5, drawFirework),
    applyOpacity(
      0.75,
      repeatShape(13, (index) => drawHouse(context, index * 96, random.getNumber(560, 630), 0.88)),
    ),
    drawRect(0, 740, WIDTH, 160, palette.middle),
    repeatShape(10, (index) =>
      drawLantern(
        60 + index * 120,
        570 - (index - 4.5) ** 2 * 4,
        0.55,
        random.pickItem(PRODUCE_COLORS),
      ),
    ),
    drawCrowd(context),
  ];
}

export function drawGallery(context: SceneContext): string[] {
  const { palette, random } = context;
  const drawAbstractCell = (column: number, row: number): string =>
    applyTransform(
      { x: 440 + column * 107, y: 280 + row * 107, rotation: random.pickItem([0, 90, 180, 270]) },
      drawRect(-54, -54, 108, 108, random.pickItem([CREAM, palette.shadow, palette.far])),
      drawShape(
        'M-54-54H54A108 108 0 0 1-54 54Z',
        random.pickItem([VERMILION, GOLD, palette.water, palette.near]),
      ),
    );
  const drawSmallPainting = (x: number): string =>
    applyTransform(
      { x, y: 290 },
      drawRect(0, 0, 190, 230, palette.shadow),
      drawRect(10, 10, 170, 210, CREAM),
      drawCircle(random.getNumber(60, 130), 80, 32, palette.accent),
      drawShape('M26 204V160L76 110L120 160L164 130V204Z', palette.middle),
    );
  return [
    drawRect(0, 0, WIDTH, HEIGHT, random.pickItem(TABLE_COLORS)),
    ...[185, 600, 1015].map(
      (x) =>
        applyOpacity(0.16, drawShape(`M${x} 40l250 640h-500Z`, CREAM)) +
        drawArch(x, 70, 50, 44, palette.shadow),
    ),
    drawRect(0, 680, WIDTH, 220, '#E8C596'),
    drawRect(0, 668, WIDTH, 16, CREAM),
    drawRect(368, 208, 465, 358, '#B98A2E', 4),
    repeatInGrid(4, 3, drawAbstractCell),
    drawSmallPainting(90),
    drawSmallPainting(920),
    drawRect(400, 750, 300, 30, palette.shadow, 10),
    drawLine('M430 770V830M670 770V830', palette.shadow, 14),
    drawPerson(830, 810, 1.75, palette.shadow),
    drawPerson(905, 815, 1.1, palette.near),
  ];
}

export function drawCourtyard(context: SceneContext): string[] {
  const { palette, random } = context;
  const drawTile = (column: number, row: number): string =>
    drawShape(
      `M${column * 60} ${700 + row * 50}l30 25l-30 25l-30-25Z`,
      row % 2 === 0 ? palette.near : palette.water,
    );
  const drawPottedPalm = (x: number): string =>
    drawPalm(x, 740, 0.85, '#1D6B4A') + drawShape(`M${x - 50} 720h100l-16 100h-68Z`, TERRACOTTA);
  return [
    drawSky(context, 400),
    drawHills(context, 520, palette.far),
    drawHills(context, 620, palette.middle),
    drawShape(
      `M0 0V700H1200V0Z${repeatShape(3, (index) => `M${110 + index * 350} 700V400q0-130 140-210q140 80 140 210V700Z`)}`,
      random.pickItem(['#2F62C4', '#E08E5B', '#E7A9A0']),
    ),
    repeatShape(3, (index) =>
      drawLine(`M${92 + index * 350} 700V400q0-142 158-232q158 90 158 232V700`, CREAM, 9, '0 20'),
    ),
    repeatShape(21, (index) => drawShape(`M${index * 60} 60l22 28l-22 28l-22-28Z`, CREAM)),
    drawRect(0, 700, WIDTH, 200, CREAM),
    repeatInGrid(21, 4, drawTile),
    drawLine('M600 190V300', palette.shadow, 4),
    drawLantern(600, 340, 0.9, palette.accent),
    drawPottedPalm(410),
    drawPottedPalm(770),
  ];
}
